export type VaultErrorCode =
  /** The user's role does not allow it. */
  | 'viewOnly'
  /** The item, its parent or its section is no longer there. */
  | 'gone'
  | 'recordTooLarge'
  | 'fileTooLarge'
  | 'tooManyAttachments'
  | 'notAPdf'
  /** The file has not reached this phone yet. */
  | 'fileNotHere'
  /** The phone could not store it, as when it is full. Nothing was changed. */
  | 'storageFailed'
  /** A newer version of the app wrote it. Nothing was changed. */
  | 'newerFormat'
  | 'mistypedCode'
  /** The server has no account with this code. */
  | 'unknownCode'
  | 'erasedCode'
  | 'restoreOffline'
  /** The server answered, but with trouble of its own. */
  | 'codeUnchecked'
  /** Restoring would overwrite relatives. */
  | 'phoneInUse'
  /** The recovery code is being replaced, and that must end first. */
  | 'stillReplacing'
  | 'eraseUnconfirmed'
  /** A well-formed recovery code that does not open the data on this phone. */
  | 'wrongCode'
  /** It needs the server, which did not answer or is in trouble. */
  | 'offline'
  | 'invitationUsed'
  | 'invitationExpired'
  | 'invitationWithdrawn'
  /** The text holds no whole invitation. */
  | 'invitationDamaged'
  | 'invitationSeveral'
  | 'invitationOtherServer'
  | 'invitationOwn'
  /** The user has the section through another invitation. This one is left unused. */
  | 'invitationAlreadyHeld'
  | 'tooManyInvitations'
  /** Leaving now would lose changes that the server has not taken yet. */
  | 'unsentChanges'

/** A refusal that the user can be told about. Its message never holds their text. */
export class VaultError extends Error {
  readonly code: VaultErrorCode

  constructor(code: VaultErrorCode, options?: ErrorOptions) {
    super(code, options)
    this.name = 'VaultError'
    this.code = code
  }
}
