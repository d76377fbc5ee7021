import { milliseconds, type Duration } from 'date-fns'
import { useSyncExternalStore, type ReactElement } from 'react'
import { clockControls } from '../controls/clock'
import { formatMoment, usePhoneMinute } from '../frame/phoneTime'
import { clock, onClockChange } from '../standIns/clock'
import { Group } from './Group'

const STEPS: Record<string, Duration> = {
  '+5 min': { minutes: 5 },
  '+1 hour': { hours: 1 },
  '+1 day': { days: 1 },
}

export function ClockGroup(): ReactElement {
  const minute = usePhoneMinute()
  const zone = useSyncExternalStore(onClockChange, clock.timeZone)

  return (
    <Group title="Clock">
      <p>
        {formatMoment(minute)} · {zone}
      </p>
      <div className="panel-row">
        {Object.entries(STEPS).map(([label, step]) => (
          <button key={label} onClick={() => clockControls.advanceClock(milliseconds(step))}>
            {label}
          </button>
        ))}
        <button onClick={() => clockControls.setClock(Date.now())}>Real time</button>
      </div>
      <form className="panel-row" action={(form) => clockControls.setClock(String(form.get('time')))}>
        <input type="datetime-local" name="time" aria-label="New time" max="9999-12-31T23:59" required />
        <button>Set clock</button>
      </form>
    </Group>
  )
}
