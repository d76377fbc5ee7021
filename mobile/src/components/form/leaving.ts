let unasked = false

/** Navigates without a changed form asking first: after it has saved, or when what it edits is gone. */
export function leaveWithoutAsking(navigate: () => void): void {
  unasked = true
  try {
    navigate()
  } finally {
    unasked = false
  }
}

export function mayLeaveWithoutAsking(): boolean {
  return unasked
}
