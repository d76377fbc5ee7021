import cors from '@fastify/cors'
import type { Paper, Printer } from '@tendfold/core/pdf'
import Fastify from 'fastify'
import { chromium } from 'playwright-core'
import { chromiumOptions } from './chromium'

const MAX_HTML_BYTES = 64 * 1024 * 1024

const inches = (points: number): string => `${points / 72}in`

/** Prints with the installed Chromium, in a page that has no scripts and no network. */
export const chromiumPrinter: Printer = {
  async toPdf(html, { width, height }) {
    const browser = await chromium.launch(chromiumOptions())
    try {
      const page = await browser.newPage({ javaScriptEnabled: false, offline: true })
      await page.route('**', (route) => route.abort())
      await page.setContent(html)
      return new Uint8Array(await page.pdf({ width: inches(width), height: inches(height) }))
    } finally {
      await browser.close()
    }
  },
}

/** A page cannot print itself to a file, so the simulated phone asks this service, on a free loopback port. */
export async function startPrintService(appOrigins: string[]): Promise<{ url: string; stop(): Promise<void> }> {
  const service = Fastify({ bodyLimit: MAX_HTML_BYTES, forceCloseConnections: true })
  service.addHook('onRequest', async ({ headers }, reply) =>
    appOrigins.includes(headers.origin ?? '') ? undefined : reply.code(403).send({ message: 'Only the app may print.' })
  )
  await service.register(cors, { origin: appOrigins })
  service.post<{ Body: { html: string; paper: Paper } }>('/', async ({ body }, reply) => {
    const pdf = await chromiumPrinter.toPdf(body.html, body.paper)
    return reply.type('application/pdf').send(pdf)
  })
  return { url: await service.listen({ host: '127.0.0.1', port: 0 }), stop: () => service.close() }
}
