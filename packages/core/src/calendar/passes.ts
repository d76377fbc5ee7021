/** Runs the steps in order, and rejects at the end if any did, so that one refusal costs only its own step. */
export async function runEvery(steps: (() => Promise<void>)[]): Promise<void> {
  const errors: unknown[] = []
  for (const step of steps) await step().catch((error: unknown) => errors.push(error))
  if (errors.length > 0) throw errors[0]
}

/** Runs a pass that never rejects, one at a time. Requests that come during a pass share the next one. */
export function oneAtATime(pass: () => Promise<void>): () => Promise<void> {
  let latest = Promise.resolve()
  let isWaiting = false
  return () => {
    if (isWaiting) return latest
    isWaiting = true
    latest = latest.then(() => {
      isWaiting = false
      return pass()
    })
    return latest
  }
}
