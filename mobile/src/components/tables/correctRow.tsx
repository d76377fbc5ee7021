import type { FieldType, KindName, NamedField } from '@tendfold/core/items'
import { tableFieldsOf, type RowTexts, type TableRow } from '@tendfold/core/tables'
import { useState, type ReactElement } from 'react'
import { t } from '../../i18n'
import { Labelled } from '../form'
import { fieldWords } from '../items/fieldWords'
import { AS_TYPED } from '../items/keyboards'
import { showSheet } from '../overlays'
import { Button, Callout, Input } from '../ui'
import { titleOfRow } from './rowWords'
import { describeRowProblem } from './tableWords'

interface CorrectionProps {
  row: TableRow
  fields: NamedField[]
  onDone(texts: RowTexts): void
}

const HINTS: Partial<Record<FieldType, 'dateHint' | 'flagHint'>> = {
  day: 'dateHint',
  due: 'dateHint',
  flag: 'flagHint',
}

function Correction({ row, fields, onDone }: CorrectionProps): ReactElement {
  const [texts, setTexts] = useState<RowTexts>({})
  return (
    <>
      <Callout message={row.problems.map((problem) => describeRowProblem(row, problem)).join('\n')} />
      {fields.map((field) => {
        const label = fieldWords(field, 'label')
        const hint = HINTS[field.type]
        return (
          <Labelled key={field.name} label={label} hint={hint && t(`tableImport.${hint}`)}>
            <Input
              {...AS_TYPED}
              aria-label={label}
              autoFocus={fields.length === 1}
              multiline={field.type === 'notes'}
              value={texts[field.name] ?? row.texts[field.name]}
              onChangeText={(text) => setTexts((current) => ({ ...current, [field.name]: text }))}
            />
          </Labelled>
        )
      })}
      <Button label={t('tableImport.useRow')} onPress={() => onDone(texts)} />
    </>
  )
}

/** Asks for the values that keep a row from being taken, and gives those that the user changed. */
export function correctRow(kind: KindName, row: TableRow): Promise<RowTexts | undefined> {
  const fields = tableFieldsOf(kind).filter((field) =>
    row.problems.some((problem) => (problem.of === 'row' ? row.texts[field.name] : problem.field === field))
  )
  const title = titleOfRow(kind, row) || t('tableImport.row', { number: row.number })
  return showSheet<RowTexts>(title, (close) => <Correction row={row} fields={fields} onDone={close} />)
}
