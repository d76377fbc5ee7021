import { readConfig } from './config'
import { start } from './start'

// A log line that cannot be written is dropped. The logger's own stream would hang the server on a full disk.
process.stdout.on('error', () => {})

try {
  const server = await start(readConfig(process.env), process.stdout)
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => void server.stop())
} catch (error) {
  console.error(`The Tendfold server could not start. ${(error as Error).message}`)
  process.exitCode = 1
}
