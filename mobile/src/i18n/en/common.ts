export const common = {
  and: '{{others}} and {{last}}',
  appName: 'Tendfold',
  back: 'Back',
  cancel: 'Cancel',
  clearSearch: 'Clear the search',
  close: 'Close',
  delete: 'Delete',
  dismiss: 'Dismiss',
  done: 'Done',
  edit: 'Edit',
  notNow: 'Not now',
  opening: 'Opening…',
  openSettings: 'Open Settings',
  remove: 'Remove',
  save: 'Save',
  tryAgain: 'Try again',
  undo: 'Undo',
  disclaimer:
    'Tendfold is an organizer. It gives no medical, legal or financial advice. Check anything that matters with the right professional, and in an emergency call your emergency number.',
} as const

export const form = {
  choose: { date: 'Choose a date', time: 'Choose a time' },
  clear: 'Clear: {{label}}',
  discard: 'Discard changes',
  discardMessage: 'What you entered here has not been saved.',
  discardTitle: 'Leave without saving?',
  keepEditing: 'Keep editing',
  saved: 'Changes saved.',
  saveAndAdd: 'Save and add another',
  savedAndReady: 'Saved. Ready for the next one.',
} as const

export const errors = {
  viewOnly: 'You can only view this section',
  gone: 'This was deleted, or is no longer shared with you, so the change could not be saved.',
  recordTooLarge: 'This is more text than one item can hold (64 KB). Shorten it, or attach it as a file.',
  fileTooLarge: 'That file is larger than 25 MB, the most that can be attached. Choose a smaller one.',
  tooManyAttachments: 'An item can hold 20 attachments. Remove one to make room.',
  notAPdf: 'That file is named like a PDF but is not one. Save it as a PDF again, then attach it.',
  fileNotHere: 'This file has not reached this phone yet. It can arrive only after a phone that has it has sent it.',
  storageFailed:
    'This phone could not store that, and may be full. Nothing was changed. Free some space and try again.',
  newerFormat: 'This was saved by a newer version of Tendfold. Update the app to open it. Nothing was changed.',
  mistypedCode: 'That code has a mistake in it. It has nine groups of four letters and numbers.',
  unknownCode:
    'This server has no account with that code. If you still have the other phone, open Tendfold on it while online, then try again.',
  erasedCode: 'The account with that code was erased, so there is nothing to restore.',
  restoreOffline: 'Restoring needs a connection. Go online, then try again.',
  codeUnchecked: 'The server could not check the code just now. Try again in a few minutes.',
  phoneInUse: 'Restoring never overwrites your own relatives. Use a device that has none, or first delete them here.',
  stillReplacing: 'Your recovery code is still being replaced. Finish that first, from the home screen.',
  eraseUnconfirmed:
    'The server did not confirm, so this phone is unchanged. Try again when you are online. If the request did get through, this phone will clear itself.',
  wrongCode: 'That code belongs to a different account than the information on this phone.',
  offline: 'Tendfold cannot reach the server, and this needs it. Check your connection and try again.',
  invitationUsed: 'This invitation has already been used. Each one works once, so ask for a new one.',
  invitationExpired: 'This invitation has expired. Each one lasts 7 days, so ask for a new one.',
  invitationWithdrawn: 'This invitation was withdrawn. Ask the person who sent it for a new one.',
  invitationDamaged: 'This invitation is incomplete or damaged. Copy the whole message and paste it again.',
  invitationSeveral: 'There is more than one invitation here. Paste them one at a time.',
  invitationOtherServer:
    'This invitation is for a different Tendfold server. Ask the person who sent it where they got their app.',
  invitationOwn: 'This is your own invitation. Send it to the person it is for.',
  invitationAlreadyHeld: 'This section is already shared with you, so you do not need this invitation.',
  tooManyInvitations: 'This section has had 200 invitations, the most that it can have.',
  unsentChanges: 'Some of your changes here are still waiting to sync. Try again once they have been sent.',
  unknown: 'That did not work. Please try again.',
} as const

export const sync = {
  pending: 'Waiting to sync',
  problem: {
    unreachable: 'Offline. What you save will sync later.',
    server: 'The server is having trouble. Changes are saved on this phone and sync later.',
    device: 'This phone could not store the latest changes. Free some space.',
    forbidden: 'You can only view this section',
    over_quota: 'The storage on the server is used up. Changes wait on this phone until some files are deleted.',
    storage_full: 'The server is full. Changes are saved on this phone and sync later.',
    newer_format:
      'The app and the server are different versions. Changes wait on this phone until the older is updated.',
  },
} as const
