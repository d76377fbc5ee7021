import type { ExpoConfig } from 'expo/config'
import { withAppDelegate, withInfoPlist } from 'expo/config-plugins'
import { replaceInTemplate } from './replaceInTemplate'

const SCENE_MANIFEST = {
  UIApplicationSupportsMultipleScenes: false,
  UISceneConfigurations: {
    UIWindowSceneSessionRoleApplication: [
      { UISceneConfigurationName: 'Default Configuration', UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
    ],
  },
}

const DECLARATION = /class AppDelegate: ExpoAppDelegate \{/
const SCENE_DECLARATION = 'class AppDelegate: ExpoAppDelegate, ExpoReactNativeFactoryProvider {'

const START_IN_WINDOW = /window = UIWindow\(.*\)\s+factory\.startReactNative\([^)]*\)/
const START_WITHOUT_SCENE = `// The scene starts React Native, with the link that opened the app. A background task may get no scene.
    DispatchQueue.main.asyncAfter(deadline: .now() + .seconds(2)) {
      if application.connectedScenes.isEmpty {
        factory.rootViewFactory.initializeReactHost(
          launchOptions: nil,
          bundleConfiguration: factory.bundleConfiguration,
          devMenuConfiguration: RCTDevMenuConfiguration.default())
      }
    }`

/** An app that is built with Xcode 27 is stopped at launch unless it has a scene, which SDK 57's template lacks. */
export default function withScene(config: ExpoConfig): ExpoConfig {
  const declared = withInfoPlist(config, (plist) => {
    plist.modResults.UIApplicationSceneManifest = SCENE_MANIFEST
    return plist
  })
  return withAppDelegate(declared, (delegate) => {
    const providing = replaceInTemplate(delegate.modResults.contents, DECLARATION, SCENE_DECLARATION)
    delegate.modResults.contents = replaceInTemplate(providing, START_IN_WINDOW, START_WITHOUT_SCENE)
    return delegate
  })
}
