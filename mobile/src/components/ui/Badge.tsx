import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { fonts, radius, space, useColors, type ToneName } from '../../constants/theme'
import { t } from '../../i18n'
import { Icon, type IconName } from './Icon'
import { Text } from './Text'

interface BadgeProps {
  label: string
  tone?: ToneName
  icon?: IconName
}

export function Badge({ label, tone = 'primary', icon }: BadgeProps): ReactElement {
  const { ink, tint } = useColors().tones[tone]
  return (
    <View style={[styles.badge, { backgroundColor: tint }]}>
      {icon && <Icon name={icon} size={13} tone={tone} />}
      <Text variant="caption" style={{ color: ink, fontFamily: fonts.bold }}>
        {label}
      </Text>
    </View>
  )
}

export function PendingBadge(): ReactElement {
  return <Badge label={t('sync.pending')} tone="neutral" icon="upload-cloud" />
}

export function ConflictBadge(): ReactElement {
  return <Badge label={t('items.conflict.title')} tone="attention" icon="copy" />
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radius.md,
  },
})
