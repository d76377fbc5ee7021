import type { ReactElement } from 'react'
import { useStore } from 'zustand'
import { clockControls } from '../controls/clock'
import { reminderControls } from '../controls/reminders'
import { formatMoment } from '../frame/phoneTime'
import { reminderState } from '../standIns/notifier'
import { Group } from './Group'
import { Listing } from './Listing'

export function RemindersGroup(): ReactElement {
  const { pending, delivered } = useStore(reminderState)

  return (
    <Group title="Reminders">
      <Listing
        title="Scheduled"
        items={pending}
        toRow={({ title, at }) => ({
          text: title,
          detail: formatMoment(at),
          action: { label: 'Skip to', run: () => clockControls.setClock(at) },
        })}
      />
      <Listing
        title="Delivered"
        items={[...delivered].reverse()}
        toRow={({ id, title, at }) => ({
          text: title,
          detail: formatMoment(at),
          action: { label: 'Tap', run: () => reminderControls.tapReminder(id) },
        })}
      />
    </Group>
  )
}
