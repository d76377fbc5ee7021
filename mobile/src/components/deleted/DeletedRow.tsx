import { isTakenOff } from '@tendfold/core/items'
import { DAY_MS } from '@tendfold/core/time'
import type { DeletedItem, Section } from '@tendfold/core/vault'
import type { ReactElement } from 'react'
import { SECTION_ICONS } from '../../constants/sections'
import { useFromClock } from '../../hooks/useNow'
import { usePhoneZone } from '../../hooks/usePhoneSettings'
import { useVault } from '../../hooks/useVault'
import { t } from '../../i18n'
import { joinParts } from '../../i18n/format'
import { describeItem, ItemLineRow, nameOf, wordVisitDay } from '../items'
import { wordInstant } from '../items/describe'
import { useDirectory } from '../items/useDirectory'
import { useWordAuthor } from '../items/useWordAuthor'
import { attempt, confirm, showSheet, toast } from '../overlays'
import { Button, Group, Row, Text } from '../ui'

interface DeletedRowProps {
  deleted: DeletedItem
  section: Section
  onForgotten(): void
}

/** Something that was deleted. A tap shows what it held, and offers to restore it or delete it for good. */
export function DeletedRow({ deleted, section, onForgotten }: DeletedRowProps): ReactElement {
  const { item, parent, children, deletedAt, expiresAt } = deleted
  const vault = useVault()
  const wordAuthor = useWordAuthor()
  const timeZone = usePhoneZone()
  const directory = useDirectory(section.profileId)
  const daysLeft = useFromClock((now) => Math.max(1, Math.ceil((expiresAt - now) / DAY_MS)))
  const title = nameOf(item)
  const files = children.filter(({ type }) => type === 'attachment').length
  const origin = joinParts(
    parent &&
      t(isTakenOff(item) ? 'recentlyDeleted.takenOffBy' : 'recentlyDeleted.takenOff', {
        title: nameOf(parent),
        name: wordAuthor(item.editedBy),
      }),
    wordVisitDay(item),
    files > 0 && t('recentlyDeleted.files', { count: files })
  )

  async function restore(): Promise<void> {
    const isRestored = await attempt(vault.save(section.id, [{ op: 'restore', id: item.id }]))
    if (isRestored) toast(t('recentlyDeleted.restored', { title }))
  }

  async function deleteNow(): Promise<void> {
    const agreed = await confirm({
      title: t('recentlyDeleted.deleteNowTitle', { title }),
      message: t('recentlyDeleted.deleteNowMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
    })
    if (agreed && (await attempt(vault.recentlyDeleted.deleteNow(item)))) onForgotten()
  }

  async function open(): Promise<void> {
    const answer = await showSheet<'restore' | 'deleteNow'>(title, (close) => (
      <>
        <Text>
          {t('recentlyDeleted.deletedAt', { when: wordInstant(deletedAt, timeZone) })} {t('recentlyDeleted.comesBack')}
        </Text>
        <Group>
          {describeItem(item, { timeZone, directory }).map((line, index) => (
            <ItemLineRow key={index} line={line} />
          ))}
        </Group>
        <Button icon="rotate-ccw" label={t('recentlyDeleted.restore')} onPress={() => close('restore')} />
        <Button look="danger" label={t('recentlyDeleted.deleteNow')} onPress={() => close('deleteNow')} />
      </>
    ))
    if (answer) await { restore, deleteNow }[answer]()
  }

  return (
    <Row
      icon={item.type === 'attachment' ? 'paperclip' : SECTION_ICONS[section.kind]}
      tone={section.kind}
      title={title}
      subtitle={joinParts(origin, t('recentlyDeleted.daysLeft', { count: daysLeft }))}
      onPress={open}
    />
  )
}
