import { isInSeries, type Occurrence } from '@tendfold/core/calendar'
import { offsetsFor } from '@tendfold/core/reminders'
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
  occurrence: Occurrence
  onDone(): void
}

/** The sheet in which one person sets or mutes their own reminders. Each change takes effect at once. */
export function OwnReminders({ vault, occurrence, onDone }: OwnRemindersProps): ReactElement {
  const { id } = occurrence.appointment
  const settings = useStore(vault.store, (state) => state.settings)
  const offsets = offsetsFor(occurrence, settings)
  const isOwn = id in settings.ownReminders

  /** Stores this person's own reminder times. Called with none, it goes back to the family's. */
  function keep(own?: number[]): void {
    const saving = vault.updateSettings(({ ownReminders: { [id]: earlier, ...others } }) => ({
      ownReminders: own ? { ...others, [id]: own } : others,
    }))
    void attempt(saving)
  }

  return (
    <>
      <Text>{t(isInSeries(occurrence) ? 'reminders.own.explainSeries' : 'reminders.own.explain')}</Text>
      {isOwn && offsets.length === 0 && <Callout icon="bell-off" message={t('reminders.own.muted')} />}
      <OffsetList offsets={offsets} allDay={occurrence.allDay} onChange={keep} />
      <Group>
        {offsets.length > 0 && (
          <Row icon="bell-off" title={t('reminders.own.mute')} chevron={false} onPress={() => keep([])} />
        )}
        {isOwn && (
          <Row
            icon="users"
            title={t('reminders.own.useFamily')}
            subtitle={describeOffsets(occurrence.details.reminderMinutes)}
            chevron={false}
            onPress={keep}
          />
        )}
      </Group>
      <Button label={t('common.done')} onPress={onDone} />
    </>
  )
}
