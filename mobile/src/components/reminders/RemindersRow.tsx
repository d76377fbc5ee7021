import type { Occurrence } from '@tendfold/core/calendar'
import type { KindItem } from '@tendfold/core/items'
import { isMeantFor, listenerOf, offsetsFor } from '@tendfold/core/reminders'
import { entriesAhead, isOutstanding, visitEntry, type DatedEntry } from '@tendfold/core/schedule'
import type { ReactElement } from 'react'
import { useNow } from '../../hooks/useNow'
import { useSection, useVault, useVaultState, type OpenSection } from '../../hooks/useVault'
import { t } from '../../i18n'
import { showSheet } from '../overlays'
import { Row } from '../ui'
import { describeOffsets } from './offsetWords'
import { OwnReminders } from './OwnReminders'
import { useAllowReminders } from './useAllowReminders'

/** When an entry rings on this phone. Anyone may change that for themselves, viewers too. */
function EntryRemindersRow({ entry }: { entry: DatedEntry }): ReactElement {
  const vault = useVault()
  const allowReminders = useAllowReminders()
  const settings = useVaultState((state) => state.settings)
  const listener = listenerOf(vault.accountId, settings)
  const offsets = offsetsFor(entry, listener)
  const isOwn = entry.seriesId in settings.ownReminders

  async function open(): Promise<void> {
    await showSheet(t('reminders.onThisPhone'), (close) => <OwnReminders vault={vault} entry={entry} onDone={close} />)
    if (offsetsFor(entry, listenerOf(vault.accountId, vault.store.getState().settings)).length > 0) allowReminders()
  }

  if (offsets.length > 0) {
    const whose = t(isOwn ? 'reminders.own.times' : 'reminders.onThisPhone')
    return <Row icon="bell" title={describeOffsets(offsets, entry.sort)} subtitle={whose} onPress={open} />
  }
  if (isOwn) {
    const family = t('reminders.own.othersRing', { offsets: describeOffsets(entry.reminderMinutes, entry.sort) })
    return <Row icon="bell-off" tone="neutral" title={t('reminders.own.muted')} subtitle={family} onPress={open} />
  }
  if (entry.reminderMinutes.length === 0 || isMeantFor(entry, listener)) {
    return <Row icon="bell-off" title={t('reminders.none')} onPress={open} />
  }
  const why = t(`reminders.silent.${entry.ringsFor}`)
  return <Row icon="bell-off" tone="neutral" title={t('reminders.silent.title')} subtitle={why} onPress={open} />
}

export function RemindersRow({ occurrence }: { occurrence: Occurrence }): ReactElement | null {
  const open = useSection(occurrence.appointment.sectionId)
  return open ? <EntryRemindersRow entry={visitEntry(open, occurrence)} /> : null
}

/** Not in the component, where React Compiler would keep the generator, and the next render would find it used up. */
function nextEntryOf(item: KindItem, open: OpenSection, now: number): DatedEntry | undefined {
  const [next] = entriesAhead(open, now, (entry) => entry.seriesId === item.id && isOutstanding(entry))
  return next
}

/** The row for an item's next date. Draws nothing if it has none. */
export function ItemRemindersRow({ item }: { item: KindItem }): ReactElement | null {
  const open = useSection(item.sectionId)
  const now = useNow()
  const next = open && nextEntryOf(item, open, now)
  return next ? <EntryRemindersRow entry={next} /> : null
}
