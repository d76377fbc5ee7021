import { Image } from 'expo-image'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { size as sizes, radius, useColors, type ToneName } from '../../constants/theme'
import { initialOf, toneOf } from './avatarLook'
import { Icon } from './Icon'
import { Text } from './Text'

interface AvatarProps {
  name: string
  /** A JPEG in base64. */
  photo?: string
  size?: number
  tone?: ToneName
}

export function Avatar({ name, photo, size = sizes.disc, tone = toneOf(name) }: AvatarProps): ReactElement {
  const backgroundColor = useColors().tones[tone].ink
  const initial = initialOf(name)
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor }]}>
      {photo ? (
        // The disk cache would keep a copy outside the encryption.
        <Image
          source={{ uri: `data:image/jpeg;base64,${photo}` }}
          accessibilityLabel={name}
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      ) : initial ? (
        <Text
          variant="heading"
          ink="onPrimary"
          allowFontScaling={false}
          style={{ fontSize: size * 0.42, lineHeight: size * 0.6 }}
        >
          {initial}
        </Text>
      ) : (
        <Icon name="user" size={size / 2} ink="onPrimary" />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', borderRadius: radius.pill },
})
