import '@tendfold/mobile/src/device/polyfills'
import { createApp } from '@tendfold/mobile/src/createApp'
import { createDeviceServices } from '@tendfold/mobile/src/device'
import { registerRootComponent } from 'expo'

export function start(serverUrl: string): void {
  registerRootComponent(createApp(createDeviceServices(serverUrl)))
}
