import type { ReactElement } from 'react'
import { useStore } from 'zustand'
import { deviceCheckControls } from '../controls/deviceCheck'
import { deviceCheckState, type DeviceCheckSetting } from '../standIns/deviceCheck'
import { Choice } from './Choice'
import { Group } from './Group'

const SETTINGS: Record<DeviceCheckSetting, string> = {
  pass: 'Passes',
  cancel: 'Is cancelled',
  wait: 'Waits for an answer',
  noPasscode: 'No passcode is set',
}

export function DeviceCheckGroup(): ReactElement {
  const { setting } = useStore(deviceCheckState)
  return (
    <Group title="Face ID and passcode">
      <Choice label="The check" options={SETTINGS} value={setting} onChange={deviceCheckControls.setDeviceCheck} />
    </Group>
  )
}
