import { MIN_PASSWORD_CHARACTERS } from '@tendfold/core/export'
import { SECTION_KINDS, type SectionKind } from '@tendfold/core/items'
import type { ReactElement } from 'react'
import { t } from '../../i18n'
import { Labelled, TextField, useFormField } from '../form'
import { AS_TYPED } from '../items/keyboards'
import { CheckboxIcon, Group, Row, Touchable } from '../ui'

const PASSWORD_INPUT = { ...AS_TYPED, secureTextEntry: true, autoComplete: 'off' } as const

interface TickRowProps {
  title: string
  checked: boolean
  onChange(checked: boolean): void
}

function TickRow({ title, checked, onChange }: TickRowProps): ReactElement {
  return (
    <Touchable role="checkbox" aria-label={title} aria-checked={checked} onPress={() => onChange(!checked)}>
      <Row leading={<CheckboxIcon checked={checked} />} title={title} />
    </Touchable>
  )
}

function OptionRow({ name }: { name: 'withFiles' | 'withPasswords' }): ReactElement {
  const { value, setValue } = useFormField<boolean>(name)
  return <TickRow title={t(`exporting.${name}`)} checked={value} onChange={setValue} />
}

export function ExportFields({ hasNotes }: { hasNotes: boolean }): ReactElement {
  const { value: chosen, setValue, error, anchor } = useFormField<SectionKind[]>('sections')
  const notesHint = hasNotes && chosen.length === SECTION_KINDS.length ? t('exporting.notesGoIn') : undefined
  const hint = t('exporting.passwordHint', { least: MIN_PASSWORD_CHARACTERS })
  return (
    <>
      <Labelled ref={anchor} label={t('exporting.sections')} hint={notesHint} error={error}>
        <Group>
          {SECTION_KINDS.map((kind) => (
            <TickRow
              key={kind}
              title={t(`sections.${kind}.name`)}
              checked={chosen.includes(kind)}
              onChange={(checked) => setValue(checked ? [...chosen, kind] : chosen.filter((each) => each !== kind))}
            />
          ))}
        </Group>
      </Labelled>
      <Group>
        <OptionRow name="withFiles" />
        {chosen.includes('financial') && <OptionRow name="withPasswords" />}
      </Group>
      <TextField name="password" label={t('exporting.password')} hint={hint} {...PASSWORD_INPUT} />
      <TextField name="repeated" label={t('exporting.repeated')} {...PASSWORD_INPUT} />
    </>
  )
}
