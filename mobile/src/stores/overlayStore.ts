import type { ReactNode } from 'react'
import { Keyboard } from 'react-native'
import { create } from 'zustand'

export interface OpenSheet {
  key: number
  title: string
  content: ReactNode
  /** It is said only once, so a tapped notification must not close it unread. */
  isWarning: boolean
  cancel(): void
}

export interface ToastMessage {
  message: string
  action?: { label: string; onPress(): void }
}

interface OverlayState {
  /** The last is on top. */
  sheets: OpenSheet[]
  toast: ToastMessage | null
}

export const useOverlayStore = create<OverlayState>(() => ({ sheets: [], toast: null }))

let sheetsOpened = 0

/** Opens a sheet, and resolves with what its content closes it with: undefined if the user backs out. */
export function showSheet<Answer>(
  title: string,
  render: (close: (answer?: Answer) => void) => ReactNode,
  isWarning = false
): Promise<Answer | undefined> {
  Keyboard.dismiss()
  return new Promise((resolve) => {
    const key = ++sheetsOpened
    const close = (answer?: Answer): void => {
      useOverlayStore.setState(({ sheets }) => ({ sheets: sheets.filter((sheet) => sheet.key !== key) }))
      resolve(answer)
    }
    const sheet: OpenSheet = { key, title, content: render(close), isWarning, cancel: () => close() }
    useOverlayStore.setState(({ sheets }) => ({ sheets: [...sheets, sheet], toast: null }))
  })
}

export function closeSheets({ keepsWarnings = false } = {}): void {
  for (const sheet of useOverlayStore.getState().sheets) if (!(keepsWarnings && sheet.isWarning)) sheet.cancel()
}

export function toast(message: string, action?: ToastMessage['action']): void {
  useOverlayStore.setState({ toast: { message, action } })
}
