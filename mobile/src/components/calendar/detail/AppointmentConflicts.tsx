import { conflictCopiesOf, type Item } from '@tendfold/core/items'
import { change } from '@tendfold/core/vault'
import type { ReactElement } from 'react'
import type { OpenSection } from '../../../hooks/useVault'
import { useDirectory } from '../../items/useDirectory'
import { ConflictFrame } from '../../sync/ConflictFrame'
import { Row } from '../../ui'
import { useViewpoint } from '../useViewpoint'
import { differences } from './differences'

interface AppointmentConflictsProps {
  open: OpenSection
  appointment: Item<'appointment'>
}

export function AppointmentConflicts({ open, appointment }: AppointmentConflictsProps): ReactElement[] {
  const { content, relative, canEdit } = open
  const reader = { viewpoint: useViewpoint(relative), directory: useDirectory(relative.id) }
  return conflictCopiesOf<'appointment'>(content, appointment).map((copy) => (
    <ConflictFrame
      key={copy.id}
      copy={copy}
      restore={change(appointment, { parts: copy.data.parts })}
      canEdit={canEdit}
    >
      {differences(appointment, copy, reader).map(({ label, words }) => (
        <Row key={label} overline={label} title={words} />
      ))}
    </ConflictFrame>
  ))
}
