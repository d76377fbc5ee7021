import { KINDS } from '@tendfold/core/items'
import { tableKindsIn, type DateOrder, type TableAnswers } from '@tendfold/core/tables'
import type { ReactElement } from 'react'
import { t } from '../../i18n'
import { formatDay } from '../../i18n/format'
import { Labelled } from '../form'
import { fieldWords } from '../items/fieldWords'
import { Callout, ChipChoice, Text } from '../ui'
import { ColumnChoices } from './ColumnChoices'
import { describeLeftOut } from './tableWords'
import type { OpenTable } from './useTable'

interface TableQuestionsProps {
  table: OpenTable
  onAnswer(answers: TableAnswers): void
}

const DATE_ORDERS: DateOrder[] = ['monthFirst', 'dayFirst']

/** How the table was understood, for the user to correct: its kind, its columns and the order of its dates. */
export function TableQuestions({ table: { preview, answers }, onAnswer }: TableQuestionsProps): ReactElement {
  const kinds = tableKindsIn(KINDS[preview.kind].section)
  const leftOut = describeLeftOut(preview).join('\n')
  const losesColumn = preview.columns.some(({ use, example }) => use === 'leftOut' && example !== undefined)
  return (
    <>
      {kinds.length > 1 && (
        <ChipChoice
          label={t('tableImport.holds')}
          options={kinds.map((value) => ({ value, label: t(`kinds.${value}.plural`) }))}
          value={preview.kind}
          onChange={(kind) => kind !== preview.kind && onAnswer({ kind, uses: undefined })}
        />
      )}
      <ColumnChoices key={preview.kind} preview={preview} onAnswer={onAnswer} />
      {!!leftOut && (losesColumn ? <Callout message={leftOut} /> : <Text variant="caption">{leftOut}</Text>)}
      {preview.dateQuestions.map(({ field, written, ...days }) => {
        const label = t('tableImport.whichDate', { label: fieldWords(field, 'label'), written })
        return (
          <Labelled key={field.name} label={label} hint={t('tableImport.whichDateHint')}>
            <ChipChoice
              label={label}
              options={DATE_ORDERS.map((value) => ({ value, label: formatDay(days[value]) }))}
              value={answers.dateOrders?.[field.name]}
              onChange={(order) => order && onAnswer({ dateOrders: { ...answers.dateOrders, [field.name]: order } })}
            />
          </Labelled>
        )
      })}
    </>
  )
}
