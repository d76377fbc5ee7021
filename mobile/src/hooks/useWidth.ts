import { createContext, use } from 'react'
import { useWindowDimensions } from 'react-native'
import { size } from '../constants/theme'

export const WidthContext = createContext(0)

/** The width that a screen has, which follows a resized window. */
export function useWidth(): number {
  return use(WidthContext)
}

export function useIsWide(): boolean {
  return useWidth() >= size.wideFrom
}

/** In points at the usual text size. A 320-point phone falls below it at 135% text, and a 390-point one at 165%. */
const CRAMPED_BELOW = 240

/** Whether enlarged text leaves too little room for words to share a line with pictures and buttons. */
export function useIsCramped(): boolean {
  const { width, fontScale } = useWindowDimensions()
  const room = useWidth() || width
  return fontScale > 1 && room / fontScale < CRAMPED_BELOW
}
