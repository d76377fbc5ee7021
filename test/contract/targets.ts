import type { Connect } from '@tendfold/api'
import { afterAll, beforeAll, describe } from 'vitest'
import { createFakeRoutes } from '../fakes/routes'
import { startServer, type TestServer } from '../support/server'
import { connectTo } from './family'

/** Declares the same tests for the in-memory routes and for the real server. */
export function describeBoth(tests: (connect: Connect) => void) {
  describe('in-memory routes', () => tests(createFakeRoutes()))
  describe('real server', () => {
    let server: TestServer
    beforeAll(async () => {
      server = await startServer()
    })
    afterAll(() => server.stop())
    tests((loginToken, transport) => connectTo(server.url)(loginToken, transport))
  })
}
