import { inSlices } from '../pacing'

/** Longer than a frame, since the user is waiting for the import and not tapping. */
const SLICE_MS = 30

export function eachPaced<Value>(values: Iterable<Value>, visit: (value: Value) => void): Promise<void> {
  return inSlices(values, visit, SLICE_MS)
}

/** Where each run of `size` starts, in a list of this length. */
export function runStarts(length: number, size: number): number[] {
  return Array.from({ length: Math.ceil(length / size) }, (_, index) => index * size)
}
