import { validateDraft, type AppointmentDraft } from '@tendfold/core/calendar'
import { useFormikContext } from 'formik'
import { useDeferredValue } from 'react'
import { useShallow } from 'zustand/react/shallow'

/**
 * The form's draft while its dates, times and repeat are valid. Its texts are blanked, so that typing in them does not
 * make anything work out the dates again.
 */
export function useSoundTiming(): AppointmentDraft | undefined {
  const { values, initialValues } = useFormikContext<AppointmentDraft>()
  const withoutTexts = useShallow((draft: AppointmentDraft) => ({ ...draft, title: '', location: '', notes: '' }))
  const draft = useDeferredValue(withoutTexts(values))
  const { title, reminderMinutes, ...problems } = validateDraft(draft, initialValues)
  return Object.keys(problems).length === 0 ? draft : undefined
}
