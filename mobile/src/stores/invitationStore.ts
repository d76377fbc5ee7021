import { create } from 'zustand'

const INVITATION_LINK = /^tendfold:\/\/invite/i

interface InvitationState {
  /** A link, or a pasted message. Each arrival has a number of its own, so the same link can be opened twice. */
  waiting: { text: string; arrival: number } | null
}

/** An invitation is a key, so it stays in memory and out of the navigation state. */
export const useInvitationStore = create<InvitationState>(() => ({ waiting: null }))

let arrivals = 0

export function holdInvitation(text: string): void {
  useInvitationStore.setState({ waiting: { text, arrival: ++arrivals } })
}

export function dropInvitation(): void {
  useInvitationStore.setState({ waiting: null })
}

export function receiveLink(url: string): void {
  if (INVITATION_LINK.test(url)) holdInvitation(url)
}
