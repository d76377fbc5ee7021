import { keepsRepeat, partOf, validateDraft, type AppointmentDraft } from '@tendfold/core/calendar'
import { REPEAT_UNITS, firstDayOf, patternOn, readPattern, writeRule } from '@tendfold/core/repeats'
import { useFormikContext } from 'formik'
import { useState, type ReactElement } from 'react'
import { useServices } from '../../../hooks/useServices'
import { t } from '../../../i18n'
import { formatDay } from '../../../i18n/format'
import { DayTimeField, Labelled, SheetField, TextField } from '../../form'
import { choose } from '../../overlays'
import { Callout, Card, ChipChoice } from '../../ui'
import { describeRepeat } from '../repeatWords'
import { PatternFields } from './PatternFields'

const ENDINGS = ['never', 'until', 'count'] as const

function EndingFields(): ReactElement {
  const { values, setFieldValue } = useFormikContext<AppointmentDraft>()
  const label = t('appointmentForm.repeat.ends')
  const options = ENDINGS.map((value) => ({ value, label: t(`appointmentForm.repeat.endings.${value}`) }))
  return (
    <>
      <Labelled label={label}>
        <ChipChoice
          label={label}
          options={options}
          value={values.ends}
          onChange={(ends) => setFieldValue('ends', ends)}
        />
      </Labelled>
      {values.ends === 'until' && (
        <DayTimeField
          name="until"
          opensAt={values.day}
          mode="date"
          label={t('appointmentForm.repeat.until')}
          required
        />
      )}
      {values.ends === 'count' && (
        <TextField
          name="count"
          label={t('appointmentForm.repeat.count')}
          hint={t('appointmentForm.repeat.countHint')}
          inputMode="numeric"
          selectTextOnFocus
        />
      )}
    </>
  )
}

/** The repeat settings. They stay folded to one line until tapped, so they are not in the way of other edits. */
export function RepeatFields(): ReactElement {
  const { values, initialValues, setValues } = useFormikContext<AppointmentDraft>()
  const { region } = useServices()
  const [unfolded, setUnfolded] = useState(false)
  const draft = validateDraft(values, initialValues).day ? { ...values, day: initialValues.day } : values
  const problems = validateDraft(draft, initialValues)
  const { rule, day } = draft
  const pattern = readPattern(rule, day)
  const isSound = !(problems.rule ?? problems.every ?? problems.until ?? problems.count)
  const summary = isSound ? describeRepeat(partOf(draft), 'full') : undefined
  const first = isSound && !keepsRepeat(draft, initialValues) && firstDayOf(draft)
  const kind = pattern ? t(`appointmentForm.repeat.units.${pattern.unit}`) : t(rule ? 'repeats.custom' : 'repeats.none')
  const label = t('appointmentForm.repeat.label')

  async function pick(): Promise<void> {
    const imported = initialValues.rule && !readPattern(initialValues.rule, day) ? [initialValues.rule] : []
    const chosen = await choose(label, [
      { value: '', title: t('repeats.none'), selected: rule === '' },
      ...REPEAT_UNITS.map((unit) => ({
        value: unit === pattern?.unit ? rule : writeRule(patternOn(day, unit, region().firstWeekday)),
        title: t(`appointmentForm.repeat.units.${unit}`),
        selected: unit === pattern?.unit,
      })),
      ...imported.map((value) => ({
        value,
        title: t('repeats.custom'),
        subtitle: t('appointmentForm.repeat.customHint'),
        selected: value === rule,
      })),
    ])
    if (chosen === undefined) return
    setUnfolded(true)
    if (chosen !== rule) void setValues((current) => ({ ...current, rule: chosen, every: '1' }))
  }

  const isFolded = rule !== '' && !unfolded && isSound
  return (
    <>
      <SheetField
        label={label}
        words={(isFolded && summary) || kind}
        onPress={isFolded ? () => setUnfolded(true) : pick}
      />
      {rule !== '' && !isFolded && (
        <Card>
          <PatternFields pattern={pattern} day={day} />
          <EndingFields />
          {!!summary && (
            <Callout
              tone="primary"
              icon="repeat"
              title={first ? summary : undefined}
              message={first ? t('appointmentForm.repeat.first', { day: formatDay(first, 'full') }) : summary}
            />
          )}
        </Card>
      )}
    </>
  )
}
