import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs'
import { use } from 'react'
import { useSafeAreaInsets, type EdgeInsets } from 'react-native-safe-area-context'

/** True when the section tabs are at the side. The tab bar then reports a height of zero. */
export function useHasSideBar(): boolean {
  return use(BottomTabBarHeightContext) === 0
}

/** The notch and the system's bars, on each edge where the tabs do not already clear them. */
export function useScreenInsets(): EdgeInsets {
  const { top, right, bottom, left } = useSafeAreaInsets()
  return { top, right, bottom: use(BottomTabBarHeightContext) ? 0 : bottom, left: useHasSideBar() ? 0 : left }
}
