import {
  planRevision,
  removedVisits,
  visitsLeftAtFormerTime,
  type AppointmentDraft,
  type EditScope,
  type Occurrence,
  type RemovedVisits,
  type Revision,
} from '@tendfold/core/calendar'
import type { SectionContent } from '@tendfold/core/items'
import { t } from '../../../i18n'
import { choose, confirm } from '../../overlays'
import { describeRemoved } from '../describeRemoved'
import { whenOnOneLine, type Viewpoint } from '../when'

interface Request {
  draft: AppointmentDraft
  seen: Occurrence
  scope: EditScope
}

/** Gives those of the moved visits that are to take the series' new time. */
async function askWhetherToFollow(moved: Occurrence[], viewpoint: Viewpoint): Promise<Occurrence[] | undefined> {
  const count = moved.length
  if (count === 0) return []
  return choose(
    t('appointmentForm.follow.title', { count }),
    [
      { value: moved, icon: 'clock', title: t('appointmentForm.follow.yes', { count }) },
      { value: [], icon: 'anchor', title: t('appointmentForm.follow.no', { count }) },
    ],
    moved.map((visit) => whenOnOneLine(visit, viewpoint)).join('\n')
  )
}

function confirmRemoval(removed: RemovedVisits): Promise<boolean> {
  const { reach, count } = removed
  return confirm({
    title: reach === 'all' ? t('appointmentForm.removal.title', { count }) : t('appointmentForm.removal.uncounted'),
    message: describeRemoved(removed),
    confirmLabel: t('appointmentForm.removal.confirm'),
    cancelLabel: t('appointmentForm.removal.cancel'),
    destructive: true,
  })
}

/**
 * Plans an edit, after asking about its effects on the series' other visits. Undefined if the user backs out. The
 * content is read afresh after a question, since a sync can arrive while it is open.
 */
export async function agreeOnRevision(
  request: Request,
  latestContent: () => SectionContent,
  viewpoint: Viewpoint
): Promise<Revision | undefined> {
  const { draft, seen, scope } = request
  const { now } = viewpoint
  const followers = await askWhetherToFollow(
    visitsLeftAtFormerTime({ ...request, content: latestContent() }, now),
    viewpoint
  )
  if (!followers) return undefined
  const plan = (): Revision => planRevision(draft, seen, scope, latestContent(), now, followers)
  const revision = plan()
  const removed = revision.dates && removedVisits(revision.dates, now)
  if (!removed) return revision
  return (await confirmRemoval(removed)) ? plan() : undefined
}
