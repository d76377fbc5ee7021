import type { Outside, PlainFile, ShareOutcome } from '@tendfold/mobile/src/device/services'
import { phoneState } from './phoneStorage'
import { printer } from './printer'

export interface Opened {
  kind: 'file' | 'printer' | 'url' | 'maps' | 'settings'
  /** The file's name, the address or the place. Empty for settings. */
  target: string
}

const OPENED_KEPT = 50
const FILE_ADDRESS_LIFE_MS = 60_000

/** Types that cannot run a script in the app's origin, as HTML and SVG would. */
const SHOWN_IN_A_TAB = ['application/pdf', 'image/jpeg', 'image/png', 'image/gif', 'image/webp']

/** Oldest first. */
export const outsideState = phoneState<{ opened: Opened[] }>('outside', { opened: [] })

export type ShareSheetAnswer = ShareOutcome | 'failed'

export const shareSheetState = phoneState<{ answer: ShareSheetAnswer; sent: string[] }>('shareSheet', {
  answer: 'sent',
  sent: [],
})

function record(kind: Opened['kind'], target: string): void {
  outsideState.setState(({ opened }) => ({ opened: [...opened, { kind, target }].slice(-OPENED_KEPT) }))
}

function showFile({ name, mimeType, bytes }: PlainFile, inTab: boolean): void {
  const href = URL.createObjectURL(new Blob([bytes.slice()], { type: inTab ? mimeType : 'application/octet-stream' }))
  const link = Object.assign(document.createElement('a'), { href })
  if (inTab) link.target = '_blank'
  else link.download = name
  link.click()
  setTimeout(() => URL.revokeObjectURL(href), FILE_ADDRESS_LIFE_MS)
}

function openShareSheet(): ShareOutcome {
  const { answer } = shareSheetState.getState()
  if (answer === 'failed') throw new Error('The share sheet did not open')
  return answer
}

export const outside: Outside = {
  async viewFile(file) {
    showFile(file, SHOWN_IN_A_TAB.includes(file.mimeType))
    record('file', file.name)
  },
  async shareFile(file) {
    if (openShareSheet() === 'cancelled') return
    showFile(file, false)
    record('file', file.name)
  },
  async shareText(message) {
    const answer = openShareSheet()
    const { sent } = shareSheetState.getState()
    if (answer !== 'cancelled') shareSheetState.setState({ sent: [...sent, message].slice(-OPENED_KEPT) })
    return answer
  },
  /** What would come out of the printer is downloaded as a PDF. */
  async print(html, paper) {
    const name = 'Printout.pdf'
    showFile({ name, mimeType: 'application/pdf', bytes: await printer.toPdf(html, paper) }, false)
    record('printer', name)
  },

  async openUrl(url) {
    if (!/^(tel|sms|mailto|https?):/.test(url)) throw new Error('No app opens this address')
    record('url', url)
  },
  openMaps: async (place) => record('maps', place),
  openSettings: async () => record('settings', ''),
}
