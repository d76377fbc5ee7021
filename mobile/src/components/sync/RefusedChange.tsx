import { UNLOADED_CONTENT, type Item } from '@tendfold/core/items'
import { saveAgain, refusalTargetOf, type RefusalNotice } from '@tendfold/core/vault'
import { useState, type ReactElement } from 'react'
import { useServices } from '../../hooks/useServices'
import { useSection, useVault } from '../../hooks/useVault'
import { t } from '../../i18n'
import { openOutside, plainFile } from '../attachments/useOpenAttachment'
import { ItemLineRow, nameOf, type ItemLine } from '../items'
import { useDirectory } from '../items/useDirectory'
import { useWordAuthor } from '../items/useWordAuthor'
import { attempt, toast } from '../overlays'
import { Button, Group, Row, Wrap } from '../ui'
import { describeRefusal } from './describeRefusal'
import { NoteFrame } from './NoteFrame'
import { headlineOf, messageOf, sectionWordsOf } from './noticeWords'

const rowsOf = (lines: ItemLine[]): ReactElement[] =>
  lines.map((line, index) => <ItemLineRow key={index} line={line} />)

/** A change that did not take effect: what it was for, what it said, what holds instead, and the way to get it back. */
export function RefusedChange({ notice, onDismiss }: { notice: RefusalNotice; onDismiss(): void }): ReactElement {
  const { item } = notice
  const vault = useVault()
  const wordAuthor = useWordAuthor()
  const services = useServices()
  const { section, relative, content = UNLOADED_CONTENT } = useSection(item.sectionId) ?? {}
  const directory = useDirectory(relative?.id ?? '')
  const [saving, setSaving] = useState(false)
  const target = refusalTargetOf(section, content, item)
  const { subject, entered, holding } = describeRefusal(notice, target, content, {
    timeZone: relative?.timeZone,
    directory,
  })
  const action = notice.reason === 'deletedHere' && target.action !== 'apply' ? 'restore' : target.action

  async function save(): Promise<void> {
    setSaving(true)
    if (action === 'restore') {
      const deleted = notice.parent ?? item
      const isRestored = await attempt(vault.save(item.sectionId, [{ op: 'restore', id: deleted.id }]))
      if (isRestored) toast(t('recentlyDeleted.restored', { title: nameOf(deleted) }))
    } else if (await attempt(saveAgain(vault, notice.id))) {
      toast(t(action === 'apply' ? 'notices.applied' : 'notices.savedAsNew', sectionWordsOf(notice)))
    }
    setSaving(false)
  }

  // Opens the file in another app, from which the user can save it.
  async function openFile(attachment: Item<'attachment'>): Promise<void> {
    await openOutside(services, plainFile(attachment, await vault.readFile(attachment, 'file')))
  }

  return (
    <NoteFrame title={headlineOf(notice)} message={messageOf(notice, wordAuthor)}>
      <Group>
        <Row title={subject} />
        {rowsOf(entered)}
      </Group>
      <Group heading={t('notices.stillHolds')}>{rowsOf(holding)}</Group>
      <Wrap>
        {action && <Button label={t(`notices.${action}`)} busy={saving} onPress={save} />}
        {item.type === 'attachment' && (
          <Button look="outlined" label={t('notices.openFile')} onPress={() => attempt(openFile(item))} />
        )}
        <Button look="outlined" label={t('common.dismiss')} disabled={saving} onPress={onDismiss} />
      </Wrap>
    </NoteFrame>
  )
}
