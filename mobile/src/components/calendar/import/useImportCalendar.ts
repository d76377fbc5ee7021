import type { OpenSection } from '../../../hooks/useVault'
import { useAppNavigation } from '../../../navigation/routes'

export function useImportCalendar({ section }: OpenSection): () => void {
  const navigation = useAppNavigation()
  return () => navigation.navigate('CalendarImport', { sectionId: section.id })
}
