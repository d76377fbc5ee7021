import { NavigationContext } from '@react-navigation/native'
import { use, type ReactElement, type ReactNode } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { size, space, themedStyles } from '../../constants/theme'
import { t } from '../../i18n'
import { IconButton, Text } from '../ui'

export interface HeaderProps {
  title?: string
  /** In place of the back button. */
  left?: ReactNode
  right?: ReactNode
}

export function Header({ title, left, right }: HeaderProps): ReactElement {
  const styles = useStyles()
  const navigation = use(NavigationContext)
  const back = navigation && <IconButton icon="chevron-left" label={t('common.back')} onPress={navigation.goBack} />
  return (
    <View style={[styles.header, { paddingTop: useSafeAreaInsets().top }]}>
      <View style={styles.bar}>
        <View style={styles.side}>{left ?? back}</View>
        {!!title && (
          <Text
            role="heading"
            variant="title"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
            center
            style={styles.title}
          >
            {title}
          </Text>
        )}
        <View style={[styles.side, styles.right]}>{right}</View>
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
    minHeight: 56,
    paddingHorizontal: space.xs,
  },
  side: { flexDirection: 'row', alignItems: 'center', minWidth: size.target + space.xxl },
  right: { justifyContent: 'flex-end' },
  title: { flex: 1 },
}))
