import { isPaper } from '@tendfold/core/emergency'
import { itemsOfType } from '@tendfold/core/items'
import { currentEntry, type ItemEntry } from '@tendfold/core/schedule'
import { daysBetween, type Day } from '@tendfold/core/time'
import type { ReactElement } from 'react'
import { useNow } from '../../../hooks/useNow'
import type { OpenSection } from '../../../hooks/useVault'
import { t } from '../../../i18n'
import { formatDay } from '../../../i18n/format'
import { ItemRow, summaryOf } from '../../items'
import { Badge } from '../../ui'
import { ItemDates } from '../dates/ItemDates'
import { USUAL_DOCUMENT_TYPES } from '../groupItems'
import type { ItemViewProps, KindView, ListedProps } from '../kindView'
import { SuggestedItems } from '../SuggestedItems'

/** It stands out once the paper has expired, and while Home gives notice that it will. */
function ExpiryBadge({ entry: { day, state, dates }, today }: { entry: ItemEntry; today: Day }): ReactElement {
  const words = { day: formatDay(day, 'medium') }
  if (state === 'overdue') return <Badge tone="danger" icon="alert-circle" label={t('papers.expired', words)} />
  const isSoon = daysBetween(today, day) <= (dates.noticeDays ?? 0)
  return (
    <Badge
      tone={isSoon ? 'attention' : 'neutral'}
      icon={isSoon ? 'clock' : undefined}
      label={t('papers.expires', words)}
    />
  )
}

function DocumentRow(props: ListedProps<'document'>): ReactElement {
  const {
    item,
    hasNoFiles,
    standing: { current },
    now,
  } = props
  const subtitle = summaryOf(item, [item.data.originalLocation ? 'originalLocation' : 'issuedDate'])
  const badge = (current ?? hasNoFiles) && (
    <>
      {current && <ExpiryBadge entry={current} today={now.day} />}
      {hasNoFiles && <Badge label={t('papers.noCopy')} tone="neutral" />}
    </>
  )
  return <ItemRow {...props} row={{ subtitle }} badge={badge} />
}

function DocumentHeader({ item, open, now }: ItemViewProps<'document'>): ReactElement | undefined {
  const entry = currentEntry(open, item, useNow())
  return entry && <ExpiryBadge entry={entry} today={now.day} />
}

function MissingPapers({ open: { content, section } }: { open: OpenSection }): ReactElement {
  const documents = itemsOfType(content, 'document')
  const suggestions = USUAL_DOCUMENT_TYPES.map((docType) => ({ docType, title: t(`papers.usual.${docType}`) }))
    .filter(({ docType, title }) => !documents.some((paper) => isPaper(paper, docType) || paper.data.title === title))
    .map((prefill) => ({ title: prefill.title, prefill }))
  return (
    <SuggestedItems heading={t('papers.suggested')} sectionId={section.id} type="document" suggestions={suggestions} />
  )
}

export const documentView: KindView<'document'> = {
  Row: DocumentRow,
  Header: DocumentHeader,
  Related: ItemDates,
  toldFields: ['expiryDate'],
  Suggestions: MissingPapers,
}
