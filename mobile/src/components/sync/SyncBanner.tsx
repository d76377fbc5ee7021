import type { SyncProblem } from '@tendfold/core/vault'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { space, themedStyles } from '../../constants/theme'
import { useVaultState } from '../../hooks/useVault'
import { t } from '../../i18n'
import { Icon, Text, useAnnounceChange } from '../ui'

function wordsFor(problem: SyncProblem): string {
  switch (problem) {
    case 'unreachable':
    case 'device':
    case 'forbidden':
    case 'over_quota':
    case 'storage_full':
    case 'newer_format':
      return t(`sync.problem.${problem}`)
    default:
      return t('sync.problem.server')
  }
}

export function SyncBanner({ offlineWords }: { offlineWords?: string }): ReactElement | null {
  const styles = useBannerStyles()
  const problem = useVaultState((state) => state.syncProblem)
  const words = problem ? (problem === 'unreachable' && offlineWords) || wordsFor(problem) : undefined
  useAnnounceChange(words)
  if (!problem) return null
  return (
    <View role="status" style={styles.banner}>
      <Icon name={problem === 'unreachable' ? 'cloud-off' : 'alert-triangle'} size={16} ink="attention" />
      <Text variant="caption" ink="attention" maxFontSizeMultiplier={1.3}>
        {words}
      </Text>
    </View>
  )
}

export const useBannerStyles = themedStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    backgroundColor: colors.tones.attention.tint,
  },
}))
