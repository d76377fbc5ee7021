import type { Relative } from '@tendfold/core/vault'
import type { ReactElement } from 'react'
import { t } from '../../i18n'
import { useAppNavigation } from '../../navigation/routes'
import { IconButton } from '../ui'

/** For a screen's header. Only the owner can print, so nobody else sees it. */
export function PrintButton({ relative }: { relative: Relative | undefined }): ReactElement | null {
  const navigation = useAppNavigation()
  if (!relative?.owned) return null
  const open = (): void => navigation.navigate('Print', { profileId: relative.id })
  return <IconButton icon="printer" label={t('printing.title')} onPress={open} />
}
