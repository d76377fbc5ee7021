import { useState, type ReactElement } from 'react'
import { RefreshControl, type RefreshControlProps } from 'react-native'
import { useColors } from '../../constants/theme'
import { useScreenSlots } from './slots'

export function usePullToRefresh(): ReactElement<RefreshControlProps> {
  const slots = useScreenSlots()
  const { primary } = useColors()
  const [refreshing, setRefreshing] = useState(false)
  async function refresh(): Promise<void> {
    setRefreshing(true)
    await slots.refresh()
    setRefreshing(false)
  }
  return <RefreshControl refreshing={refreshing} onRefresh={refresh} tintColor={primary} colors={[primary]} />
}
