import { answerPrompt, deviceCheckState, type DeviceCheckSetting } from '../standIns/deviceCheck'
import { whileAway } from './app'

export const deviceCheckControls = {
  setDeviceCheck: (setting: DeviceCheckSetting): void => whileAway(() => deviceCheckState.setState({ setting })),
  answerDeviceCheck: answerPrompt,
}
