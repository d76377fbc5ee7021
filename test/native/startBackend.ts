import { startServer } from '../support/server'

const NO_LIMIT = String(1_000_000_000)

/** One real server for the whole run. Each test's phone makes an account of its own on it. */
export default async function startBackend() {
  globalThis.backend = await startServer({ MAX_NEW_ACCOUNTS_PER_DAY: NO_LIMIT, MAX_REQUESTS_PER_MINUTE: NO_LIMIT })
  process.env.NATIVE_BACKEND_URL = globalThis.backend.url
}
