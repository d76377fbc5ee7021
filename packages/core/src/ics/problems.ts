export const MAX_ICS_BYTES = 10 * 1024 * 1024
export const MAX_ICS_EVENTS = 10_000

export type FileProblem =
  'empty' | 'notACalendar' | 'notUtf8' | 'oldFormat' | 'cutOff' | 'badZip' | 'noEvents' | 'tooLarge' | 'tooManyEvents'

/** Why one entry of a file cannot be taken. */
export type RefusalReason =
  | 'noStart'
  | 'badDate'
  | 'unknownZone'
  | 'tooOften'
  | 'unusualRepeat'
  | 'tooLarge'
  | 'damaged'
  | 'cancelled'
  | 'notAnEvent'
  | 'onlyAMessage'
  | 'listedTwice'

/** What the user should know about an entry that can be taken. */
export type Caveat =
  | 'tentative'
  | 'endLeftOut'
  | 'alarmsLeftOut'
  | 'closestZone'
  | 'worldTime'
  | 'ambiguousTime'
  | 'doubtfulText'
  | 'unmatchedSkip'
  | 'outsideRepeat'
  | 'onlyThisDate'
  | 'keptOwn'
  | 'replacesOwn'
  | 'notesJoined'
  | 'older'
  | 'lookalike'

/** Nothing in the file can be taken. */
export class IcsError extends Error {
  constructor(readonly problem: FileProblem) {
    super(problem)
    this.name = 'IcsError'
  }
}

/** One entry cannot be taken. The rest of the file still can. */
export class Refusal extends Error {
  constructor(readonly reason: RefusalReason) {
    super(reason)
    this.name = 'Refusal'
  }
}

export function checkIcsSize(sizeBytes: number): void {
  if (sizeBytes > MAX_ICS_BYTES) throw new IcsError('tooLarge')
}
