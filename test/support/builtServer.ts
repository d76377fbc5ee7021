import { type ChildProcess, spawn } from 'node:child_process'
import { randomBytes } from 'node:crypto'
import { once } from 'node:events'
import { mkdir, mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { dirname, join, relative } from 'node:path'
import type { Connect } from '@tendfold/api'
import { bundleServer } from '../../backend/scripts/bundle'
import { createDatabase } from './database'
import { createNetwork } from './network'

export const HEAP_CAP = '--max-old-space-size=128'

/** Loaded ahead of the server: it lets a test set the clock, and ends the server if the test's process dies. */
const TETHER = `data:text/javascript,${encodeURIComponent(`
  const realNow = Date.now
  process.on('message', ({ now }) => {
    Date.now = now ? () => now : realNow
    process.send('set')
  })
  process.on('disconnect', () => process.exit(1))
  process.channel.unref()`)}`

let bundle: { entry: string; files: [path: string, bytes: Buffer][] } | undefined

/** Bundles the server once in each process. Later calls write the same files again. */
async function copyBundleTo(folder: string) {
  if (!bundle) {
    const entry = relative(folder, await bundleServer(folder))
    const found = await readdir(folder, { recursive: true, withFileTypes: true })
    const paths = found.filter((file) => file.isFile()).map((file) => join(file.parentPath, file.name))
    bundle = {
      entry,
      files: await Promise.all(paths.map(async (path) => [relative(folder, path), await readFile(path)])),
    }
  } else {
    for (const [path, bytes] of bundle.files) {
      await mkdir(dirname(join(folder, path)), { recursive: true })
      await writeFile(join(folder, path), bytes)
    }
  }
  return join(folder, bundle.entry)
}

/** The release bundle, outside the checkout, with an empty database and blob folder for its processes to share. */
export async function installServer() {
  const folder = await mkdtemp(join(tmpdir(), 'tendfold-server-'))
  const [entry, database] = await Promise.all([copyBundleTo(folder), createDatabase()])
  const blobDir = join(folder, 'blobs')
  const settings = {
    ...Object.fromEntries(Object.entries(process.env).filter(([name]) => name.startsWith('PG'))),
    DATABASE_URL: database.url,
    BLOB_DIR: blobDir,
    JWT_SECRET: randomBytes(32).toString('hex'),
    PORT: '0',
  }
  const running = new Map<ChildProcess, string>()
  let [log, turn] = ['', 0]

  function nextUrl() {
    if (running.size === 0) throw new Error('No server is running')
    return [...running.values()][turn++ % running.size]!
  }

  /** Ends every process, and gives their exit codes. */
  function signal(name: NodeJS.Signals) {
    const closed = [...running.keys()].map(async (child) => (await once(child, 'close'))[0])
    for (const child of running.keys()) child.kill(name)
    return Promise.all(closed)
  }

  const connect: Connect = (loginToken, files) =>
    Object.defineProperty(createNetwork([...running.values()][0]!), 'url', { get: nextUrl }).connect(loginToken, files)

  return {
    /** Each process's address in turn. */
    get url() {
      return nextUrl()
    },
    entry,
    settings,
    databaseUrl: database.url,
    blobDir,
    log: () => log,
    /** Its clients send each request to the next process, and follow a restart. */
    connect,
    signal,
    /** Starts one more process. If that ends instead, rejects with its exit code and what it printed. */
    launch: (env: Record<string, string | undefined> = {}) =>
      new Promise<void>((resolve, reject) => {
        const child = spawn(process.execPath, [HEAP_CAP, '--import', TETHER, entry], {
          cwd: folder,
          env: { ...settings, ...env },
          stdio: ['ignore', 'pipe', 'pipe', 'ipc'],
        })
        let stderr = ''
        child.stderr!.on('data', (text) => (stderr += text))
        child.stdout!.on('data', (text) => {
          log += text
          const url = /listening at (http:[^"]+)/.exec(text)?.[1]
          if (!url) return
          running.set(child, url)
          resolve()
        })
        child.on('close', (exitCode) => {
          running.delete(child)
          reject(Object.assign(new Error(stderr), { exitCode }))
        })
      }),
    /** Stops the processes' clocks at `now`, or without it lets them run again. */
    setClock: (now?: number) =>
      Promise.all([...running.keys()].map((child) => child.send({ now }) && once(child, 'message'))),
    async stop() {
      await signal('SIGKILL')
      await Promise.all([database.drop(), rm(folder, { recursive: true, force: true })])
    },
  }
}
export type BuiltServer = Awaited<ReturnType<typeof installServer>>
