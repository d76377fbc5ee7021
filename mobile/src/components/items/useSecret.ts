import { NavigationContext } from '@react-navigation/native'
import { use, useEffect, useState } from 'react'
import { useServices } from '../../hooks/useServices'
import { t } from '../../i18n'
import { attempt, toast } from '../overlays'
import { copyForAMinute } from './expiringCopy'

export interface Secret {
  revealed: boolean
  toggle(): void
  copy(): Promise<void>
}

/** The only way that a secret is shown or copied. It masks again when the user leaves the screen or the app. */
export function useSecret(value: string): Secret {
  const services = useServices()
  // Absent in a sheet, which masks by closing.
  const navigation = use(NavigationContext)
  const [revealed, setRevealed] = useState(false)

  useEffect(() => navigation?.addListener('blur', () => setRevealed(false)), [navigation])
  useEffect(() => services.lifecycle.onChange((activity) => activity !== 'active' && setRevealed(false)), [services])

  return {
    revealed,
    toggle: () => setRevealed(!revealed),
    async copy() {
      if (await attempt(copyForAMinute(services, value))) toast(t('items.secret.copied'))
    },
  }
}
