import { MIN_PASSWORD_CHARACTERS, normalizePassword } from '@tendfold/core/export'
import type { ReactElement } from 'react'
import { t } from '../../i18n'
import { TextField, useFormField } from '../form'
import { AS_TYPED } from '../items/keyboards'
import { SecretButtons } from '../items/SecretButtons'
import { Spelling } from '../items/Spelling'
import { useSecret } from '../items/useSecret'

/** The PDF's password, twice. One button shows both. */
export function PasswordFields(): ReactElement {
  const password = normalizePassword(useFormField<string>('password').value)
  // The user has only just typed it, so showing it takes no device check.
  const secret = useSecret(password, async () => true)
  const input = { ...AS_TYPED, isCode: true, secureTextEntry: !secret.revealed }
  const label = t('exporting.password')
  return (
    <>
      <TextField
        name="password"
        label={label}
        hint={t('exporting.passwordHint', { least: MIN_PASSWORD_CHARACTERS })}
        after={<SecretButtons label={label} secret={secret} canCopy={false} />}
        {...input}
      >
        {secret.revealed && <Spelling secret={password} />}
      </TextField>
      <TextField name="repeated" label={t('exporting.repeated')} {...input} />
    </>
  )
}
