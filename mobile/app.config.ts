import 'tsx/cjs'
import type { ExpoConfig } from 'expo/config'
import { version } from './package.json'
import { withoutPush } from './plugins/withoutPush'
import { releaseServerUrl } from './src/device/serverUrl'

const APP_ID = 'com.tendfold.app'
const PRIMARY = '#14695F'

const cameraPermission = 'Take photos of medicine labels and scan important papers. They are encrypted on this device.'
const photosPermission = 'Choose photos to keep with your relative’s details. Tendfold sees only the ones you pick.'
const calendarPermission =
  'Tendfold can copy appointments to a calendar you choose. It reads that calendar only to keep those copies up to date.'
const contactsPermission =
  'Add someone from your contacts to the Directory. Tendfold reads only the contacts that you choose.'
const faceIDPermission = 'Unlock Tendfold with Face ID, so that only you can see your family’s details.'

/** From ShortcutBadger, which expo-notifications brings in. Tendfold puts no number on its icon. */
const BADGE_PERMISSIONS = [
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'com.vivo.notification.permission.BADGE_ICON',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
]

/** What other apps may open in Tendfold, as each system names it. */
const OPENED_TYPES = {
  ios: ['com.adobe.pdf', 'com.apple.ical.ics', 'public.jpeg', 'public.png', 'public.heic', 'org.webmproject.webp'],
  android: [
    'application/pdf',
    'text/calendar',
    'application/ics',
    'image/jpeg',
    'image/png',
    'image/heic',
    'image/webp',
  ],
}

export const appConfig: ExpoConfig = {
  name: 'Tendfold',
  slug: 'tendfold',
  scheme: 'tendfold',
  version,
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  primaryColor: PRIMARY,
  icon: './assets/icon.png',
  experiments: { reactCompiler: true },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    requireFullScreen: false,
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      CFBundleDocumentTypes: [
        {
          CFBundleTypeName: 'PDFs, photos and calendar files',
          CFBundleTypeRole: 'Viewer',
          LSHandlerRank: 'Alternate',
          LSItemContentTypes: OPENED_TYPES.ios,
        },
      ],
      // iOS then hands over a copy, so deleting it never touches the user's own file.
      LSSupportsOpeningDocumentsInPlace: false,
    },
  },
  android: {
    package: APP_ID,
    // A backup would hold the data without its key, which never leaves the phone's keystore.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: PRIMARY,
    },
    intentFilters: [
      {
        action: 'VIEW',
        category: ['DEFAULT'],
        data: OPENED_TYPES.android.map((mimeType) => ({ scheme: 'content', mimeType })),
      },
    ],
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    // Added by libraries for features that we do not use. WRITE_EXTERNAL_STORAGE stays for the camera before Android 10.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_CONTACTS',
      'com.google.android.c2dm.permission.RECEIVE',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
      ...BADGE_PERMISSIONS,
    ],
  },
  plugins: [
    ['expo-notifications', { icon: './assets/notification-icon.png', color: PRIMARY }],
    ['expo-calendar', { calendarPermission, remindersPermission: false }],
    ['expo-contacts', { contactsPermission }],
    ['expo-image-picker', { cameraPermission, photosPermission, microphonePermission: false }],
    ['expo-local-authentication', { faceIDPermission }],
    ['expo-secure-store', { faceIDPermission }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 180,
        backgroundColor: '#EFF6F4',
        dark: { image: './assets/splash-dark.png', backgroundColor: '#0D1716' },
      },
    ],
    'expo-background-task',
    'react-native-quick-crypto',
    // The app is in English, which Android would still mirror on a right-to-left phone.
    ['expo-localization', { supportsRTL: false }],
    // An app that is built with Xcode 27 is stopped at launch unless it has a scene.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    './plugins/withBackgroundStart.ts',
    './plugins/withLatestIntent.ts',
  ],
}

export default function releaseConfig(): ExpoConfig {
  const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL
  // Prebuild, Xcode and Gradle all read this file, so none of them can make an app that has no server.
  // Only `npm run build`, which makes nothing installable, may go without one.
  if (serverUrl || !process.env.TENDFOLD_BUNDLES_ONLY) releaseServerUrl(serverUrl)
  return withoutPush(appConfig)
}
