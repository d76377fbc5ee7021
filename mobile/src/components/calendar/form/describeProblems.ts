import { validateDraft, type AppointmentDraft } from '@tendfold/core/calendar'
import { MAX_REPEAT_NUMBER } from '@tendfold/core/repeats'
import { t } from '../../../i18n'
import type { FormProblems } from '../../form'

export function describeProblems(draft: AppointmentDraft, opened?: AppointmentDraft): FormProblems<AppointmentDraft> {
  const { title, day, time, endDay, endTime, reminderMinutes, rule, every, until, count } = validateDraft(draft, opened)
  const badNumber = t('appointmentForm.problems.number', { most: MAX_REPEAT_NUMBER })
  return {
    title: title && t(`appointmentForm.problems.title.${title}`),
    day: day && t(`appointmentForm.problems.day.${day}`),
    time: time && t(`appointmentForm.problems.time.${time}`),
    endDay: endDay && t(`appointmentForm.problems.endDay.${endDay}`),
    endTime: endTime && t(`appointmentForm.problems.endTime.${endTime}`),
    reminderMinutes: reminderMinutes && t(`reminders.problems.${reminderMinutes}`),
    rule: rule && t(`appointmentForm.problems.rule.${rule}`),
    every: every && badNumber,
    until: until && t(`appointmentForm.problems.until.${until}`),
    count: count && badNumber,
  }
}
