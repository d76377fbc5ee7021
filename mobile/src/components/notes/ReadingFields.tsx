import {
  MEASURE_UNITS,
  measureOf,
  MEASURES,
  readingTables,
  type Measure,
  type SectionContent,
} from '@tendfold/core/items'
import { useFormikContext } from 'formik'
import type { ReactElement } from 'react'
import { t } from '../../i18n'
import { TextField } from '../form'
import { AS_TYPED } from '../items/keyboards'
import { ChipChoice } from '../ui'

type Measured = { measure: Measure; name: string; unit: string }

/** The usual measures and the family's own, each in the unit that they last used, by the key of its table. */
export function measuresOnOffer(content: SectionContent): Map<string, Measured> {
  const usual = MEASURES.filter((measure) => measure !== 'other')
  const offered = new Map<string, Measured>()
  for (const measure of usual)
    offered.set(measure, { measure, name: t(`notes.measures.${measure}`), unit: MEASURE_UNITS[measure][0] ?? '' })
  for (const { key, measure, name, unit = '' } of readingTables(content)) offered.set(key, { measure, name, unit })
  return offered.set('other', { measure: 'other', name: '', unit: '' })
}

export function ReadingFields({ content }: { content: SectionContent }): ReactElement {
  const { values, setValues, setFieldValue } = useFormikContext<Measured>()
  const offered = [...measuresOnOffer(content).values()]
  const measure = measureOf(values)
  const isOwn = measure === 'other'
  const chosen = offered.find((each) => each.measure === measure && (!isOwn || each.name === values.name))
  const units: string[] = MEASURE_UNITS[measure]
  const words = (name: 'name' | 'pulse' | 'notes'): { name: string; label: string; hint: string } => ({
    name,
    label: t(`kinds.reading.fields.${name}.label`),
    hint: t(`kinds.reading.fields.${name}.hint`),
  })
  const value = { name: 'value', label: t('kinds.reading.fields.value.label'), ...AS_TYPED }
  const unitLabel = t('kinds.reading.fields.unit.label')
  return (
    <>
      <ChipChoice
        label={t('kinds.reading.fields.measure.label')}
        options={offered.map((each) => ({ value: each, label: each.name || t('notes.measures.other') }))}
        value={chosen ?? offered.at(-1)}
        onChange={(each) => setValues({ ...values, ...each })}
      />
      {isOwn && <TextField {...words('name')} />}
      {measure === 'bloodPressure' ? (
        <>
          {/* The number pads have no slash. */}
          <TextField {...value} hint={t('notes.pressureHint')} keyboardType="numbers-and-punctuation" />
          <TextField {...words('pulse')} inputMode="numeric" />
        </>
      ) : (
        <TextField
          {...value}
          hint={isOwn ? undefined : t('notes.unitHint', { unit: values.unit })}
          inputMode="decimal"
        />
      )}
      {units.length > 1 && (
        <ChipChoice
          label={unitLabel}
          options={units.map((unit) => ({ value: unit, label: unit }))}
          value={values.unit}
          onChange={(unit) => setFieldValue('unit', unit)}
        />
      )}
      {isOwn && <TextField name="unit" label={unitLabel} hint={t('notes.ownUnitHint')} {...AS_TYPED} />}
      <TextField {...words('notes')} />
    </>
  )
}
