import { useState, type ReactElement } from 'react'
import { RefreshControl, type RefreshControlProps } from 'react-native'
import { useColors } from '../../constants/theme'
import { useVault } from '../../hooks/useVault'

/** Pull to refresh, which syncs. */
export function useSyncRefresh(): ReactElement<RefreshControlProps> {
  const vault = useVault()
  const { primary } = useColors()
  const [refreshing, setRefreshing] = useState(false)
  async function refresh(): Promise<void> {
    setRefreshing(true)
    await vault.sync()
    setRefreshing(false)
  }
  return <RefreshControl refreshing={refreshing} onRefresh={refresh} tintColor={primary} colors={[primary]} />
}
