import type { Item } from '@tendfold/core/items'
import type { Edit } from '@tendfold/core/vault'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { useServices } from '../../hooks/useServices'
import { useVault } from '../../hooks/useVault'
import { t } from '../../i18n'
import { wordInstant } from '../items/describe'
import { attempt } from '../overlays'
import { Button, Group, Wrap } from '../ui'
import { NoteFrame } from './NoteFrame'

interface ConflictFrameProps {
  copy: Item
  /** Names what was changed twice, on a screen that shows more than one record. */
  title?: string
  /**
   * The edit that puts the conflict copy's values back. Pass a function if that has to change more than one section.
   */
  restore: Edit | (() => Promise<void>)
  restoreLabel?: string
  canEdit: boolean
  /** A row for each field that differs. */
  children: ReactElement[]
}

/** The note on any type of item that has a conflict copy: who wrote it, and the buttons that settle it. */
export function ConflictFrame({
  copy,
  title = t('items.conflict.title'),
  restore,
  restoreLabel = t('items.conflict.use'),
  canEdit,
  children,
}: ConflictFrameProps): ReactElement {
  const vault = useVault()
  const { name, accountId } = copy.editedBy
  const author = accountId === vault.accountId ? 'yours' : name ? 'by' : 'unnamed'
  const when = wordInstant(copy.editedAt, useServices().clock.timeZone())
  const differs = children.length > 0
  const settle = (...edits: Edit[]): Promise<boolean> =>
    attempt(vault.save(copy.sectionId, [...edits, { op: 'dismiss', conflictCopy: copy }]))
  const adopt = async (): Promise<boolean> =>
    typeof restore === 'function' ? (await attempt(restore())) && settle() : settle(restore)

  const message = differs ? t(`items.conflict.${author}`, { name, when }) : t('items.conflict.same')
  return (
    <NoteFrame title={title} message={message}>
      <Group>{children}</Group>
      {canEdit && (
        <Wrap>
          {differs && <Button label={restoreLabel} savesAtOnce onPress={adopt} style={styles.answer} />}
          <Button look="outlined" label={t('common.dismiss')} savesAtOnce onPress={settle} style={styles.answer} />
        </Wrap>
      )}
    </NoteFrame>
  )
}

const styles = StyleSheet.create({ answer: { flexGrow: 1 } })
