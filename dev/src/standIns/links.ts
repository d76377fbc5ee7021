import type { Links } from '@tendfold/mobile/src/device/services'
import { phoneState } from './phoneStorage'

/** Survives a reload, as the link that launches an app does. */
const linkState = phoneState<{ unheard: string | null }>('links', { unheard: null })
const listeners = new Set<(url: string) => void>()

export function recordLink(url: string): void {
  linkState.setState({ unheard: url })
}

export function reportLink(): void {
  const { unheard } = linkState.getState()
  if (unheard === null || listeners.size === 0) return
  linkState.setState({ unheard: null })
  listeners.forEach((listener) => listener(unheard))
}

export const links: Links = {
  onOpen(listener) {
    listeners.add(listener)
    queueMicrotask(reportLink)
    return () => listeners.delete(listener)
  },
}
