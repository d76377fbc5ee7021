import type { ReactElement } from 'react'
import { attempt } from '../../components/overlays'
import { Button, Callout } from '../../components/ui'
import { useVault, useVaultState } from '../../hooks/useVault'
import { t } from '../../i18n'
import { useAppNavigation } from '../../navigation/routes'

/** Follows a finished restore, since the phone that it replaces may be in someone else's hands. */
export function ReplacementOffer(): ReactElement | null {
  const vault = useVault()
  const navigation = useAppNavigation()
  const isOffered = useVaultState(({ settings }) => !!settings.offersReplacement && !settings.restoring)
  if (!isOffered) return null
  const decline = (): Promise<boolean> => attempt(vault.updateSettings({ offersReplacement: undefined }))
  return (
    <Callout
      tone="primary"
      icon="shield"
      title={t('account.replace.offer.title')}
      message={t('account.replace.offer.message')}
    >
      <Button look="outlined" label={t('account.replace.open')} onPress={() => navigation.navigate('ReplaceCode')} />
      <Button look="outlined" label={t('account.replace.offer.decline')} onPress={decline} />
    </Callout>
  )
}
