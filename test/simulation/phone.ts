import { createApi } from '@tendfold/api'
import type { BlobFiles, Cipher } from '@tendfold/core/device'
import { openVault, type Vault, type VaultServices } from '@tendfold/core/vault'
import axios, { type AxiosAdapter } from 'axios'
import type { Database } from 'sql.js'
import { withServerClock } from '../../dev/src/standIns/serverClock'
import { createSqlJsDatabase } from '../../dev/src/standIns/sqlJsDatabase'
import { createMemoryFiles } from '../fakes/memoryFiles'
import { importNodeKey } from '../support/nodeCipher'
import type { Dice } from './dice'
import type { Request, Wire } from './wire'

/** Real AES-GCM, but on this thread, so that work ends in the same order each time. */
function seededCipher(dice: Dice): Cipher {
  return { randomBytes: dice.bytes, importKey: importNodeKey }
}

/** A real vault whose process can be killed at any request or transaction. */
export class Phone {
  vault!: Vault
  now = 0
  /** The app dies instead of making the last of these. */
  transactionsLeft = Infinity
  readonly files = createMemoryFiles()
  private process = { alive: false }

  constructor(
    readonly name: string,
    readonly sqlite: Database,
    private readonly secureStore: Map<string, string>,
    private readonly dice: Dice,
    private readonly wire: Wire
  ) {}

  get alive() {
    return this.process.alive
  }

  get state() {
    return this.vault.store.getState()
  }

  /** Kills the app if it is running, with no chance to finish anything. */
  async launch() {
    this.process.alive = false
    this.process = { alive: true }
    this.transactionsLeft = Infinity
    const opening = await openVault(this.servicesFor(this.process))
    if (opening.status !== 'ready') throw new Error(`${this.name} did not open`)
    this.vault = opening.vault
  }

  private servicesFor(process: { alive: boolean }): VaultServices {
    const whileAlive = <Result>(work: () => Promise<Result>) => (process.alive ? work() : new Promise<Result>(() => {}))
    // A plain error is not retried after a wait. The wire repeats requests instead.
    const send = async (request: Omit<Request, 'from'>) => {
      const reply = await whileAlive(() => this.wire.send({ ...request, from: this.name }))
      return whileAlive(async () => reply ?? Promise.reject(new Error('No answer')))
    }
    const adapter: AxiosAdapter = async (config) => {
      const { status, body } = await send({
        method: config.method!.toUpperCase() as Request['method'],
        url: axios.getUri(config),
        headers: config.headers.toJSON(true) as Request['headers'],
        payload: config.data,
      })
      return { config, status, statusText: '', headers: {}, data: String(body) }
    }
    const files: BlobFiles = {
      ...this.files,
      write: (id, bytes) => whileAlive(() => this.files.write(id, bytes)),
      remove: (id) => whileAlive(() => this.files.remove(id)),
      async upload(id, { url, headers }) {
        const { status, body } = await send({ method: 'PUT', url, headers, payload: Buffer.from(await files.read(id)) })
        return { status, body: String(body) }
      },
      async download(id, { url, headers }) {
        const { status, body } = await send({ method: 'GET', url, headers })
        if (status !== 200) throw new Error(`The download got status ${status}`)
        await files.write(id, body)
        return body.length
      },
    }
    const database = createSqlJsDatabase(this.sqlite)
    return {
      files,
      cipher: seededCipher(this.dice),
      clock: { now: () => this.now, timeZone: () => 'America/New_York' },
      connect: withServerClock(
        (loginToken, transport) => createApi({ baseUrl: 'http://localhost', loginToken, transport, adapter }),
        () => this.wire.serverTime
      ),
      database: {
        query: (sql, params) => whileAlive(() => database.query(sql, params)),
        transact: (statements) => {
          if (process.alive && --this.transactionsLeft === 0) process.alive = false
          return whileAlive(() => database.transact(statements))
        },
      },
      keyStore: {
        get: async (name) => this.secureStore.get(name) ?? null,
        set: async (name, value) => void this.secureStore.set(name, value),
        remove: async (name) => void this.secureStore.delete(name),
      },
    }
  }
}
