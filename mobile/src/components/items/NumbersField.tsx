import { readNumbers, writeNumbers, type LabelledNumber, type NamedField } from '@tendfold/core/items'
import { Fragment, useState, type ReactElement } from 'react'
import { t } from '../../i18n'
import { Labelled, useFormField, type FieldProps } from '../form'
import { Chip, IconButton, Input, Wrap } from '../ui'
import { KEYBOARDS } from './keyboards'

/** A contact's phone numbers. Labels are asked for only once there is more than one number to tell apart. */
export function NumbersField({ field, name, label }: FieldProps & { field: NamedField }): ReactElement {
  const { value, setValue, error, anchor } = useFormField<string>(name)
  // The form's text has no line for a row that is still empty, so the rows are kept here until that text is replaced.
  const [edited, setEdited] = useState<{ rows: LabelledNumber[]; hasLabels: boolean }>()
  const rows = edited && writeNumbers(edited.rows) === value ? edited.rows : readNumbers(value)
  const hasLabels = !!edited?.hasLabels || rows.length > 1 || rows.some((row) => row.label !== '')

  function setRows(next: LabelledNumber[]): void {
    setEdited({ rows: next, hasLabels })
    setValue(writeNumbers(next))
  }

  function fieldsOfRow(row: LabelledNumber, index: number): ReactElement {
    const place = index + 1
    const title = index === 0 ? label : t('contactForm.number', { place })
    const problem = field.check?.(writeNumbers([row])) && error
    const change = (part: Partial<LabelledNumber>): void =>
      setRows(rows.map((each) => (each === row ? { ...row, ...part } : each)))
    const remove = (): void => setRows(rows.filter((each) => each !== row))
    return (
      <Fragment key={index}>
        <Labelled ref={index === 0 ? anchor : undefined} label={title} error={problem}>
          <Input
            aria-label={title}
            {...KEYBOARDS.phone}
            autoFocus={index > 0 && row.number === ''}
            value={row.number}
            onChangeText={(number) => change({ number })}
            invalid={!!problem}
            after={
              rows.length > 1 && <IconButton icon="x" label={t('contactForm.remove', { place })} onPress={remove} />
            }
          />
        </Labelled>
        {hasLabels && (
          <Labelled label={t('contactForm.label', { place })}>
            <Input
              aria-label={t('contactForm.label', { place })}
              placeholder={t('contactForm.labelExample')}
              value={row.label}
              onChangeText={(typed) => change({ label: typed })}
            />
          </Labelled>
        )}
      </Fragment>
    )
  }

  return (
    <>
      {rows.map(fieldsOfRow)}
      {rows.at(-1)?.number !== '' && (
        <Wrap>
          <Chip
            icon="plus"
            label={t('contactForm.addNumber')}
            onPress={() => setRows([...rows, { label: '', number: '' }])}
          />
        </Wrap>
      )}
    </>
  )
}
