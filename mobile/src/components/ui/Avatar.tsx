import { Image } from 'expo-image'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { radius, useColors, type ToneName } from '../../constants/theme'
import { Text } from './Text'

const TONES: ToneName[] = ['primary', 'directory', 'medical', 'documents', 'tasks', 'financial']
const COURTESY_TITLE = /^(dr|mr|mrs|ms|rev|prof)\.?\s+/i

interface AvatarProps {
  name: string
  /** A JPEG in base64. */
  photo?: string
  size?: number
}

export function Avatar({ name, photo, size = 40 }: AvatarProps): ReactElement {
  const letters = [...name.trim().replace(COURTESY_TITLE, '')]
  const tone = TONES[letters.reduce((sum, letter) => sum + letter.charCodeAt(0), 1) % TONES.length] ?? 'primary'
  const backgroundColor = useColors().tones[tone].ink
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
      ) : (
        <Text
          variant="heading"
          ink="onPrimary"
          allowFontScaling={false}
          style={{ fontSize: size * 0.42, lineHeight: size * 0.6 }}
        >
          {letters[0]?.toUpperCase()}
        </Text>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', borderRadius: radius.pill },
})
