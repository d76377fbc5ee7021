import { validateDraft, type AppointmentDraft } from '@tendfold/core/calendar'
import { t } from '../../../i18n'
import type { FormProblems } from '../../form'
import { describeRepeatProblems } from '../../repeats/repeatProblems'

export function describeProblems(draft: AppointmentDraft, opened?: AppointmentDraft): FormProblems<AppointmentDraft> {
  const { title, day, time, endDay, endTime, reminderMinutes, ...ofRepeat } = validateDraft(draft, opened)
  return {
    title: title && t(`appointmentForm.problems.title.${title}`),
    day: day && t(`appointmentForm.problems.day.${day}`),
    time: time && t(`appointmentForm.problems.time.${time}`),
    endDay: endDay && t(`appointmentForm.problems.endDay.${endDay}`),
    endTime: endTime && t(`appointmentForm.problems.endTime.${endTime}`),
    reminderMinutes: reminderMinutes && t(`reminders.problems.${reminderMinutes}`),
    ...describeRepeatProblems(ofRepeat),
  }
}
