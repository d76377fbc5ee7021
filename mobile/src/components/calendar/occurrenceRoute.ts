import type { Occurrence } from '@tendfold/core/calendar'
import { useAppNavigation, type Routes } from '../../navigation/routes'

export function routeTo({ appointment, originalDate }: Occurrence): Routes['Appointment'] {
  return { sectionId: appointment.sectionId, appointmentId: appointment.id, originalDate }
}

export function useOpenOccurrence(occurrence: Occurrence): () => void {
  const navigation = useAppNavigation()
  return () => navigation.navigate('Appointment', routeTo(occurrence))
}
