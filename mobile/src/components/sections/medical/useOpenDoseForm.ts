import type { Item } from '@tendfold/core/items'
import { useAppNavigation, type Routes } from '../../../navigation/routes'

export function useOpenDoseForm({
  sectionId,
  id,
}: Item<'medication'>): (action: Routes['DoseEdit']['action'], entryId?: string) => void {
  const navigation = useAppNavigation()
  return (action, entryId) => navigation.navigate('DoseEdit', { sectionId, itemId: id, action, entryId })
}
