import type { Progress } from '@tendfold/core/items'
import { progressEdit, takeEdit, type ItemEntry } from '@tendfold/core/schedule'
import { askNameIfShared, useOwnName } from '../../../hooks/useOwnName'
import { useSaveEdits } from '../../../hooks/useSaveEdits'
import { useServices } from '../../../hooks/useServices'
import { useVault } from '../../../hooks/useVault'
import { t } from '../../../i18n'
import { formatDay } from '../../../i18n/format'
import { askText } from '../../overlays'
import { forSort } from './entryWords'

export interface EntryActions {
  /** Ticks or skips a date, or with `open` takes either back. */
  setStatus(entry: ItemEntry, status: Progress['status']): Promise<void>
  take(entry: ItemEntry): Promise<void>
  /** Asks who will do this date. */
  handOver(entry: ItemEntry): Promise<void>
  giveBack(entry: ItemEntry): Promise<void>
}

const dayOf = ({ day }: ItemEntry): string => formatDay(day, 'monthDay')

/** What can be done to one date of a section's tasks or bills. Each saves at once, and offers Undo. */
export function useEntryActions(sectionId: string): EntryActions {
  const vault = useVault()
  const { accountId, store } = vault
  const { clock } = useServices()
  const ownName = useOwnName()
  const save = useSaveEdits(sectionId)
  return {
    async setStatus(entry, status) {
      // The others would otherwise read "Done by someone else".
      if (status !== 'open' && !(await askNameIfShared(vault, sectionId))) return
      const edit = progressEdit(entry, status, clock.now(), { accountId, name: store.getState().settings.ownName })
      await save([edit], t(`turns.outcome.${status}`, forSort(entry)))
    },
    async take(entry) {
      const name = await ownName()
      if (name) await save([takeEdit(entry, { name, accountId })], t('turns.outcome.taken', { day: dayOf(entry) }))
    },
    async handOver(entry) {
      const day = dayOf(entry)
      const name = await askText({
        title: t('turns.who.title', { day }),
        label: t('turns.who.label'),
        confirmLabel: t('common.save'),
        input: { autoCapitalize: 'words', autoCorrect: false },
        validate: (typed) => (typed === '' ? t('turns.who.required') : undefined),
      })
      if (name) await save([takeEdit(entry, { name })], t('turns.outcome.handedOver', { name, day }))
    },
    async giveBack(entry) {
      await save([takeEdit(entry, undefined)], t('turns.outcome.givenBack', { day: dayOf(entry) }))
    },
  }
}
