import type { Connect } from '@tendfold/api'
import { afterAll, afterEach, beforeAll, describe, expect, vi } from 'vitest'
import { createFakeRoutes } from '../fakes/routes'
import { type BuiltServer, installServer } from '../support/builtServer'

/** Declares the same tests for the in-memory routes and for the real server. `setClock` lasts for one test. */
export function describeBoth(tests: (connect: Connect, setClock: (now: number) => Promise<unknown>) => void) {
  describe('in-memory routes', () => {
    afterEach(() => void vi.useRealTimers())
    tests(createFakeRoutes(), async (now) => vi.setSystemTime(now))
  })

  describe('two server processes, started together on an empty database and asked in turn', () => {
    let server: BuiltServer
    beforeAll(async () => {
      server = await installServer()
      await Promise.all([server.launch(), server.launch()])
    })
    afterEach(() => server.setClock())
    afterAll(async () => {
      const exitCodes = await server.signal('SIGTERM')
      await server.stop()
      // The client's retry goes to the other process, and would hide one that fails.
      expect(server.log()).not.toContain('request failed')
      expect(exitCodes).toEqual([0, 0])
      expect(new Set(server.log().match(/"pid":\d+(?=.*request completed)/g)).size).toBe(2)
    })
    tests(
      (loginToken, transport) => server.connect(loginToken, transport),
      (now) => server.setClock(now)
    )
  })
}
