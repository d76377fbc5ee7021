import type { KindItem, UnreadableItem } from '@tendfold/core/items'
import { useSaveEdits } from '../../hooks/useSaveEdits'
import { t } from '../../i18n'
import { confirm } from '../overlays'
import { wordTitle } from './describe'

/** Asks, and then deletes. `onConfirmed` runs in between, so that a screen can close before its item goes. */
export function useDeleteItem(
  sectionId: string
): (item: KindItem | UnreadableItem, onConfirmed?: () => void, warning?: string[]) => Promise<void> {
  const save = useSaveEdits(sectionId)
  return async (item, onConfirmed, warning = []) => {
    const title =
      item.type === 'unreadable'
        ? t('items.unreadable.deleteTitle')
        : t('items.deleteTitle', { title: wordTitle(item) })
    const message = [
      t(item.type === 'unreadable' ? 'items.unreadable.deleteMessage' : 'items.deleteMessage'),
      ...warning,
    ].join('\n\n')
    const question = { title, message, confirmLabel: t('common.delete'), destructive: true }
    if (!(await confirm(question))) return
    onConfirmed?.()
    await save([{ op: 'delete', item }], t('items.deleted'))
  }
}
