import {
  notesFieldOf,
  tableFieldsOf,
  usesAfter,
  type Column,
  type ColumnUse,
  type TableAnswers,
  type TablePreview,
} from '@tendfold/core/tables'
import { useState, type ReactElement } from 'react'
import { t } from '../../i18n'
import { fieldWords } from '../items/fieldWords'
import { choose } from '../overlays'
import { Button, Callout, Group, Row, SwitchRow } from '../ui'
import { nameOfColumn } from './tableWords'

interface ColumnChoicesProps {
  preview: TablePreview
  onAnswer(answers: TableAnswers): void
}

const LONGEST_EXAMPLE = 40

const wordUse = (use: ColumnUse): string =>
  typeof use === 'string' ? t(`tableImport.uses.${use}`) : fieldWords(use, 'label')

function wordExample({ example = '', mayHoldSecret }: Column): string | undefined {
  if (mayHoldSecret) return undefined
  const line = example.trim().replace(/\s+/g, ' ')
  return t('tableImport.example', {
    example: line.length > LONGEST_EXAMPLE ? `${line.slice(0, LONGEST_EXAMPLE)}…` : line,
  })
}

/** Where each column goes. It is folded away unless a required field has no column. */
export function ColumnChoices({ preview: { kind, columns, hasHeadings }, onAnswer }: ColumnChoicesProps): ReactElement {
  const fields = tableFieldsOf(kind)
  const unmatched = fields.filter((field) => field.required && !columns.some(({ use }) => use === field))
  const [isShown, setIsShown] = useState(unmatched.length > 0)

  async function askUse(column: Column): Promise<void> {
    const uses: ColumnUse[] = [...fields, ...(notesFieldOf(kind) ? (['notes'] as const) : []), 'leftOut']
    const use = await choose(
      t('tableImport.whereTo', { column: nameOfColumn(column) }),
      uses.map((value) => ({ value, title: wordUse(value), selected: value === column.use })),
      column.mayHoldSecret ? t('tableImport.secretWarning') : undefined
    )
    if (use) onAnswer({ uses: usesAfter(kind, columns, column, use) })
  }

  return (
    <>
      <Button
        look="outlined"
        icon="columns"
        label={t(isShown ? 'tableImport.hideColumns' : 'tableImport.showColumns')}
        onPress={() => setIsShown(!isShown)}
      />
      {isShown && unmatched.length > 0 && (
        <Callout message={t('tableImport.noColumnFor', { list: unmatched.map(wordUse).join(', ') })} />
      )}
      {isShown && (
        <Group>
          <SwitchRow
            title={t('tableImport.hasHeadings')}
            value={hasHeadings}
            onChange={(value) => onAnswer({ hasHeadings: value, uses: undefined })}
          />
          {columns
            .filter(({ example }) => example !== undefined)
            .map((column) => (
              <Row
                key={column.index}
                overline={nameOfColumn(column)}
                title={wordUse(column.use)}
                subtitle={wordExample(column)}
                onPress={() => askUse(column)}
              />
            ))}
        </Group>
      )}
    </>
  )
}
