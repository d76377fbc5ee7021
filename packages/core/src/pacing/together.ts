/** Like `Promise.all`, but a failure waits for the other to end, so that no work outlives its sync. */
export async function together<First, Second>(
  first: Promise<First>,
  second: Promise<Second>
): Promise<[First, Second]> {
  await Promise.allSettled([first, second])
  return [await first, await second]
}
