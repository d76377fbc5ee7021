import type { KindItem } from '@tendfold/core/items'
import { useAppNavigation } from '../../navigation/routes'

export function useOpenItem({ sectionId, id }: KindItem): () => void {
  const navigation = useAppNavigation()
  return () => navigation.navigate('ItemDetail', { sectionId, itemId: id })
}
