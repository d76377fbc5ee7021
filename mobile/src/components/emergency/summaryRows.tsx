import type { PaperLine, SummaryLine } from '@tendfold/core/emergency'
import type { Item } from '@tendfold/core/items'
import { blobStatusOf } from '@tendfold/core/vault'
import type { ReactElement } from 'react'
import { useVaultStateInView } from '../../hooks/useVault'
import { t } from '../../i18n'
import { joinParts } from '../../i18n/format'
import { useOpenAttachment } from '../attachments'
import { describeStatus, isOnPhone } from '../attachments/fileStatus'
import { useIsCutOff } from '../attachments/useIsCutOff'
import { useUnsentWords } from '../attachments/useUnsentWords'
import { summaryOf } from '../items'
import { callButtonFor } from '../items/Reach'
import { useOpenItem } from '../items/useOpenItem'
import { Avatar, Badge, ConflictBadge, IconButton, Row } from '../ui'
import { ConflictFlag } from './ConflictFlag'

export function ContactSummary({ item, hasConflictCopy }: SummaryLine<'contact'>): ReactElement {
  const { name, phone, relationship, organization, emergencyContact } = item.data
  const who = joinParts(
    relationship ?? summaryOf(item, ['category']),
    emergencyContact ? t('emergency.emergencyContact') : organization
  )
  return (
    <Row
      leading={<Avatar name={name} />}
      title={name}
      // The number is shown, so that someone with no signal can dial it from a hospital's phone.
      subtitle={`${who}\n${phone ?? t('emergency.noPhone')}`}
      after={callButtonFor(name, phone)}
      onPress={useOpenItem(item)}
    >
      {hasConflictCopy && <ConflictFlag />}
    </Row>
  )
}

function FileBadge({ file }: { file: Item<'attachment'> }): ReactElement {
  const status = useVaultStateInView((state) => blobStatusOf(state, file.data.file.id))
  const unsent = useUnsentWords(file, 'label')
  const isCutOff = useIsCutOff(file)
  if (isCutOff) return <Badge tone="attention" label={t('attachments.cutOff.badge')} />
  if (isOnPhone(status)) return <Badge icon="eye" label={t('emergency.read')} />
  return <Badge tone="attention" label={unsent ?? describeStatus(status) ?? ''} />
}

export function FileRows({ files }: { files: Item<'attachment'>[] }): ReactElement[] {
  const openFile = useOpenAttachment()
  return files.map((file) => (
    <Row key={file.id} icon="paperclip" tone="neutral" title={file.data.fileName} onPress={() => openFile(file)}>
      <FileBadge file={file} />
    </Row>
  ))
}

/** The row opens the paper's pages. Each further file has a row of its own. */
export function PaperSummary({ item, files: [first, ...others], hasConflictCopy }: PaperLine): ReactElement {
  const openItem = useOpenItem(item)
  const openFile = useOpenAttachment()
  const { title, originalLocation: place } = item.data
  const type = summaryOf(item, ['docType'])
  return (
    <>
      <Row
        icon="file-text"
        tone="documents"
        overline={type === title ? undefined : type}
        title={title}
        subtitle={[summaryOf(item, ['issuedDate']), place && t('emergency.original', { place })]
          .filter(Boolean)
          .join('\n')}
        after={first && <IconButton icon="info" label={t('emergency.details', { title })} onPress={openItem} />}
        onPress={first ? () => openFile(first) : openItem}
      >
        {first ? <FileBadge file={first} /> : <Badge tone="neutral" label={t('papers.noCopy')} />}
        {hasConflictCopy && <ConflictBadge />}
      </Row>
      <FileRows files={others} />
    </>
  )
}
