import type { Permission } from '@tendfold/core/device'

/** A system permission, granted at first. As on a phone, the prompt shows only once. */
export class FakePermission {
  access: Permission = 'granted'
  /** What the user will choose when prompted. */
  answer: Permission = 'granted'
  requests = 0

  async permission() {
    return this.access
  }

  async requestPermission() {
    this.requests++
    if (this.access === 'undetermined') this.access = this.answer
    return this.access
  }
}
