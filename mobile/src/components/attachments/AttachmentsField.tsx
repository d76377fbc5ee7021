import { attachmentsOf, MAX_ATTACHMENTS } from '@tendfold/core/items'
import { useRef, type ReactElement } from 'react'
import { useServices } from '../../hooks/useServices'
import { useContent, useVault } from '../../hooks/useVault'
import { t } from '../../i18n'
import { Labelled, useFormField } from '../form'
import { confirm } from '../overlays'
import { askFileName } from './askFileName'
import { AttachButton } from './AttachButton'
import { AttachmentTile } from './AttachmentTile'
import type { AttachmentChanges, UnsavedFile } from './changes'
import { FileTile, FileTiles } from './FileTile'
import { preview } from './handoff'
import { jpegUri } from './pictureUris'
import { openOutside, opensInApp } from './useOpenAttachment'

interface UnsavedTileProps {
  unsaved: UnsavedFile
  onRename(): void
  onRemove(): void
}

function UnsavedTile({ unsaved, onRename, onRemove }: UnsavedTileProps): ReactElement {
  const services = useServices()
  const file = unsaved.file()
  const { kind, fileName, bytes, thumbnail } = file

  // Ask first: an unsaved scan exists nowhere else, so one stray tap would lose all its pages.
  async function askToRemove(): Promise<void> {
    const agreed = await confirm({
      title: t('attachments.scan.discardTitle'),
      message: t('attachments.scan.discardAttached'),
      confirmLabel: t('attachments.scan.discard'),
      cancelLabel: t('attachments.scan.keepAttached'),
      destructive: true,
    })
    if (agreed) onRemove()
  }

  return (
    <FileTile
      kind={kind}
      fileName={fileName}
      sizeBytes={bytes.length}
      thumbnailUri={thumbnail && jpegUri(thumbnail)}
      status={t('attachments.state.unsaved')}
      onOpen={() => (opensInApp(file) ? preview.open(file) : openOutside(services, file))}
      onRename={onRename}
      onRemove={kind === 'scan' ? askToRemove : onRemove}
    />
  )
}

interface AttachmentsFieldProps {
  /** The name of the form value that holds the changes. Start that value as `NO_ATTACHMENT_CHANGES`. */
  name: string
  sectionId: string
  parentId: string
}

/** An item's attachments in its form. Nothing is stored or removed until the form saves its `attachmentEdits`. */
export function AttachmentsField({ name, sectionId, parentId }: AttachmentsFieldProps): ReactElement {
  const vault = useVault()
  const { value, setValue, error, anchor } = useFormField<AttachmentChanges>(name)
  const removedIds = new Set(value.removed.map(({ id }) => id))
  const kept = attachmentsOf(useContent(sectionId), parentId).filter(({ id }) => !removedIds.has(id))

  // Picked files arrive one by one over several renders, so each is added to the latest value, kept in this ref.
  const latest = useRef(value)
  function update(patch: (current: AttachmentChanges) => Partial<AttachmentChanges>): void {
    latest.current = { ...latest.current, ...patch(latest.current) }
    setValue(latest.current)
  }

  async function rename({ id, file }: UnsavedFile): Promise<void> {
    const fileName = await askFileName(file().fileName)
    if (!fileName) return
    const renamed = { ...file(), fileName }
    update(({ added }) => ({ added: added.map((each) => (each.id === id ? { id, file: () => renamed } : each)) }))
  }

  const attachButton = (
    <AttachButton
      room={MAX_ATTACHMENTS - kept.length - value.added.length}
      add={(file) => update(({ added }) => ({ added: [...added, { id: vault.newId(), file: () => file }] }))}
      onBusyChange={(preparing) => update(() => ({ preparing }))}
    />
  )
  return (
    <Labelled ref={anchor} label={t('attachments.heading')} hint={t('attachments.hint')} error={error}>
      <FileTiles footer={attachButton}>
        {kept.map((attachment) => (
          <AttachmentTile
            key={attachment.id}
            attachment={attachment}
            removal={{
              warning: t('attachments.removeOnSave'),
              remove: () => update(({ removed }) => ({ removed: [...removed, attachment] })),
            }}
          />
        ))}
        {value.added.map((unsaved) => (
          <UnsavedTile
            key={unsaved.id}
            unsaved={unsaved}
            onRename={() => rename(unsaved)}
            onRemove={() => update(({ added }) => ({ added: added.filter(({ id }) => id !== unsaved.id) }))}
          />
        ))}
      </FileTiles>
    </Labelled>
  )
}
