import type { OccurrenceRecord } from '@tendfold/core/calendar'
import { conflictCopiesOf, putBack, type Item } from '@tendfold/core/items'
import { change, type Edit } from '@tendfold/core/vault'
import type { ReactElement } from 'react'
import { t } from '../../../i18n'
import { useDirectory } from '../../items/useDirectory'
import { ConflictFrame } from '../../sync/ConflictFrame'
import { Row } from '../../ui'
import {
  appointmentDifferences,
  notesDifferences,
  questionDifferences,
  rideDifferences,
  scheduleDifferences,
  type Difference,
  type Reader,
} from './differences'
import type { Visit } from './visit'

interface Conflict {
  copy: Item
  title?: string
  restore: Edit
  restoreLabel?: string
  differences: Difference[]
}

function conflictsOf(
  kept: Item<'appointment'> | OccurrenceRecord,
  { open: { content }, occurrence }: Visit,
  reader: Reader
): Conflict[] {
  switch (kept.type) {
    case 'appointment':
      return conflictCopiesOf<'appointment'>(content, kept).map((copy) => ({
        copy,
        restore: putBack(kept, copy),
        differences: appointmentDifferences(kept, copy, reader),
      }))
    case 'scheduleChange':
      return conflictCopiesOf<'scheduleChange'>(content, kept).map((copy) => ({
        copy,
        title: t('visit.conflict.scheduleChange'),
        restore: putBack(kept, copy),
        differences: scheduleDifferences(occurrence, copy, reader),
      }))
    case 'ride':
      return conflictCopiesOf<'ride'>(content, kept).map((copy) => ({
        copy,
        title: t('visit.conflict.ride'),
        restore: putBack(kept, copy),
        differences: rideDifferences(copy),
      }))
    case 'visitNotes':
      return conflictCopiesOf<'visitNotes'>(content, kept).map((copy) => ({
        copy,
        title: t('visit.conflict.visitNotes'),
        restore: change(kept, { text: `${kept.data.text}\n\n${copy.data.text}`.trim() }),
        restoreLabel: t('visit.conflict.keepBoth'),
        differences: notesDifferences(kept, copy),
      }))
    case 'question':
      return conflictCopiesOf<'question'>(content, kept).map((copy) => ({
        copy,
        title: t('visit.conflict.question'),
        restore: putBack(kept, copy),
        differences: questionDifferences(kept, copy),
      }))
    case 'attachment':
      return []
  }
}

export function AppointmentConflicts(visit: Visit): ReactElement[] {
  const { open, occurrence, viewpoint } = visit
  const reader = { viewpoint, directory: useDirectory(open.relative.id) }
  const conflicts = [occurrence.appointment, ...occurrence.records].flatMap((kept) => conflictsOf(kept, visit, reader))
  // Two people ticking the same question, or skipping the same visit, have nothing to settle.
  const unsettled = conflicts.filter(({ copy, differences }) => differences.length > 0 || copy.type === 'appointment')
  return unsettled.map(({ differences, ...conflict }) => (
    <ConflictFrame key={conflict.copy.id} {...conflict} canEdit={open.canEdit}>
      {differences.map(({ label, words, advice }, index) => (
        <Row key={index} overline={label} title={words} subtitle={advice} />
      ))}
    </ConflictFrame>
  ))
}
