import type { LiveRecord } from '@tendfold/api'

/**
 * Each ciphertext is bound to a context (the associated data of AES-GCM) that says where it belongs, so that the server
 * cannot swap two. These texts are part of the stored format.
 */
export const contexts = {
  /** A conflict copy has its item's context, so that one can be made without decrypting the item. */
  record: (sectionId: string, { id, parentId, kind }: Pick<LiveRecord, 'id' | 'parentId' | 'kind'>): string =>
    `record/${sectionId}/${kind === 'conflict' ? (parentId ?? '') : id}`,
  blob: (blobId: string): string => `blob/${blobId}`,
  ring: (sectionId: string): string => `ring/${sectionId}`,
  ownerBox: (sectionId: string, shareId: string): string => `owner/${sectionId}/${shareId}`,
  inviteBox: (sectionId: string, shareId: string): string => `invite/${sectionId}/${shareId}`,
  memberBox: (sectionId: string, shareId: string): string => `member/${sectionId}/${shareId}`,
  /** What never leaves the phone. */
  local: (name: string): string => `local/${name}`,
  journalNote: (sectionId: string): string => `local/journal/${sectionId}`,
}
