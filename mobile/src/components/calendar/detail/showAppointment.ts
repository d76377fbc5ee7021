import { StackActions } from '@react-navigation/native'
import { navigationRef, type Routes } from '../../../navigation/routes'

export function isAppointmentShown({ appointmentId, originalDate }: Routes['Appointment']): boolean {
  const route = navigationRef.isReady() ? navigationRef.getCurrentRoute() : undefined
  const shown = route?.name === 'Appointment' ? (route.params as Routes['Appointment']) : undefined
  return shown?.appointmentId === appointmentId && shown.originalDate === originalDate
}

/**
 * Opens an appointment on a new screen. Reusing another appointment's screen would carry a half-typed question over to
 * this one.
 */
export function showAppointment(target: Routes['Appointment']): void {
  if (!isAppointmentShown(target)) navigationRef.dispatch(StackActions.push('Appointment', target))
}
