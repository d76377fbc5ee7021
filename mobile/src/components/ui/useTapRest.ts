import { create } from 'zustand'

/** Longer than a double tap takes. */
export const DOUBLE_TAP_MS = 500

const useIsResting = create<boolean>(() => false)

function rest(): void {
  useIsResting.setState(true)
  setTimeout(() => useIsResting.setState(false), DOUBLE_TAP_MS)
}

/**
 * After a button that saves is tapped, all such buttons ignore taps for a moment. Otherwise a double tap on Stop would
 * also hit Resume, which appears where Stop was.
 */
export function useTapRest(saves: boolean): { isResting: boolean; rest(): void } {
  return { isResting: useIsResting((isResting) => saves && isResting), rest }
}
