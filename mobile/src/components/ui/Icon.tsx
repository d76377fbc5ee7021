import Feather from '@expo/vector-icons/Feather'
import { memo, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { size as sizes, radius, useColors, type InkName, type ToneName } from '../../constants/theme'

export type IconName = keyof typeof Feather.glyphMap

interface IconProps {
  name: IconName
  size?: number
  ink?: InkName
  /** Takes the tone's ink instead. */
  tone?: ToneName
}

/** Decoration only: the control around it carries the label. */
export const Icon = memo(function Icon({ name, size = 20, ink = 'title', tone }: IconProps): ReactElement {
  const colors = useColors()
  return <Feather aria-hidden name={name} size={size} color={tone ? colors.tones[tone].ink : colors[ink]} />
})

export function IconDisc({ name, tone = 'primary', size = sizes.disc }: Omit<IconProps, 'ink'>): ReactElement {
  const { tint } = useColors().tones[tone]
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: tint }]}>
      <Icon name={name} tone={tone} size={size / 2} />
    </View>
  )
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
})
