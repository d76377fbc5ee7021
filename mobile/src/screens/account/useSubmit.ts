import { useState } from 'react'
import { describeError } from '../../i18n/describeError'

interface Submission {
  submit(): Promise<void>
  busy: boolean
  /** Why the last try failed, in words. */
  error: string | undefined
}

export function useSubmit(action: () => Promise<void>): Submission {
  const [error, setError] = useState<string>()
  const [busy, setBusy] = useState(false)

  async function submit(): Promise<void> {
    if (busy) return
    setBusy(true)
    setError(undefined)
    await action().catch((failure: unknown) => setError(describeError(failure)))
    setBusy(false)
  }

  return { submit, busy, error }
}
