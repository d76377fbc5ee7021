import { once } from 'node:events'
import { createServer } from 'node:net'
import { setTimeout as sleep } from 'node:timers/promises'
import { LOOPBACK, SetupProblem } from './settings'

export async function requireFreePort(port: number, setting: string): Promise<void> {
  const probe = createServer().listen(port, LOOPBACK)
  await once(probe, 'listening').catch(({ code }: NodeJS.ErrnoException) => {
    const problem = code === 'EADDRINUSE' ? 'is taken' : `cannot be used (${code})`
    throw new SetupProblem(`Port ${port} ${problem}. Set ${setting} to another.`)
  })
  await once(probe.close(), 'close')
}

/** Does not keep the process alive, so the runner still ends if what it waits for has stopped. */
export async function untilAnswering(url: string): Promise<void> {
  while (!(await fetch(url).catch(() => undefined))?.ok) await sleep(250, undefined, { ref: false })
}

/**
 * Builds the bundle before the page is opened, which would otherwise stay blank while Metro builds. Metro prints any
 * build error itself.
 */
export async function buildAhead(pageUrl: string): Promise<void> {
  const read = (url: URL): Promise<string> =>
    fetch(url)
      .then((response) => response.text())
      .catch(() => '')
  const script = /<script src="([^"]+)"/.exec(await read(new URL(pageUrl)))?.[1]
  if (script) await read(new URL(script, pageUrl))
}
