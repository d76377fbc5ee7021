import type { KindItem, UnreadableItem } from '@tendfold/core/items'
import { useVault } from '../../hooks/useVault'
import { t } from '../../i18n'
import { attempt, confirm, toast } from '../overlays'
import { wordTitle } from './describe'

/** Asks, and then deletes. `onConfirmed` runs in between, so that a screen can close before its item goes. */
export function useDeleteItem(): (
  item: KindItem | UnreadableItem,
  onConfirmed?: () => void,
  warning?: string[]
) => Promise<void> {
  const vault = useVault()
  return async (item, onConfirmed, warning = []) => {
    const title =
      item.type === 'unreadable'
        ? t('items.unreadable.deleteTitle')
        : t('items.deleteTitle', { title: wordTitle(item) })
    const message = [t('items.deleteMessage'), ...warning].join('\n\n')
    const question = { title, message, confirmLabel: t('common.delete'), destructive: true }
    if (!(await confirm(question))) return
    onConfirmed?.()
    if (await attempt(vault.save(item.sectionId, [{ op: 'delete', item }]))) toast(t('items.deleted'))
  }
}
