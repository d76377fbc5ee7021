export const launch = {
  failedTitle: 'Tendfold could not open',
  failedMessage:
    'Your information has not been changed. Unlock your phone, check that it has free space, and try again.',
  damagedTitle: 'The copy on this phone is damaged',
  damagedMessage:
    'Tendfold can download everything again, which needs a connection. First it saves what it can of the changes that you had not sent, so check your latest ones afterwards. Earlier versions of items will be lost. Nobody else is affected.',
  downloadAgain: 'Download everything again',
  recoveryTitle: 'Enter your recovery code',
  recoveryMessage:
    'Your information is on this phone, but the key that opens it is not. This can happen after moving to a new phone. Nothing has been changed.',
  recover: 'Open my information',
  startOver: 'Start over',
  startOverTitle: 'Start over on this phone?',
  startOverMessage: 'What is stored on this phone will be erased. Without the recovery code, nobody can bring it back.',
  startOverConfirm: 'Erase and start over',
} as const
