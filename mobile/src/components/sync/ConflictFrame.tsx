import type { Item } from '@tendfold/core/items'
import type { Edit } from '@tendfold/core/vault'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { showOutcome, useSaveEdits } from '../../hooks/useSaveEdits'
import { usePhoneZone } from '../../hooks/usePhoneSettings'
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
   * The edit that puts the conflict copy's values back. If that has to change more than one section, pass a function
   * that does so and gives its own undo.
   */
  restore: Edit | (() => Promise<(() => Promise<void>) | undefined>)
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
  const when = wordInstant(copy.editedAt, usePhoneZone())
  const differs = children.length > 0
  const save = useSaveEdits(copy.sectionId)
  const dismissal: Edit = { op: 'dismiss', conflictCopy: copy }
  const dismiss = (): Promise<boolean> => save([dismissal], t('items.conflict.dismissed'))

  async function adopt(): Promise<unknown> {
    if (typeof restore !== 'function') return save([restore, dismissal], t('items.conflict.used'))
    const undoRestoring = await restore()
    const { undo } = await vault.save(copy.sectionId, [dismissal])
    return showOutcome(t('items.conflict.used'), async () => {
      // In this order, because an edit dismisses any copy that says the same as its item.
      await undoRestoring?.()
      await vault.save(copy.sectionId, undo)
    })
  }

  const message = differs ? t(`items.conflict.${author}`, { name, when }) : t('items.conflict.same')
  return (
    <NoteFrame title={title} message={message}>
      <Group>{children}</Group>
      {canEdit && (
        <Wrap>
          {differs && (
            <Button label={restoreLabel} savesAtOnce onPress={() => attempt(adopt())} style={styles.answer} />
          )}
          <Button look="outlined" label={t('common.dismiss')} savesAtOnce onPress={dismiss} style={styles.answer} />
        </Wrap>
      )}
    </NoteFrame>
  )
}

const styles = StyleSheet.create({ answer: { flexGrow: 1 } })
