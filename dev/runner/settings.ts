import path from 'node:path'
import { DEFAULT_APP_PORT, DEFAULT_SERVER_PORT } from '../src/ports'

export const LOOPBACK = '127.0.0.1'
export const ROOT = path.resolve(__dirname, '../..')

/** Anyone can read this secret, so it is only for a server that listens on loopback. */
export const DEV_JWT_SECRET = 'tendfold-development-only-signing-secret'

/** Something for the developer to put right. Its message is all that is printed. */
export class SetupProblem extends Error {}

export interface Settings {
  appPort: number
  serverPort: number
  databaseUrl: URL
}

function readPort(name: string, fallback: number): number {
  const port = Number(process.env[name] || fallback)
  if (!Number.isInteger(port) || port < 1 || port > 65535) {
    throw new SetupProblem(`${name} must be a number from 1 to 65535.`)
  }
  return port
}

function readDatabaseUrl(): URL {
  const url = URL.parse(process.env.DATABASE_URL || `postgres://${LOOPBACK}:5432`)
  if (!url || !/^postgres(ql)?:$/.test(url.protocol)) {
    throw new SetupProblem('DATABASE_URL must look like postgres://USER:PASSWORD@HOST:5432/NAME.')
  }
  if (url.pathname.length <= 1) url.pathname = '/tendfold_dev'
  return url
}

export function readSettings(): Settings {
  const appPort = readPort('APP_PORT', DEFAULT_APP_PORT)
  const serverPort = readPort('SERVER_PORT', DEFAULT_SERVER_PORT)
  if (appPort === serverPort) throw new SetupProblem(`APP_PORT and SERVER_PORT cannot both be ${appPort}.`)
  return { appPort, serverPort, databaseUrl: readDatabaseUrl() }
}
