import type { ReactElement } from 'react'
import { View } from 'react-native'
import { useShallow } from 'zustand/react/shallow'
import { Card, Text } from '../../components/ui'
import { radius, space, themedStyles } from '../../constants/theme'
import { useVault, useVaultState, useVaultStateInView } from '../../hooks/useVault'
import { t } from '../../i18n'

export function RestoreProgressCard(): ReactElement {
  const styles = useStyles()
  const { step, done, total } = useVaultStateInView(useShallow(useVault().account.restoreProgress))
  const isPaused = useVaultState((state) => state.syncProblem !== null)
  const count = total === 0 ? t('account.restore.looking') : t(`account.restore.${step}`, { done, total })
  const percent = total === 0 ? 0 : Math.round((100 * done) / total)
  return (
    <Card>
      <Text role="heading" variant="title">
        {t('account.restore.progressTitle')}
      </Text>
      <View
        accessible
        role="progressbar"
        aria-label={count}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.bar, { width: `${percent}%` }]} />
      </View>
      <View>
        <Text variant="label">{count}</Text>
        <Text variant="caption">{isPaused ? t('account.restore.paused') : t(`account.restore.${step}Hint`)}</Text>
      </View>
    </Card>
  )
}

const useStyles = themedStyles((colors) => ({
  track: { borderRadius: radius.pill, backgroundColor: colors.tones.primary.tint },
  bar: { height: space.sm, borderRadius: radius.pill, backgroundColor: colors.primary },
}))
