import { NavigationContext } from '@react-navigation/native'
import { use, useState, type ReactElement, type ReactNode } from 'react'
import { View } from 'react-native'
import { size, space, themedStyles } from '../../constants/theme'
import { t } from '../../i18n'
import { IconButton, Text, TextScaleLimit } from '../ui'
import { useHasSideBar, useScreenInsets } from './useScreenInsets'

export interface HeaderProps {
  title?: string
  /** In place of the back button. */
  left?: ReactNode
  right?: ReactNode
}

function Controls({ onWidth, children }: { onWidth(width: number): void; children: ReactNode }): ReactElement {
  return (
    // A hidden screen measures zero, and should keep its layout for when it comes back.
    <View
      style={useStyles().side}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && onWidth(layout.width)}
    >
      {children}
    </View>
  )
}

export function Header({ title, left, right }: HeaderProps): ReactElement {
  const styles = useStyles()
  const navigation = use(NavigationContext)
  const insets = useScreenInsets()
  const back = !useHasSideBar() && navigation && (
    <IconButton icon="chevron-left" label={t('common.back')} onPress={navigation.goBack} />
  )
  const [leftWidth, setLeftWidth] = useState(size.target)
  const [rightWidth, setRightWidth] = useState(size.target)
  // A spacer pads the narrower side to the width of the wider, which centers the title. It shrinks for a long title.
  const balance = (width: number): ReactElement => <View style={[styles.balance, { maxWidth: Math.max(0, width) }]} />
  return (
    <View style={[styles.header, { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }]}>
      <View style={styles.bar}>
        <TextScaleLimit value={1.3}>
          <Controls onWidth={setLeftWidth}>{left ?? back}</Controls>
          {balance(rightWidth - leftWidth)}
          {!!title && (
            <Text role="heading" variant="title" numberOfLines={2} center style={styles.title}>
              {title}
            </Text>
          )}
          {balance(leftWidth - rightWidth)}
          <Controls onWidth={setRightWidth}>{right}</Controls>
        </TextScaleLimit>
      </View>
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  header: { backgroundColor: colors.surface, borderBottomWidth: 1, borderBottomColor: colors.border },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: size.header,
    paddingHorizontal: space.xs,
  },
  side: { flexDirection: 'row', alignItems: 'center', minWidth: size.target },
  balance: { flexGrow: 1000 },
  title: { flexGrow: 1 },
}))
