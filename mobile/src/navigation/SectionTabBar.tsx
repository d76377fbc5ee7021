import type { BottomTabBarProps } from '@react-navigation/bottom-tabs'
import type { SectionKind } from '@tendfold/core/items'
import { memo, type ReactElement } from 'react'
import { View } from 'react-native'
import { Icon, Text, Touchable } from '../components/ui'
import { SECTION_ICONS } from '../constants/sections'
import { fonts, size, space, themedStyles } from '../constants/theme'
import { t } from '../i18n'

interface TabProps {
  kind: SectionKind
  selected: boolean
  onOpen(kind: SectionKind): void
}

const Tab = memo(function Tab({ kind, selected, onOpen }: TabProps): ReactElement {
  const styles = useStyles()
  const ink = selected ? 'primary' : 'muted'
  return (
    <Touchable role="tab" aria-selected={selected} onPress={() => onOpen(kind)} style={styles.tab}>
      <Icon name={SECTION_ICONS[kind]} size={22} ink={ink} />
      <Text
        variant="caption"
        ink={ink}
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
        style={[styles.label, selected && styles.selected]}
      >
        {t(`sections.${kind}.tab`)}
      </Text>
    </Touchable>
  )
})

export function SectionTabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles()
  const kinds = state.routeNames as SectionKind[]
  if (kinds.length === 1) return <View style={{ height: insets.bottom }} />
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right }]}>
      <View role="tablist" style={styles.tabs}>
        {kinds.map((kind) => (
          <Tab
            key={kind}
            kind={kind}
            selected={state.routes[state.index]?.name === kind}
            onOpen={navigation.navigate}
          />
        ))}
      </View>
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  bar: { alignItems: 'center', backgroundColor: colors.surface, borderTopWidth: 1, borderTopColor: colors.border },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: size.readingWidth, paddingHorizontal: space.xs },
  tab: { flexGrow: 1, alignItems: 'center', gap: 2, paddingVertical: space.sm },
  label: { fontSize: 12.5 },
  selected: { fontFamily: fonts.black },
}))
