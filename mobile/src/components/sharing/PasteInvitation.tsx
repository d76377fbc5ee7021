import { useState, type ReactElement } from 'react'
import { t } from '../../i18n'
import { holdInvitation } from '../../stores/invitationStore'
import { Labelled } from '../form'
import { Button, Input } from '../ui'

export function PasteInvitation(): ReactElement {
  const [text, setText] = useState('')
  const [tried, setTried] = useState(false)
  const isEmpty = text.trim() === ''
  const error = tried && isEmpty ? t('invitation.pasteMissing') : undefined
  return (
    <>
      <Labelled label={t('invitation.paste')} hint={t('invitation.pasteHint')} error={error}>
        <Input
          aria-label={t('invitation.paste')}
          multiline
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          value={text}
          onChangeText={setText}
          invalid={!!error}
        />
      </Labelled>
      <Button label={t('invitation.continue')} onPress={() => (isEmpty ? setTried(true) : holdInvitation(text))} />
    </>
  )
}
