import { test as base, expect } from '@playwright/test'
import { launchPhone, type Phone, type PhoneOptions } from './phone'
import { startOpenServer, type OpenServer } from './server'

export { expect }
export { START, type Phone } from './phone'
export { sampleJpeg, samplePdf, type SampleFile } from './sampleFiles'

interface TestFixtures {
  phone: Phone
  openPhone(name: string, options?: PhoneOptions): Promise<Phone>
}

export const test = base.extend<TestFixtures, { appUrl: string; server: OpenServer }>({
  appUrl: [process.env.E2E_APP_URL!, { scope: 'worker' }],

  // One for each worker, so no other test writes to it while this one runs. It keeps what earlier tests sent.
  server: [
    async ({ appUrl }, provide) => {
      const server = await startOpenServer(appUrl)
      await provide(server)
      await server.stop()
    },
    { scope: 'worker' },
  ],

  openPhone: async ({ browser, appUrl, server }, provide) => {
    const errors: Error[] = []
    const site = { browser, appUrl, serverUrl: server.url, onPageError: (error: Error) => errors.push(error) }
    await provide((name, options) => launchPhone(site, name, options))
    await Promise.all(browser.contexts().map((context) => context.close()))
    expect(
      errors.map((error) => error.stack || error.message),
      'uncaught errors in the page'
    ).toEqual([])
  },

  phone: async ({ openPhone }, provide) => provide(await openPhone('main')),
})
