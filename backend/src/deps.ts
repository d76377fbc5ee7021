import type { Config } from './config'
import type { Pool } from './db'
import type { BlobStore } from './services/storage/types'

export interface Deps {
  config: Config
  pool: Pool
  store: BlobStore
  /** Standard output if left out. */
  logStream?: { write(line: string): void }
}
