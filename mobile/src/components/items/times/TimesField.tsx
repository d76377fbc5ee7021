import { TIME_CHOICES, toggleChoice, type Dosing, type TimesDraft } from '@tendfold/core/items'
import { isCalendarDay, type Day } from '@tendfold/core/time'
import { useFormikContext } from 'formik'
import type { ReactElement } from 'react'
import { t } from '../../../i18n'
import { DayTimeField, Labelled, useFormField } from '../../form'
import { InnerProblems } from '../../form/useFormField'
import { RepeatFields } from '../../repeats'
import { Chip, Wrap } from '../../ui'
import { wordTimeChoice } from '../doseWords'
import { AmountFields } from './AmountFields'

interface TimesFieldProps {
  /** The form value that holds the `TimesDraft`. A new repeat counts from the form's `startDate`, or else from today. */
  name: string
  today: Day
  /** The dose that this one replaces. Its amounts are quoted, and never filled in. */
  former?: Dosing
}

/** When a dose is taken. Amounts and a repeat are asked for only once there is a time. */
export function TimesField({ name, today, former }: TimesFieldProps): ReactElement {
  const { value: draft, setValue } = useFormField<TimesDraft>(name)
  const {
    errors,
    values: { startDate = '' },
  } = useFormikContext<Record<string, string>>()
  const { chosen, repeat, repeatFrom } = draft
  const isTimed = chosen.some((choice) => choice !== 'asNeeded')
  const firstDay = isCalendarDay(startDate) ? startDate : today

  const repeatFields =
    repeatFrom === '' && repeat.rule === '' ? (
      <Wrap>
        <Chip
          icon="repeat"
          label={t('dosing.form.notEveryDay')}
          onPress={() => setValue({ ...draft, repeatFrom: firstDay })}
        />
      </Wrap>
    ) : (
      <>
        <RepeatFields name={`${name}.repeat`} day={isCalendarDay(repeatFrom) ? repeatFrom : firstDay} />
        {repeat.rule !== '' && (
          <DayTimeField name={`${name}.repeatFrom`} mode="date" label={t('dosing.form.repeatFrom')} required />
        )}
      </>
    )

  return (
    <InnerProblems value={errors}>
      <Labelled label={t('kinds.medication.fields.times.label')}>
        <Wrap>
          {TIME_CHOICES.map((choice) => (
            <Chip
              key={choice}
              role="checkbox"
              label={wordTimeChoice(choice)}
              selected={chosen.includes(choice)}
              onPress={() => setValue({ ...draft, chosen: toggleChoice(chosen, choice) })}
            />
          ))}
        </Wrap>
      </Labelled>
      {chosen.map((choice) => (
        <AmountFields key={choice} name={`${name}.amounts.${choice}`} choice={choice} former={former} />
      ))}
      {isTimed && repeatFields}
    </InnerProblems>
  )
}
