import { readConfig } from './config'
import { start } from './start'

try {
  const server = await start(readConfig(process.env))
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => void server.stop())
} catch (error) {
  console.error(`The Tendfold server could not start. ${(error as Error).message}`)
  process.exitCode = 1
}
