const APP_CONFIG = { name: 'Tendfold', scheme: 'tendfold', android: { package: 'com.tendfold.app' } }

/** The Expo modules that an app needs merely to start and draw. */
export function createExpoShell() {
  const splash = { isShown: true }
  const fonts: string[] = []
  const expoModules = {
    ExponentConstants: { executionEnvironment: 'bare', manifest: JSON.stringify(APP_CONFIG) },
    ExpoAsset: { downloadAsync: async (_url, hash, type) => `file:///bundle/${hash}.${type}` },
    ExpoFetchModule: { NativeRequest: class {}, NativeResponse: class {} },
    ExpoFontLoader: { getLoadedFonts: () => fonts, loadAsync: async (name) => void fonts.push(name) },
    ExpoImage: { Image: class extends globalThis.expo.SharedRef {}, clearMemoryCache: async () => true },
    ExpoKeepAwake: { activate: async () => {}, deactivate: async () => {} },
    ExpoSplashScreen: { preventAutoHideAsync: async () => true, hide: () => void (splash.isShown = false) },
  }
  return { splash, expoModules }
}
