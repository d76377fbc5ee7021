import { createContext, use } from 'react'
import { size } from '../constants/theme'

export const WidthContext = createContext(0)

/** The width that a screen has, which follows a resized window. */
export function useWidth(): number {
  return use(WidthContext)
}

export function useIsWide(): boolean {
  return useWidth() >= size.wideFrom
}
