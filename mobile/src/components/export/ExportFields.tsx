import { SECTION_KINDS, type SectionKind } from '@tendfold/core/items'
import type { Relative } from '@tendfold/core/vault'
import type { ReactElement } from 'react'
import { t } from '../../i18n'
import { Labelled, useFormField } from '../form'
import { Group } from '../ui'
import { FileChoices } from './FileChoices'
import { TickRow, toggled } from './TickRow'
import { PasswordFields } from './PasswordFields'

const SECRET_FIELDS = ['accountNumber', 'username', 'password'] as const

function SecretChoices(): ReactElement {
  const { value: shown, setValue } = useFormField<string[]>('shownSecrets')
  return (
    <Group footnote={t('exporting.secretsHint')}>
      {SECRET_FIELDS.map((name) => (
        <TickRow
          key={name}
          title={t(`exporting.secrets.${name}`)}
          checked={shown.includes(name)}
          onChange={() => setValue(toggled(shown, name))}
        />
      ))}
    </Group>
  )
}

export function ExportFields({ relative }: { relative: Relative }): ReactElement {
  const { value: chosen, setValue, error, anchor } = useFormField<SectionKind[]>('sections')
  const withFiles = useFormField<boolean>('withFiles')
  const notesHint = relative.notes && chosen.length === SECTION_KINDS.length ? t('exporting.notesGoIn') : undefined
  return (
    <>
      <Labelled ref={anchor} label={t('exporting.sections')} hint={notesHint} error={error}>
        <Group>
          {SECTION_KINDS.map((kind) => (
            <TickRow
              key={kind}
              title={t(`sections.${kind}.name`)}
              checked={chosen.includes(kind)}
              onChange={() => setValue(toggled(chosen, kind))}
            />
          ))}
        </Group>
      </Labelled>
      {chosen.includes('financial') && <SecretChoices />}
      <Group>
        <TickRow title={t('exporting.withFiles')} checked={withFiles.value} onChange={withFiles.setValue} />
      </Group>
      {withFiles.value && <FileChoices relative={relative} sections={chosen} />}
      <PasswordFields />
    </>
  )
}
