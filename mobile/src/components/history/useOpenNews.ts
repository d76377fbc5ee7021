import type { News } from '@tendfold/core/history'
import { isKindItem } from '@tendfold/core/items'
import { useVaultState } from '../../hooks/useVault'
import { useAppNavigation } from '../../navigation/routes'
import { routeTo } from '../calendar/occurrenceRoute'
import { showDoses } from '../today/showDoses'
import { recordOfLine } from './useUnseen'
import { visitOf } from './visitNews'

/** Opens what a line is about. For an import, or an item that is gone, that is its section. */
export function useOpenNews(line: News): () => void {
  const { profileId, sectionId } = line
  const navigation = useAppNavigation()
  const kind = useVaultState((state) => state.sections[sectionId]?.kind)
  return () => {
    if (!('by' in line)) return navigation.navigate('Share', { sectionId })
    if ('item' in line && !(line.type === 'deleted' && line.before.id === line.item.id)) {
      const { item } = line
      if (isKindItem(item)) return navigation.navigate('ItemDetail', { sectionId, itemId: item.id })
      if (item.type === 'giving' || item.type === 'doseClock')
        return showDoses(profileId, item.type === 'giving' ? item.data.day : undefined)
      const before = line.type === 'changed' ? line.before : null
      const visit = item.type === 'appointment' && visitOf(item, recordOfLine(line), line.at, before)
      return visit
        ? navigation.navigate('Appointment', routeTo(visit))
        : navigation.navigate('ProfileHub', { profileId })
    }
    if (kind) navigation.navigate('Sections', { profileId, screen: kind })
  }
}
