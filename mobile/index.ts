import './src/device/polyfills'
import { registerRootComponent } from 'expo'
import { createApp } from './src/createApp'
import { createDeviceServices } from './src/device'
import { releaseServerUrl } from './src/device/serverUrl'

registerRootComponent(createApp(createDeviceServices(releaseServerUrl(process.env.EXPO_PUBLIC_SERVER_URL))))
