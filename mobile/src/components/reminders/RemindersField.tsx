import type { ReactElement } from 'react'
import { t } from '../../i18n'
import { Labelled, useFormField, type FieldProps } from '../form'
import { OffsetList } from './OffsetList'

/** Edits the family's offsets in the appointment form. */
export function RemindersField({ name, label }: FieldProps): ReactElement {
  const { value: offsets, setValue, error, anchor } = useFormField<number[]>(name)
  const allDay = useFormField<boolean>('allDay').value
  return (
    <Labelled
      ref={anchor}
      label={label}
      hint={offsets.length === 0 ? t('reminders.noneHint') : undefined}
      error={error}
    >
      <OffsetList offsets={offsets} allDay={allDay} onChange={setValue} />
    </Labelled>
  )
}
