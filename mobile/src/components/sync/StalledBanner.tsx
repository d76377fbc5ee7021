import type { ReactElement } from 'react'
import { View } from 'react-native'
import { usePhoneZone } from '../../hooks/usePhoneSettings'
import { useVaultState } from '../../hooks/useVault'
import { Icon, Text, useAnnounceChange } from '../ui'
import { wordStalled } from './stalledWords'
import { useBannerStyles } from './SyncBanner'

/** It is on every screen, because Home, search and the emergency summary all draw on a section that has stopped. */
export function StalledBanner(): ReactElement | null {
  const styles = useBannerStyles()
  const phoneZone = usePhoneZone()
  const words = useVaultState((state) => wordStalled(state, phoneZone))
  useAnnounceChange(words)
  if (!words) return null
  return (
    <View role="status" style={styles.banner}>
      <Icon name="alert-triangle" size={16} ink="attention" />
      <Text variant="caption" ink="attention" maxFontSizeMultiplier={1.3}>
        {words}
      </Text>
    </View>
  )
}
