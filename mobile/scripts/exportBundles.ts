// Exports the iOS and Android bundles to dist/. Further arguments go to `expo export`.
import { spawnSync } from 'node:child_process'

// On Linux, the Hermes compiler is published for x64 only.
const canCompileBytecode = process.platform !== 'linux' || process.arch === 'x64'

const { status } = spawnSync(
  process.execPath,
  [
    require.resolve('expo/bin/cli'),
    ...['export', '--platform', 'ios', '--platform', 'android', '--source-maps'],
    ...(canCompileBytecode ? [] : ['--no-bytecode']),
    ...process.argv.slice(2),
  ],
  { stdio: 'inherit', env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', TENDFOLD_BUNDLES_ONLY: '1' } }
)
process.exitCode = status ?? 1
