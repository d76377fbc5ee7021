import type { ReactElement, ReactNode } from 'react'
import { Platform, View } from 'react-native'
import { size, space, themedStyles } from '../../constants/theme'
import { useWidth, WidthContext } from '../../hooks/useWidth'
import { AboveKeyboard, IconButton } from '../ui'
import { Header, type HeaderProps } from './Header'
import { useScreenSlots, type BannerProps } from './slots'
import { useScreenInsets } from './useScreenInsets'

interface ScreenProps extends HeaderProps, BannerProps {
  /** The screen's one floating add button. */
  add?: { label: string; onPress(): void } | false
  /** A `Page` or a `CardList`. */
  children: ReactNode
}

export function Screen({ add, offlineWords, hideNotices, children, ...header }: ScreenProps): ReactElement {
  const styles = useStyles()
  const { Banners } = useScreenSlots()
  const { left, right, bottom } = useScreenInsets()
  const width = useWidth() - left - right
  return (
    // On iOS the scroll view makes room for the keyboard itself.
    <AboveKeyboard enabled={Platform.OS === 'android'} style={styles.screen}>
      <Header {...header} />
      <Banners offlineWords={offlineWords} hideNotices={hideNotices} />
      <View style={[styles.body, { marginLeft: left, marginRight: right }]}>
        <WidthContext value={width}>{children}</WidthContext>
        {add && <IconButton look="filled" icon="plus" {...add} style={[styles.add, { bottom: bottom + space.lg }]} />}
      </View>
    </AboveKeyboard>
  )
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.ground },
  body: { flex: 1 },
  add: {
    position: 'absolute',
    end: space.lg,
    width: size.addButton,
    height: size.addButton,
    boxShadow: colors.raisedShadow,
  },
}))
