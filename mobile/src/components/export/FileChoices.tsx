import { attachmentsIn, MAX_EXPORT_MEGABYTES, megabytesOf } from '@tendfold/core/export'
import type { SectionKind } from '@tendfold/core/items'
import type { Relative } from '@tendfold/core/vault'
import { useEffect, useMemo, useState, type ReactElement } from 'react'
import { useNow } from '../../hooks/useNow'
import { useVault, useVaultState } from '../../hooks/useVault'
import { t } from '../../i18n'
import { joinParts } from '../../i18n/format'
import { describeFile } from '../attachments/fileStatus'
import { useFormField } from '../form'
import { attempt } from '../overlays'
import { Button, Group, Text } from '../ui'
import { describeProfile } from './describeProfile'
import { TickRow, toggled } from './TickRow'

interface FileChoicesProps {
  relative: Relative
  sections: SectionKind[]
}

function FileList({ relative, sections }: FileChoicesProps): ReactElement {
  const vault = useVault()
  const now = useNow()
  const contents = useVaultState((state) => state.contents)
  const { value: leftOut, setValue } = useFormField<string[]>('filesLeftOut')
  useEffect(() => {
    for (const { id } of sections.flatMap((kind) => relative.sections[kind] ?? [])) void attempt(vault.load(id))
  }, [vault, relative, sections])
  const files = useMemo(
    () => attachmentsIn(describeProfile(relative, contents, { sections }, now)),
    [relative, contents, sections, now]
  )
  const megabytes = megabytesOf(files.map(({ attachment }) => attachment).filter(({ id }) => !leftOut.includes(id)))

  if (files.length === 0) return <Text ink="muted">{t('exporting.noFiles')}</Text>
  return (
    <Group heading={t('exporting.chosenFiles', { megabytes, most: MAX_EXPORT_MEGABYTES })}>
      {files.map(({ attachment: { id, data }, owner }) => (
        <TickRow
          key={id}
          title={data.fileName}
          subtitle={joinParts(owner, describeFile(data.kind, data.file.sizeBytes))}
          checked={!leftOut.includes(id)}
          onChange={() => setValue(toggled(leftOut, id))}
        />
      ))}
    </Group>
  )
}

/** The files of the chosen sections, each with a tick. Most exports take them all, so the list starts folded away. */
export function FileChoices(props: FileChoicesProps): ReactElement {
  const { value: leftOut } = useFormField<string[]>('filesLeftOut')
  const [isOpen, setIsOpen] = useState(leftOut.length > 0)
  if (isOpen) return <FileList {...props} />
  return <Button look="outlined" label={t('exporting.chooseFiles')} onPress={() => setIsOpen(true)} />
}
