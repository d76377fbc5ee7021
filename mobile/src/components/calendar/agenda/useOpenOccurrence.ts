import type { Occurrence } from '@tendfold/core/calendar'
import { useAppNavigation } from '../../../navigation/routes'

export function useOpenOccurrence({ appointment: { sectionId, id }, originalDate }: Occurrence): () => void {
  const navigation = useAppNavigation()
  return () => navigation.navigate('Appointment', { sectionId, appointmentId: id, originalDate })
}
