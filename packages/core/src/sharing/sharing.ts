import type { MemberRole, ShareAddress } from '@tendfold/api'
import type { SectionKind } from '../items'

/** One section of a new invitation. */
export interface SectionOffer {
  sectionId: string
  role: MemberRole
}

export interface NewInvitation {
  /** One for each section, in no particular order. */
  shareIds: string[]
  /** Holds the secret, which cannot be had again. */
  link: string
}

export interface InvitationPreview {
  relativeName: string
  sections: { kind: SectionKind; role: MemberRole }[]
  /** How many sections are left out of `sections`, because the user has them through another invitation. */
  alreadyHeld: number
  /** The owner's own name, or empty if they have given none. */
  from: string
}

export interface AcceptedInvitation {
  profileId: string
  sectionIds: string[]
}

/** `pending` if the line dropped midway. The section's `removing` then names them until a later sync finishes. */
export type RemovalOutcome = 'done' | 'pending'

/** Each call needs the server, and rejects with `offline` without it. The store is current when one resolves. */
export interface Sharing {
  /** Makes one link to sections of one relative: to all of them, or to none. Only the owner ever sees `name`. */
  invite(name: string, offers: SectionOffer[]): Promise<NewInvitation>
  setRole(sectionId: string, shareId: string, role: MemberRole): Promise<void>
  /** Ends shares or withdraws invitations. */
  remove(sectionId: string, shareIds: string[]): Promise<RemovalOutcome>
  /** Like `remove`, for shares of several sections. It ends all of them or none. */
  removeAcross(addresses: ShareAddress[]): Promise<RemovalOutcome>
  /** Sends the user's changes first, and rejects with `unsentChanges` if the server will not take them yet. */
  leave(sectionId: string): Promise<void>
  /** Reads a link, or a message with one in it, and claims nothing. */
  preview(text: string): Promise<InvitationPreview>
  /**
   * Resolves once the sections' records are on this phone. The same person can repeat it. If it is cut off between two
   * sections, the next sync claims the rest.
   */
  accept(text: string): Promise<AcceptedInvitation>
}
