import { inSlices } from '../pacing'

/** Longer than a frame, since the user is waiting for the import and not tapping. */
const SLICE_MS = 30

export function eachPaced<Value>(values: Iterable<Value>, visit: (value: Value) => void): Promise<void> {
  return inSlices(values, visit, SLICE_MS)
}

/** The index at which each batch starts: 0, 100 and 200 for a list of 250 in batches of 100. */
export function batchStarts(length: number, size: number): number[] {
  return Array.from({ length: Math.ceil(length / size) }, (_, index) => index * size)
}
