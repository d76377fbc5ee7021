import { isInSeries } from '@tendfold/core/calendar'
import { listenerOf, offsetsFor, saveOwnReminders, usualOffsets } from '@tendfold/core/reminders'
import type { DatedEntry } from '@tendfold/core/schedule'
import type { Vault } from '@tendfold/core/vault'
import type { ReactElement } from 'react'
import { useStore } from 'zustand'
import { t } from '../../i18n'
import { attempt } from '../overlays'
import { Button, Callout, Group, Row, Text } from '../ui'
import { OffsetList } from './OffsetList'
import { describeOffsets } from './offsetWords'

interface OwnRemindersProps {
  vault: Vault
  entry: DatedEntry
  onDone(): void
}

function explain(entry: DatedEntry): string {
  if (entry.sort === 'visit' && isInSeries(entry.occurrence)) return t('reminders.own.explainSeries')
  return t(entry.repeat ? 'reminders.own.explainRepeat' : 'reminders.own.explain')
}

/** The sheet in which one person sets or mutes their own reminders. Each change takes effect at once. */
export function OwnReminders({ vault, entry, onDone }: OwnRemindersProps): ReactElement {
  const { seriesId, sort, time } = entry
  const settings = useStore(vault.store, (state) => state.settings)
  const listener = listenerOf(vault.accountId, settings)
  const offsets = offsetsFor(entry, listener)
  const isOwn = seriesId in settings.ownReminders
  const keep = (own?: number[]): void => void attempt(saveOwnReminders(vault, seriesId, own))

  return (
    <>
      <Text>{explain(entry)}</Text>
      {isOwn && offsets.length === 0 && <Callout icon="bell-off" message={t('reminders.own.muted')} />}
      <OffsetList offsets={offsets} sort={sort} allDay={!time} onChange={keep} />
      <Group>
        {offsets.length > 0 && (
          <Row icon="bell-off" title={t('reminders.own.mute')} chevron={false} onPress={() => keep([])} />
        )}
        {isOwn && (
          <Row
            icon="users"
            title={t('reminders.own.useFamily')}
            subtitle={describeOffsets(usualOffsets(entry, listener), sort)}
            chevron={false}
            onPress={() => keep()}
          />
        )}
      </Group>
      <Button label={t('common.done')} onPress={onDone} />
    </>
  )
}
