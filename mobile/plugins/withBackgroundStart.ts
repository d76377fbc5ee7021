import type { ExpoConfig } from 'expo/config'
import { withAppDelegate } from 'expo/config-plugins'
import { replaceInTemplate } from './replaceInTemplate'

const FACTORY_IS_SET = /reactNativeFactory = factory/
const THEN_START = `reactNativeFactory = factory

    // A scene goes first if one comes, since only it knows the link that opened the app.
    DispatchQueue.main.asyncAfter(deadline: .now() + .seconds(2)) {
      if application.connectedScenes.isEmpty {
        factory.rootViewFactory.initializeReactHost(
          launchOptions: nil,
          bundleConfiguration: factory.bundleConfiguration,
          devMenuConfiguration: RCTDevMenuConfiguration.default())
      }
    }`

/** Expo starts JavaScript when a scene connects, and iOS may launch the app for a background task without one. */
export default function withBackgroundStart(config: ExpoConfig): ExpoConfig {
  return withAppDelegate(config, (delegate) => {
    delegate.modResults.contents = replaceInTemplate(delegate.modResults.contents, FACTORY_IS_SET, THEN_START)
    return delegate
  })
}
