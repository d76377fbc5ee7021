import { NavigationContext } from '@react-navigation/native'
import { MINUTE_MS } from '@tendfold/core/time'
import { use, useEffect, useState } from 'react'
import { useLock } from '../../hooks/useLock'
import { useServices } from '../../hooks/useServices'
import { t } from '../../i18n'
import { attempt, toast } from '../overlays'

export interface Secret {
  revealed: boolean
  /** Resolves with whether the secret is now shown. */
  reveal(): Promise<boolean>
  toggle(): Promise<void>
  copy(): Promise<void>
}

/**
 * The only way that a secret is shown or copied. With the lock on, each takes the device check; `mayReveal` is for a
 * secret with a stricter rule. It masks again when the user leaves the screen or the app.
 */
export function useSecret(value: string, mayReveal?: () => Promise<boolean>): Secret {
  const { clipboard } = useServices()
  const { store, admit } = useLock()
  // Absent in a sheet, which masks by closing.
  const navigation = use(NavigationContext)
  const [revealed, setRevealed] = useState(false)

  useEffect(() => navigation?.addListener('blur', () => setRevealed(false)), [navigation])
  useEffect(
    () => store.subscribe((state, before) => state.departures !== before.departures && setRevealed(false)),
    [store]
  )

  async function reveal(): Promise<boolean> {
    const isAllowed = await (mayReveal?.() ?? admit(t('lock.reasons.show')))
    if (!isAllowed || navigation?.isFocused() === false) return false
    setRevealed(true)
    return true
  }

  return {
    revealed,
    reveal,
    async toggle() {
      if (revealed) setRevealed(false)
      else await reveal()
    },
    async copy() {
      if (!(await admit(t('lock.reasons.copy')))) return
      if (await attempt(clipboard.copySecret(value, MINUTE_MS))) toast(t('items.secret.copied'))
    },
  }
}
