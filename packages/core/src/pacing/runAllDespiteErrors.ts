/** Runs the steps in order, and rejects at the end if any did, so that one refusal costs only its own step. */
export async function runAllDespiteErrors(steps: (() => Promise<void>)[]): Promise<void> {
  const errors: unknown[] = []
  for (const step of steps) await step().catch((error: unknown) => errors.push(error))
  if (errors.length > 0) throw errors[0]
}
