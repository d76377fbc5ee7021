import type { FlashListProps } from '@shopify/flash-list'
import { createContext, use, type ComponentType, type ReactNode } from 'react'

export interface BannerProps {
  /** What the banner says offline, on a screen that needs the server. */
  offlineWords?: string
  hideNotices?: boolean
}

/** What every screen gets from the open vault. The app hands it in, so that the layout knows nothing of syncing. */
export interface ScreenSlots {
  /** Drawn under the header. */
  Banners: ComponentType<BannerProps>
  /** Runs when the user pulls a page or a list down. */
  refresh(): Promise<unknown>
}

export const ScreenSlotsContext = createContext<ScreenSlots | null>(null)

export function useScreenSlots(): ScreenSlots {
  const slots = use(ScreenSlotsContext)
  if (!slots) throw new Error('useScreenSlots needs a ScreenSlotsContext around it')
  return slots
}

/** An entry point may hand in the component with which `CardList` scrolls and recycles its rows, in place of FlashList. */
export const ListContext = createContext<{ List?<Value>(props: FlashListProps<Value>): ReactNode }>({})
