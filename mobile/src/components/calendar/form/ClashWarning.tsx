import { findClashes, validateDraft, type AppointmentDraft, type Occurrence } from '@tendfold/core/calendar'
import type { SectionContent } from '@tendfold/core/items'
import { useFormikContext } from 'formik'
import { useDeferredValue, useMemo, type ReactElement } from 'react'
import { useShallow } from 'zustand/react/shallow'
import { t } from '../../../i18n'
import { Callout } from '../../ui'
import { whenOnOneLine, type Viewpoint } from '../when'

interface ClashWarningProps {
  content: SectionContent
  viewpoint: Viewpoint
  edited?: Occurrence
  /** True when only this occurrence is being changed, so the rest of its series is not checked for clashes. */
  alone: boolean
}

export function ClashWarning({ content, viewpoint, edited, alone }: ClashWarningProps): ReactElement | null {
  const { values, initialValues } = useFormikContext<AppointmentDraft>()
  // The text fields are blanked, so that typing in them does not run the search for clashes again.
  const withoutTexts = useShallow((draft: AppointmentDraft) => ({ ...draft, title: '', location: '', notes: '' }))
  const when = useDeferredValue(withoutTexts(values))
  const { now } = viewpoint
  const [first, ...others] = useMemo(() => {
    const { title, reminderMinutes, ...problems } = validateDraft(when, edited && initialValues)
    if (Object.keys(problems).length > 0) return []
    return findClashes(alone ? { ...when, rule: '' } : when, { content, now, edited })
  }, [when, initialValues, alone, content, now, edited])
  if (!first) return null
  const words = { when: whenOnOneLine(first, viewpoint), count: others.length }
  return (
    <Callout
      icon="alert-triangle"
      title={t('appointmentForm.clash.title', { title: first.details.title })}
      message={t(others.length > 0 ? 'appointmentForm.clash.several' : 'appointmentForm.clash.single', words)}
    />
  )
}
