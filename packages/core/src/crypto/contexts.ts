/** The associated data of everything that is encrypted. It is part of the stored format. */
export const contexts = {
  record: (sectionId: string, recordId: string): string => `record/${sectionId}/${recordId}`,
  blob: (blobId: string): string => `blob/${blobId}`,
  ring: (sectionId: string): string => `ring/${sectionId}`,
  ownerBox: (sectionId: string, shareId: string): string => `owner/${sectionId}/${shareId}`,
  inviteBox: (sectionId: string, shareId: string): string => `invite/${sectionId}/${shareId}`,
  memberBox: (sectionId: string, shareId: string): string => `member/${sectionId}/${shareId}`,
  /** What never leaves the phone. */
  local: (name: string): string => `local/${name}`,
}
