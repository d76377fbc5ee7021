import concurrently, { type ConcurrentlyCommandInput } from 'concurrently'
import path from 'node:path'
import { startPrintService } from '../printing/service'
import { ensureDatabase } from './database'
import { buildAhead, requireFreePort, untilAnswering } from './network'
import { DEV_JWT_SECRET, LOOPBACK, readSettings, ROOT, SetupProblem, type Settings } from './settings'

const addressOf = (port: number): string => `http://${LOOPBACK}:${port}`
const appAddress = ({ appPort }: Settings): string => `http://localhost:${appPort}`
const appOrigins = (settings: Settings): string[] => [appAddress(settings), addressOf(settings.appPort)]

function serverCommand(settings: Settings): ConcurrentlyCommandInput {
  return {
    name: 'server',
    command: 'node --import tsx src/server.ts',
    cwd: path.join(ROOT, 'backend'),
    env: {
      DATABASE_URL: settings.databaseUrl.href,
      JWT_SECRET: DEV_JWT_SECRET,
      BLOB_DIR: path.join(ROOT, '.data/blobs'),
      HOST: LOOPBACK,
      PORT: settings.serverPort,
      CORS_ORIGINS: appOrigins(settings).join(','),
      LOG_LEVEL: process.env.LOG_LEVEL || 'warn',
    },
  }
}

function appCommand({ appPort, serverPort }: Settings, printerUrl: string): ConcurrentlyCommandInput {
  return {
    name: 'app',
    command: `expo start --localhost --port ${appPort}`,
    cwd: path.join(ROOT, 'dev'),
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      EXPO_PUBLIC_SERVER_URL: addressOf(serverPort),
      EXPO_PUBLIC_PRINTER_URL: printerUrl,
    },
  }
}

async function announce(settings: Settings): Promise<void> {
  await untilAnswering(`${addressOf(settings.serverPort)}/health`)
  await untilAnswering(appAddress(settings))
  console.log('Building the app. The first time takes about a minute.')
  await buildAhead(appAddress(settings))
  console.log(`\nTendfold is running at ${appAddress(settings)} (Ctrl-C stops it)\n`)
}

async function main(): Promise<void> {
  const settings = readSettings()
  await requireFreePort(settings.appPort, 'APP_PORT')
  await requireFreePort(settings.serverPort, 'SERVER_PORT')
  await ensureDatabase(settings.databaseUrl)

  const printService = await startPrintService(appOrigins(settings))
  const { result } = concurrently([serverCommand(settings), appCommand(settings, printService.url)], {
    killOthersOn: ['success', 'failure'],
    prefixColors: ['cyan', 'green'],
  })
  void announce(settings)
  // Whichever process failed has already printed why.
  await result.catch(() => (process.exitCode = 1))
  await printService.stop()
}

main().catch((error: unknown) => {
  console.error(error instanceof SetupProblem ? error.message : error)
  process.exitCode = 1
})
