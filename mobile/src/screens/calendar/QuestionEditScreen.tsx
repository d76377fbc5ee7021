import { findItem } from '@tendfold/core/items'
import { change } from '@tendfold/core/vault'
import { useState, type ReactElement } from 'react'
import { useOfferUndo, useSaveEdits } from '../../hooks/useSaveEdits'
import { FormScreen, TextField } from '../../components/form'
import { Button } from '../../components/ui'
import { useContent, useSection, useVault } from '../../hooks/useVault'
import { t } from '../../i18n'
import { leaveWithoutAsking } from '../../components/form/leaving'
import type { ScreenProps } from '../../navigation/routes'
import { MissingItemScreen } from '../items/MissingItemScreen'

export function QuestionEditScreen({ route, navigation }: ScreenProps<'QuestionEdit'>): ReactElement {
  const { sectionId, questionId } = route.params
  const vault = useVault()
  const content = useContent(sectionId)
  const saveEdits = useSaveEdits(sectionId)
  const offerUndo = useOfferUndo(sectionId)
  const isOwner = useSection(sectionId)?.isOwner
  const [seen] = useState(() => findItem(content, 'question', questionId))
  if (!seen) return <MissingItemScreen content={content} itemId={questionId} />

  const save = async ({ text }: { text: string }): Promise<() => void> => {
    offerUndo(await vault.save(sectionId, [change(seen, { text: text.trim() })]), t('questions.saved'))
    return navigation.goBack
  }

  const remove = (): void => {
    // A second tap, while the form slides away, would close the appointment too.
    if (!navigation.isFocused()) return
    leaveWithoutAsking(navigation.goBack)
    void saveEdits([isOwner ? { op: 'delete', item: seen } : change(seen, { removed: true })], t('questions.removed'))
  }

  return (
    <FormScreen
      title={t('questions.editTitle')}
      initialValues={{ text: seen.data.text }}
      validate={({ text }) => (text.trim() === '' ? { text: t('questions.required') } : {})}
      onSave={save}
    >
      <TextField name="text" label={t('questions.label')} multiline />
      <Button look="danger" icon="trash-2" label={t('questions.remove')} onPress={remove} />
    </FormScreen>
  )
}
