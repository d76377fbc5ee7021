import type { MemberRole } from '@tendfold/api'
import type { SectionKind } from '../items'

export interface Invitee {
  /** Who it is for. Only the owner ever sees it. */
  name: string
  role: MemberRole
}

export interface NewInvitation {
  shareId: string
  /** Holds the secret, which cannot be had again. */
  link: string
}

export interface InvitationPreview {
  relativeName: string
  sectionKind: SectionKind
  role: MemberRole
  /** The owner's own name, or empty if they have given none. */
  from: string
}

export interface AcceptedInvitation {
  profileId: string
  sectionId: string
}

/** Each call needs the server, and rejects with `offline` without it. The store is current when one resolves. */
export interface Sharing {
  invite(sectionId: string, invitee: Invitee): Promise<NewInvitation>
  setRole(sectionId: string, shareId: string, role: MemberRole): Promise<void>
  /** Ends shares or withdraws invitations. If the line drops midway it still resolves, and a later sync finishes. */
  remove(sectionId: string, shareIds: string[]): Promise<void>
  /** Sends the user's changes first, and rejects with `unsentChanges` if the server will not take them yet. */
  leave(sectionId: string): Promise<void>
  /** Reads a link, or a message with one in it, and claims nothing. */
  preview(text: string): Promise<InvitationPreview>
  /** Resolves once the section's records are on this phone. The same person can repeat it. */
  accept(text: string): Promise<AcceptedInvitation>
}
