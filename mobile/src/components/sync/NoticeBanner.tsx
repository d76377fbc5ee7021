import type { ReactElement } from 'react'
import { useVaultState } from '../../hooks/useVault'
import { t } from '../../i18n'
import { joinParts } from '../../i18n/format'
import { navigationRef } from '../../navigation/routes'
import { Icon, Text, Touchable } from '../ui'
import { endedWords } from './noticeWords'
import { useBannerStyles } from './SyncBanner'

/** A banner that opens the Notices screen. It shows until the last notice is dismissed. */
export function NoticeBanner(): ReactElement | null {
  const styles = useBannerStyles()
  const notices = useVaultState((state) => state.notices)
  if (notices.length === 0) return null
  const count = notices.filter(({ type }) => type === 'refused' || type === 'damaged').length
  return (
    <Touchable onPress={() => navigationRef.navigate('Notices')} style={styles.banner}>
      <Icon name="alert-circle" size={16} ink="attention" />
      <Text variant="label" ink="attention" numberOfLines={3} maxFontSizeMultiplier={1.3}>
        {joinParts(endedWords(notices), count > 0 && t('notices.refused', { count }))}
      </Text>
      <Icon name="chevron-right" size={16} ink="attention" />
    </Touchable>
  )
}
