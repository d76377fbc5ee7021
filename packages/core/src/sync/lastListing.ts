import type { ListedSection } from '@tendfold/api'
import type { Clock } from '../device'
import { CLOCK_TOLERANCE_MS } from './clock'

/** Remembers the sections as the last faultless sync listed them, so that a save can leave without a new list. */
export class LastListing {
  private readonly clock: Clock
  private sections: ListedSection[] = []
  private clockOrigin = 0
  private followsSave = false

  constructor(clock: Clock) {
    this.clock = clock
  }

  keep(sections: ListedSection[]): void {
    this.sections = sections
    this.clockOrigin = this.currentClockOrigin()
  }

  noteSave(): void {
    this.followsSave = true
  }

  /**
   * Gives the sections once, and only to a sync that follows a save. It gives none if the phone's clock was changed
   * meanwhile, because the edits must then be timed again by the server's, which comes with a list.
   */
  take(): ListedSection[] {
    const isClockSteady = Math.abs(this.currentClockOrigin() - this.clockOrigin) <= CLOCK_TOLERANCE_MS
    const sections = this.followsSave && isClockSteady ? this.sections : []
    this.sections = []
    this.followsSave = false
    return sections
  }

  /** Setting the phone's clock does not move `performance.now()`, so it shows as a change in this difference. */
  private currentClockOrigin(): number {
    return this.clock.now() - performance.now()
  }
}
