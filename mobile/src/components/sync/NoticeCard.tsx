import type { Item } from '@tendfold/core/items'
import { canSaveAsNew, saveAsNew, type Notice } from '@tendfold/core/vault'
import { useState, type ReactElement } from 'react'
import { useServices } from '../../hooks/useServices'
import { useSection, useVault, useVaultState } from '../../hooks/useVault'
import { t } from '../../i18n'
import { openOutside, plainFile } from '../attachments/useOpenAttachment'
import { describeItem, ItemLineRow } from '../items'
import { useDirectory } from '../items/useDirectory'
import { attempt, toast } from '../overlays'
import { Button, Group, Wrap } from '../ui'
import { NoteFrame } from './NoteFrame'
import { headlineOf, sectionWordsOf, unsentWords } from './noticeWords'

interface NoticeCardProps {
  notice: Notice
  onDismiss(): void
}

function RefusedChange({ notice, item, onDismiss }: NoticeCardProps & { item: Item }): ReactElement {
  const vault = useVault()
  const services = useServices()
  const relative = useSection(item.sectionId)?.relative
  const directory = useDirectory(relative?.id ?? '')
  const canSave = useVaultState((state) => canSaveAsNew(state, item))
  const [saving, setSaving] = useState(false)
  const message = notice.reason === 'lost' ? 'notices.onlyHere' : 'notices.notSaved'

  async function save(): Promise<void> {
    setSaving(true)
    if (await attempt(saveAsNew(vault, notice.id))) toast(t('notices.savedAsNew', sectionWordsOf(notice)))
    setSaving(false)
  }

  // Opens the file in another app, from which the user can save it.
  async function openFile(attachment: Item<'attachment'>): Promise<void> {
    await openOutside(services, plainFile(attachment, await vault.readFile(attachment, 'file')))
  }

  return (
    <NoteFrame title={headlineOf(notice)} message={t(message, sectionWordsOf(notice))}>
      <Group>
        {describeItem(item, { timeZone: relative?.timeZone, directory }).map((line, index) => (
          <ItemLineRow key={index} line={line} />
        ))}
      </Group>
      <Wrap>
        {canSave && <Button label={t('notices.saveAsNew')} busy={saving} onPress={save} />}
        {item.type === 'attachment' && (
          <Button look="outlined" label={t('notices.openFile')} onPress={() => attempt(openFile(item))} />
        )}
        <Button look="outlined" label={t('common.dismiss')} disabled={saving} onPress={onDismiss} />
      </Wrap>
    </NoteFrame>
  )
}

export function NoticeCard({ notice, onDismiss }: NoticeCardProps): ReactElement {
  if (notice.type === 'refused') return <RefusedChange notice={notice} item={notice.item} onDismiss={onDismiss} />
  return (
    <NoteFrame title={headlineOf(notice)} message={[t('notices.gone'), unsentWords([notice])].join(' ').trim()}>
      <Wrap>
        <Button look="outlined" label={t('common.dismiss')} onPress={onDismiss} />
      </Wrap>
    </NoteFrame>
  )
}
