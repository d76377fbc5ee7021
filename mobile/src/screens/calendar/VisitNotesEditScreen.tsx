import { findOccurrenceOrDropped, questionsOf, recordOf, underPresentId, visitNotesEdit } from '@tendfold/core/calendar'
import { useState, type ReactElement } from 'react'
import { ReadOnlyQuestion } from '../../components/calendar/detail/Questions'
import { FormScreen, TextField } from '../../components/form'
import { Group, Text } from '../../components/ui'
import { useOfferUndo } from '../../hooks/useSaveEdits'
import { useSection, useVault } from '../../hooks/useVault'
import { t } from '../../i18n'
import { formatDay, joinParts } from '../../i18n/format'
import type { ScreenProps } from '../../navigation/routes'
import { MissingItemScreen } from '../items/MissingItemScreen'

export function VisitNotesEditScreen({ route, navigation }: ScreenProps<'VisitNotesEdit'>): ReactElement | null {
  const { sectionId, appointmentId, originalDate } = route.params
  const vault = useVault()
  const open = useSection(sectionId)
  const offerUndo = useOfferUndo(sectionId)
  // The save is based on the version that the form opened on, so notes that sync in meanwhile are kept as a conflict
  // copy.
  const [seen] = useState(() => open && findOccurrenceOrDropped(open.content, appointmentId, originalDate))
  if (!open) return null
  if (!seen) return <MissingItemScreen content={open.content} itemId={appointmentId} />

  const opened = recordOf(seen, 'visitNotes')?.data.text ?? ''
  const save = async ({ text }: { text: string }): Promise<() => void> => {
    if (text.trim() === opened) return navigation.goBack
    const visit = underPresentId(seen, open.content) ?? seen
    const saved = await vault.save(sectionId, [visitNotesEdit(visit, text.trim())])
    if (opened !== '') offerUndo(saved, t('visitNotes.saved'))
    return navigation.goBack
  }

  return (
    <FormScreen title={t('visitNotes.heading')} initialValues={{ text: opened }} onSave={save}>
      <Text variant="title">{joinParts(seen.details.title, formatDay(seen.timing.day))}</Text>
      <TextField
        name="text"
        label={t('visitNotes.writeHint')}
        hint={t('visitNotes.hint', { name: open.relative.displayName })}
        multiline
        tall
        autoFocus
      />
      <Group heading={t('questions.heading')}>
        {questionsOf(seen).map((question) => (
          <ReadOnlyQuestion key={question.id} question={question} />
        ))}
      </Group>
    </FormScreen>
  )
}
