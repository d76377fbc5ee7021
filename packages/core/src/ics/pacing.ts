const SLICE_MS = 30

/** Visits each value in turn, and hands the thread back to the screen every so often. */
export async function eachPaced<Value>(values: Iterable<Value>, visit: (value: Value) => void): Promise<void> {
  let since = Date.now()
  for (const value of values) {
    visit(value)
    if (Date.now() - since < SLICE_MS) continue
    await new Promise<void>((resolve) => setTimeout(resolve, 0))
    since = Date.now()
  }
}

/** Where each run of `size` starts, in a list of this length. */
export function runStarts(length: number, size: number): number[] {
  return Array.from({ length: Math.ceil(length / size) }, (_, index) => index * size)
}
