import type { Printer } from '@tendfold/core/pdf'
import { ExplainedError } from '@tendfold/mobile/src/i18n/describeError'
import { pageSetup } from './pageSetup'

const serviceUrl = pageSetup.printerUrl ?? process.env.EXPO_PUBLIC_PRINTER_URL

/** A phone prints with no signal, so this does not go through the simulated network. */
export const printer: Printer = {
  async toPdf(html, paper) {
    const request = {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ html, paper }),
    }
    const response = serviceUrl && (await fetch(serviceUrl, request).catch(() => undefined))
    if (!response) throw new ExplainedError('The print service is not answering. Start npm run dev, then reload.')
    if (!response.ok) throw new ExplainedError(((await response.json()) as { message: string }).message)
    return new Uint8Array(await response.arrayBuffer())
  },
}
