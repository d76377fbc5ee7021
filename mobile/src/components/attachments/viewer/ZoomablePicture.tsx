import { Image } from 'expo-image'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'

export function ZoomablePicture({ uri, label }: { uri: string; label: string }): ReactElement {
  return (
    <Image
      accessible
      accessibilityLabel={label}
      source={uri}
      contentFit="contain"
      cachePolicy="none"
      style={styles.picture}
    />
  )
}

const styles = StyleSheet.create({ picture: { flex: 1 } })
