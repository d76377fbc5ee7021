/** What a browser test decides before the page loads, so that one build serves any server and any date. */
export interface PageSetup {
  serverUrl?: string
  printerUrl?: string
  /** What a new phone's clock reads, in milliseconds since 1970. */
  startAt?: number
}

declare global {
  interface Window {
    simulatedPhoneSetup?: PageSetup
  }
}

export const pageSetup: PageSetup = window.simulatedPhoneSetup ?? {}
