import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import { SECTION_KINDS, type SectionKind } from '@tendfold/core/items'
import type { ReactElement } from 'react'
import { useRelative } from '../hooks/useVault'
import { CalendarScreen } from '../screens/calendar/CalendarScreen'
import { ItemListScreen } from '../screens/items/ItemListScreen'
import type { ScreenProps } from './routes'
import { SectionTabBar } from './SectionTabBar'

const Tabs = createBottomTabNavigator<Record<SectionKind, undefined>>()

export function SectionTabs({ route }: ScreenProps<'Sections'>): ReactElement | null {
  const relative = useRelative(route.params.profileId)
  const sections = SECTION_KINDS.flatMap((kind) => relative?.sections[kind] ?? [])
  if (sections.length === 0) return null
  return (
    <Tabs.Navigator
      backBehavior="none"
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <SectionTabBar {...props} />}
    >
      {sections.map(({ id, kind }) => (
        <Tabs.Screen key={kind} name={kind}>
          {() => (kind === 'calendar' ? <CalendarScreen sectionId={id} /> : <ItemListScreen sectionId={id} />)}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  )
}
