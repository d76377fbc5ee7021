import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import { SECTION_KINDS, type SectionKind } from '@tendfold/core/items'
import type { ReactElement } from 'react'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { size } from '../constants/theme'
import { useRelative } from '../hooks/useVault'
import { useIsWide, useWidth, WidthContext } from '../hooks/useWidth'
import { CalendarScreen } from '../screens/calendar/CalendarScreen'
import { ItemListScreen } from '../screens/items/ItemListScreen'
import { MedicalLogScreen } from '../screens/medical/MedicalLogScreen'
import type { MedicalLogPlace, ScreenProps } from './routes'
import { SectionSideBar } from './SectionSideBar'
import { SectionTabBar } from './SectionTabBar'

const Tabs = createBottomTabNavigator<Record<SectionKind, MedicalLogPlace | undefined>>()

export function SectionTabs({ route }: ScreenProps<'Sections'>): ReactElement | null {
  const relative = useRelative(route.params.profileId)
  const sections = SECTION_KINDS.flatMap((kind) => relative?.sections[kind] ?? [])
  const hasSideBar = useIsWide() && sections.length > 1
  const { left } = useSafeAreaInsets()
  const width = useWidth() - (hasSideBar ? size.sideBar + left : 0)
  if (!relative || sections.length === 0) return null
  return (
    <WidthContext value={width}>
      <Tabs.Navigator
        backBehavior="none"
        screenOptions={{ headerShown: false, tabBarPosition: hasSideBar ? 'left' : 'bottom' }}
        tabBar={(props) =>
          hasSideBar ? <SectionSideBar {...props} relative={relative} /> : <SectionTabBar {...props} />
        }
      >
        {sections.map(({ id, kind }) => (
          <Tabs.Screen key={kind} name={kind}>
            {({ route: { params } }) => {
              if (kind === 'medical') return <MedicalLogScreen sectionId={id} opensAt={params} />
              return kind === 'calendar' ? <CalendarScreen sectionId={id} /> : <ItemListScreen sectionId={id} />
            }}
          </Tabs.Screen>
        ))}
      </Tabs.Navigator>
    </WidthContext>
  )
}
