import { Platform } from 'react-native'
import { DEFAULT_SERVER_PORT } from './src/ports'

// `require` runs only the half that is chosen, where an import would start native modules in the browser. It is also
// immediate, which a phone needs: its root component and background task must exist once the bundle has loaded.
const entry: { start(serverUrl: string): unknown } =
  Platform.OS === 'web' ? require('./src/browserEntry') : require('./src/phoneEntry')

entry.start(process.env.EXPO_PUBLIC_SERVER_URL ?? `http://127.0.0.1:${DEFAULT_SERVER_PORT}`)
