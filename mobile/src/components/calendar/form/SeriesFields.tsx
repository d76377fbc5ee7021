import {
  isInSeries,
  previewSeries,
  validateDraft,
  type AppointmentDraft,
  type Occurrence,
  type SeriesPreview,
} from '@tendfold/core/calendar'
import type { SectionContent } from '@tendfold/core/items'
import { keepsRepeat } from '@tendfold/core/repeats'
import { useFormikContext } from 'formik'
import { useMemo, type ReactElement } from 'react'
import { t } from '../../../i18n'
import { formatDay } from '../../../i18n/format'
import { RepeatEditor } from '../../repeats/RepeatEditor'
import { useSoundTiming } from './useSoundTiming'

interface SeriesFieldsProps {
  content: SectionContent
  now: number
  edited?: Occurrence
}

function describePreview({ firstDay, lastDay, keepsPast }: SeriesPreview): string {
  const sentences: string[] = [t('repeats.form.first', { day: formatDay(firstDay, 'full') })]
  if (lastDay && lastDay !== firstDay)
    sentences.push(t('appointmentForm.preview.last', { day: formatDay(lastDay, 'full') }))
  if (keepsPast) sentences.push(t('appointmentForm.preview.keepsPast'))
  return sentences.join(' ')
}

/** An appointment's repeat, with the dates that saving a change to it would give. */
export function SeriesFields({ content, now, edited }: SeriesFieldsProps): ReactElement {
  const { values, initialValues } = useFormikContext<AppointmentDraft>()
  const draft = validateDraft(values, initialValues).day ? { ...values, day: initialValues.day } : values
  const when = useSoundTiming()
  const preview = useMemo(
    () => (when?.rule && !keepsRepeat(when, initialValues) ? previewSeries(when, edited, content, now) : undefined),
    [when, initialValues, edited, content, now]
  )
  return (
    <RepeatEditor
      day={draft.day}
      problems={validateDraft(draft, initialValues)}
      preview={preview && describePreview(preview)}
      countHint={edited && isInSeries(edited) ? t('appointmentForm.countHint') : undefined}
    />
  )
}
