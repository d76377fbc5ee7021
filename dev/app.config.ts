import 'tsx/cjs'
import type { ExpoConfig } from 'expo/config'
import { appConfig } from '../mobile/app.config'
import { withoutPush } from '../mobile/plugins/withoutPush'

/** Expo reads an asset's path from the project that it builds, which here is `dev/`. */
function fromMobileFolder(_key: string, value: unknown): unknown {
  return typeof value === 'string' ? value.replace(/^\.\//, '../mobile/') : value
}

/** The app's configuration plus the web platform. It has its own app id, so it never touches a real install. */
export default function devConfig(): ExpoConfig {
  const config = JSON.parse(JSON.stringify(appConfig), fromMobileFolder) as ExpoConfig
  return withoutPush({
    ...config,
    name: 'Tendfold Dev',
    platforms: ['ios', 'android', 'web'],
    ios: { ...config.ios, bundleIdentifier: `${config.ios?.bundleIdentifier}.dev` },
    android: { ...config.android, package: `${config.android?.package}.dev` },
    web: { bundler: 'metro', output: 'single', favicon: config.icon },
  })
}
