import { Image } from 'expo-image'
import { useCallback, useEffect, useRef, type ReactElement } from 'react'
import { ScrollView } from 'react-native'
import { radius, space, themedStyles } from '../../../constants/theme'
import { t } from '../../../i18n'
import { Text, Touchable } from '../../ui'
import { jpegUri } from '../pictureUris'
import type { Scan } from './useScan'

const PAGE_WIDTH = 56

/** Thumbnails of all pages, scrolled so that the chosen one and the one before it are in view. */
export function PageStrip({ scan: { pages, index, select } }: { scan: Scan }): ReactElement {
  const styles = useStyles()
  const strip = useRef<ScrollView>(null)
  const reveal = useCallback(() => {
    strip.current?.scrollTo({ x: Math.max(0, index - 1) * (PAGE_WIDTH + space.sm) })
  }, [index])
  useEffect(reveal, [reveal])
  return (
    <ScrollView
      ref={strip}
      horizontal
      role="radiogroup"
      aria-label={t('attachments.scan.strip')}
      onContentSizeChange={reveal}
      style={styles.strip}
      contentContainerStyle={styles.pages}
    >
      {pages.map(({ thumbnail }, at) => (
        <Touchable
          key={at}
          role="radio"
          aria-checked={at === index}
          aria-label={t('attachments.scan.page', { number: at + 1 })}
          onPress={() => select(at)}
          style={[styles.page, at === index && styles.chosen]}
        >
          <Image
            aria-hidden
            accessibilityLabel=""
            source={jpegUri(thumbnail)}
            contentFit="contain"
            cachePolicy="none"
            style={styles.picture}
          />
          <Text variant="caption" ink="title" maxFontSizeMultiplier={1.4} center>
            {at + 1}
          </Text>
        </Touchable>
      ))}
    </ScrollView>
  )
}

const useStyles = themedStyles((colors) => ({
  strip: { flexGrow: 0, flexShrink: 0 },
  pages: { flexGrow: 1, justifyContent: 'center', gap: space.sm },
  page: {
    width: PAGE_WIDTH,
    padding: space.xs,
    paddingBottom: 0,
    borderRadius: radius.sm,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  chosen: { borderColor: colors.primary, backgroundColor: colors.tones.primary.tint },
  picture: { height: 48 },
}))
