import type { ServerChanges } from './schemas/changes'
import type { Batch, BatchResult, Page, PageQuery } from './schemas/records'
import type { NewProfile, SectionList } from './schemas/sections'
import type { AccessUpdate, Claim, Invitation, MemberRole, NewShare, Share, ShareAddress } from './schemas/shares'

export interface BlobAddress {
  id: string
  sectionId: string
  /** The record that the blob belongs to, and is deleted with. */
  recordId: string
}

export interface BlobRequest {
  url: string
  headers: Record<string, string>
  /** Called with a fraction from 0 to 1. */
  onProgress(fraction: number): void
}

/** Moves stored blobs over HTTP without passing them through JavaScript. Both calls reject if no answer comes. */
export interface BlobTransport {
  /** Sends the stored blob as the body of a PUT, and resolves with any answer. */
  upload(id: string, request: BlobRequest): Promise<{ status: number; body: string }>
  /** Stores the body of a successful GET, whole or not at all, and resolves with its size. Rejects other statuses. */
  download(id: string, request: BlobRequest): Promise<number>
}

/** The server, as one account sees it. Calls sign in by themselves, and reject with `ApiError`. */
export interface Api {
  /** The server's host, as invitations name it. */
  readonly serverName: string
  /** `POST /accounts`. Harmless to repeat. Until it has run, other calls get `unknown_account`. */
  register(): Promise<void>
  /** `DELETE /account`. Final: deletes what it owns and ends its shares. Harmless to repeat, and needs no `register`. */
  eraseAccount(): Promise<void>
  /** `GET /sections` */
  listSections(): Promise<SectionList>
  /** `POST /changes`. The server holds it for as long as `mark` is current, up to `MAX_HOLD_MS`. */
  waitForChanges(mark: string | null, signal?: AbortSignal): Promise<ServerChanges>
  /** `PUT /profiles/{id}`. Does nothing to a deleted profile. */
  putProfile(profileId: string, profile: NewProfile): Promise<void>
  /** `DELETE /profiles/{id}` */
  deleteProfile(profileId: string): Promise<void>
  /** `PUT /sections/{id}/access` */
  putAccess(sectionId: string, update: AccessUpdate): Promise<void>
  /** `POST /sections/{id}/shares`. Harmless to repeat. The server's clock sets when the invitation expires. */
  createShare(sectionId: string, share: NewShare): Promise<Share>
  /** `PATCH /sections/{id}/shares/{shareId}` */
  setShareRole(share: ShareAddress, role: MemberRole, seenRevision?: number): Promise<Share>
  /** `DELETE /sections/{id}/shares/{shareId}`. A member leaves. After the owner's, writes wait for a new key. */
  endShare(share: ShareAddress): Promise<void>
  /** `POST /invitations/lookup`. Changes nothing, and refuses whatever a claim would. */
  lookUpInvitation(claimToken: string): Promise<Invitation>
  /** `POST /invitations/claim`. One account gets it, and may repeat the call. */
  claimInvitation(claim: Claim): Promise<void>
  /** `GET /sections/{id}/records` */
  readRecords(sectionId: string, query: PageQuery): Promise<Page>
  /** `POST /sections/{id}/records`. One transaction: a write that the role does not allow refuses them all. */
  writeRecords(sectionId: string, batch: Batch): Promise<BatchResult>
  /** `GET /sections/{id}/attachments` */
  listBlobs(sectionId: string): Promise<string[]>
  /** `GET /attachments/{id}/room`. Changes nothing, and refuses whatever an upload of this size would. */
  checkUpload(blob: BlobAddress, bytes: number): Promise<void>
  /** `PUT /attachments/{id}`. Its record must be there. A blob never changes: a second upload does nothing. */
  uploadBlob(blob: BlobAddress, onProgress: BlobRequest['onProgress']): Promise<void>
  /** `GET /attachments/{id}`. Resolves with the stored size. */
  downloadBlob(blob: BlobAddress, onProgress: BlobRequest['onProgress']): Promise<number>
}

export type Connect = (loginToken: string, transport: BlobTransport) => Api
