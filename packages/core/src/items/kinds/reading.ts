import { internal, optional, required } from '../fields'
import { declareKind } from './declare'
import { LOG_ENTRY_RULES, logEntryFields } from './logEntry'
import { parseNumber, parsePressure, parsePulse, type ParsedValue } from './readingValue'

/** What can be measured, each with the units on offer. For `other`, the family types a name and a unit. */
export const MEASURE_UNITS = {
  bloodPressure: ['mmHg'],
  weight: ['lb', 'kg'],
  glucose: ['mg/dL', 'mmol/L'],
  temperature: ['°F', '°C'],
  oxygen: ['%'],
  other: [],
} satisfies Record<string, string[]>

export type Measure = keyof typeof MEASURE_UNITS
export const MEASURES = Object.keys(MEASURE_UNITS) as Measure[]

/** A measure from a newer version counts as one of the family's own. */
export function measureOf({ measure }: { measure?: string }): Measure {
  return MEASURES.find((known) => known === measure) ?? 'other'
}

function parseValue({ measure, value = '', unit }: { measure?: string; value?: string; unit?: string }): ParsedValue {
  return measure === 'bloodPressure' ? parsePressure(value) : parseNumber(value, unit)
}

export const reading = declareKind(
  {
    measure: internal,
    /** "Weight", or the name of one of the family's own measures. */
    name: required('line'),
    /** Text such as "120/80" or "98.6", since nothing is ever calculated or converted. */
    value: { ...required('line'), unitField: 'unit' },
    unit: optional('line'),
    pulse: optional('line'),
    notes: optional('notes'),
    ...logEntryFields,
  },
  {
    ...LOG_ENTRY_RULES,
    title: ['name'],
    summary: ['value', 'pulse'],
    together: [['value', 'unit']],
    check: (data) => ({
      value: parseValue(data).problem,
      pulse: data.pulse === undefined ? undefined : parsePulse(data.pulse).problem,
    }),
    revise: (_before, after) => ({
      value: parseValue(after).value ?? after.value,
      pulse: parsePulse(after.pulse ?? '').value ?? after.pulse,
    }),
  }
)
