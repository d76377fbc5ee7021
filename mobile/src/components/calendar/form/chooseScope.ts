import type { AppointmentDraft, EditScope } from '@tendfold/core/calendar'
import { t } from '../../../i18n'
import { formatDay } from '../../../i18n/format'
import { choose } from '../../overlays'

const ICONS = { one: 'calendar', following: 'chevrons-right', all: 'repeat' } as const

/** Asks which visits of a series an edit applies to, if there is a choice. Undefined if the user backs out. */
export async function chooseScope(
  scopes: EditScope[],
  draft: AppointmentDraft,
  opened: AppointmentDraft
): Promise<EditScope | undefined> {
  if (scopes.length === 1) return scopes[0]
  const day = formatDay(opened.day, 'weekdayMonthDay')
  const hasNewDays = draft.day !== opened.day || draft.rule !== opened.rule || draft.every !== opened.every
  const change = opened.rule && !draft.rule ? 'stop' : hasNewDays ? 'days' : 'details'
  return choose(
    t('appointmentForm.scope.title'),
    scopes.map((scope) => ({
      value: scope,
      icon: ICONS[scope],
      title: t(`appointmentForm.scope.${scope}`),
      subtitle: scope === 'one' ? day : t(`appointmentForm.scope.${change}.${scope}`, { day }),
    }))
  )
}
