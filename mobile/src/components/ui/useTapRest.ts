import { create } from 'zustand'

/** Longer than a double tap takes. */
const REST_MS = 500

const useIsResting = create<boolean>(() => false)

function rest(): void {
  useIsResting.setState(true)
  setTimeout(() => useIsResting.setState(false), REST_MS)
}

/** A save can put another button under the thumb, as Resume takes Stop's place. So all that save rest together. */
export function useTapRest(saves: boolean): { isResting: boolean; rest(): void } {
  return { isResting: useIsResting((isResting) => saves && isResting), rest }
}
