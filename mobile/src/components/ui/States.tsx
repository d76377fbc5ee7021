import type { ReactElement, ReactNode } from 'react'
import { ActivityIndicator, StyleSheet, View } from 'react-native'
import { space, useColors, type ToneName } from '../../constants/theme'
import { t } from '../../i18n'
import { IconDisc, type IconName } from './Icon'
import { Text } from './Text'

interface BlankProps {
  /** An icon's name, or a picture. */
  icon: IconName | ReactElement
  tone?: ToneName
  title: string
  /** What belongs here, or what to do next. */
  message: string
  children?: ReactNode
}

/** Fills a place that has nothing to show: an empty list, or something that failed. */
export function Blank({ icon, tone, title, message, children }: BlankProps): ReactElement {
  return (
    <View style={styles.state}>
      {typeof icon === 'string' ? <IconDisc name={icon} tone={tone} size={72} /> : icon}
      <Text role="heading" variant="heading" center>
        {title}
      </Text>
      <Text ink="muted" center>
        {message}
      </Text>
      <View style={styles.actions}>{children}</View>
    </View>
  )
}

export function Loading({ label = t('common.opening') }: { label?: string }): ReactElement {
  return (
    <View role="status" style={styles.state}>
      <ActivityIndicator aria-hidden color={useColors().primary} />
      <Text variant="caption" center>
        {label}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  actions: { alignSelf: 'stretch', gap: space.md, marginTop: space.sm },
  state: {
    alignItems: 'center',
    alignSelf: 'center',
    gap: space.md,
    width: '100%',
    maxWidth: 424,
    paddingHorizontal: space.sm,
    paddingVertical: space.xxl,
  },
})
