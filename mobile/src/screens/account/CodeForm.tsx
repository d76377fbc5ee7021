import { useState, type ReactElement } from 'react'
import { Labelled } from '../../components/form'
import { Button, Input } from '../../components/ui'
import { t } from '../../i18n'
import { ExplainedError } from '../../i18n/describeError'
import { useSubmit } from './useSubmit'

interface CodeFormProps {
  submitLabel: string
  /** If it rejects, the field says why and keeps what was typed. */
  onSubmit(code: string): Promise<void>
}

export function CodeForm({ submitLabel, onSubmit }: CodeFormProps): ReactElement {
  const [code, setCode] = useState('')
  const { submit, busy, error } = useSubmit(async () => {
    if (code.trim() === '') throw new ExplainedError(t('account.code.missing'))
    await onSubmit(code)
  })
  return (
    <>
      <Labelled label={t('account.code.title')} hint={t('account.code.hint')} error={error}>
        <Input
          aria-label={t('account.code.title')}
          value={code}
          onChangeText={setCode}
          onSubmitEditing={submit}
          invalid={!!error}
          multiline
          submitBehavior="blurAndSubmit"
          enterKeyHint="done"
          autoCapitalize="characters"
          autoCorrect={false}
          spellCheck={false}
        />
      </Labelled>
      <Button label={submitLabel} busy={busy} onPress={submit} />
    </>
  )
}
