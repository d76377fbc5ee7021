export * from './AttachmentsField'
export * from './AttachmentStrip'
export { attachmentEdits, NO_ATTACHMENT_CHANGES, type AttachmentChanges } from './changes'
export { useOpenAttachment } from './useOpenAttachment'
