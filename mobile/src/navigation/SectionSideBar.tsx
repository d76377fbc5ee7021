import type { BottomTabBarProps } from '@react-navigation/bottom-tabs'
import type { SectionKind } from '@tendfold/core/items'
import type { Relative } from '@tendfold/core/vault'
import type { ReactElement } from 'react'
import { ScrollView, View } from 'react-native'
import { RelativeAvatar } from '../components/profile/RelativeAvatar'
import { IconButton, IconDisc, Text, Touchable } from '../components/ui'
import { SECTION_ICONS } from '../constants/sections'
import { fonts, radius, size, space, themedStyles } from '../constants/theme'
import { t } from '../i18n'

type SectionSideBarProps = BottomTabBarProps & { relative: Relative }

/** The section tabs in a wide window. The back button is here, so that it stays in its usual corner. */
export function SectionSideBar({ state, navigation, insets, relative }: SectionSideBarProps): ReactElement {
  const styles = useStyles()
  return (
    <View style={[styles.bar, { width: size.sideBar + insets.left, paddingLeft: insets.left, paddingTop: insets.top }]}>
      <View style={styles.head}>
        <IconButton icon="chevron-left" label={t('common.back')} onPress={navigation.goBack} />
        <RelativeAvatar profileId={relative.id} name={relative.displayName} photo={relative.photo} size={32} />
        <Text variant="title" numberOfLines={1} maxFontSizeMultiplier={1.4} style={styles.name}>
          {relative.displayName}
        </Text>
      </View>
      <ScrollView contentContainerStyle={{ paddingBottom: insets.bottom }}>
        <View role="tablist" style={styles.tabs}>
          {(state.routeNames as SectionKind[]).map((kind) => {
            const selected = state.routes[state.index]?.name === kind
            return (
              <Touchable
                key={kind}
                role="tab"
                aria-selected={selected}
                onPress={() => navigation.navigate(kind)}
                style={[styles.tab, selected && styles.selectedTab]}
              >
                <IconDisc name={SECTION_ICONS[kind]} tone={kind} size={36} />
                <Text
                  variant="title"
                  ink={selected ? 'primary' : 'body'}
                  maxFontSizeMultiplier={1.6}
                  style={selected && styles.selectedName}
                >
                  {t(`sections.${kind}.name`)}
                </Text>
              </Touchable>
            )
          })}
        </View>
      </ScrollView>
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  bar: { backgroundColor: colors.surface, borderEndWidth: 1, borderColor: colors.border },
  head: { flexDirection: 'row', alignItems: 'center', minHeight: size.header, paddingHorizontal: space.xs },
  name: { marginHorizontal: space.sm },
  tabs: { gap: space.xs, padding: space.sm },
  tab: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: space.md,
    padding: space.sm,
    borderRadius: radius.md,
  },
  selectedTab: { backgroundColor: colors.tones.primary.tint },
  selectedName: { fontFamily: fonts.black },
}))
