import type { ReactElement } from 'react'
import { useStore } from 'zustand'
import { deviceCheckControls } from '../controls/deviceCheck'
import { deviceCheckState, type DeviceCheckSetting } from '../standIns/deviceCheck'
import { Group } from './Group'

const SETTINGS: Record<DeviceCheckSetting, string> = {
  pass: 'Passes',
  cancel: 'Is cancelled',
  wait: 'Waits for an answer',
  noPasscode: 'No passcode is set',
}

export function DeviceCheckGroup(): ReactElement {
  return (
    <Group title="Face ID and passcode">
      <label>
        The check
        <select
          value={useStore(deviceCheckState).setting}
          onChange={({ target }) => deviceCheckControls.setDeviceCheck(target.value as DeviceCheckSetting)}
        >
          {Object.entries(SETTINGS).map(([value, label]) => (
            <option key={value} value={value} label={label} />
          ))}
        </select>
      </label>
    </Group>
  )
}
