import { validateDraft, type AppointmentDraft } from '@tendfold/core/calendar'
import { firstDayOf, keepsRepeat } from '@tendfold/core/repeats'
import { useFormikContext } from 'formik'
import type { ReactElement } from 'react'
import { t } from '../../../i18n'
import { formatDay } from '../../../i18n/format'
import { RepeatEditor } from '../../repeats/RepeatEditor'

export function SeriesFields(): ReactElement {
  const { values, initialValues } = useFormikContext<AppointmentDraft>()
  const draft = validateDraft(values, initialValues).day ? { ...values, day: initialValues.day } : values
  const problems = validateDraft(draft, initialValues)
  const first = keepsRepeat(draft, initialValues) ? undefined : firstDayOf(draft)
  const preview = first && t('repeats.form.first', { day: formatDay(first, 'full') })
  return <RepeatEditor day={draft.day} problems={problems} preview={preview} />
}
