import { createStore as createTable, type UseStore } from 'idb-keyval'
import { persist } from 'zustand/middleware'
import { createStore, type StoreApi } from 'zustand/vanilla'

/** Each name in `?device=NAME` is a phone with storage of its own. */
export const phoneName = new URLSearchParams(location.search).get('device') || 'main'

const storageName = (part: string): string => `tendfold/${encodeURIComponent(phoneName)}/${part}`

// A reset is carried out as the page next loads, when the app cannot be in the middle of a write.
const RESET_REQUEST = storageName('reset')
const sparedByReset = sessionStorage.getItem(RESET_REQUEST)
sessionStorage.removeItem(RESET_REQUEST)

const isBeingReset = (part: string): boolean => sparedByReset !== null && part !== sparedByReset

export function resetPhone(sparedPart = ''): void {
  sessionStorage.setItem(RESET_REQUEST, sparedPart)
  location.reload()
}

/** A small piece of this phone's state that survives a reload. */
export function phoneState<State extends object>(part: string, initial: State): StoreApi<State> {
  const name = storageName(part)
  if (isBeingReset(part)) localStorage.removeItem(name)
  const store = createStore<State>()(persist(() => initial, { name }))
  // Stores the first values too, since some come from the moment of the first launch.
  store.setState({})
  return store
}

/** A table in IndexedDB, for what is too large to rewrite on every change. */
export function phoneTable(part: string): UseStore {
  const name = storageName(part)
  if (isBeingReset(part)) indexedDB.deleteDatabase(name)
  return createTable(name, 'entries')
}

/** Resolves once no other tab runs this phone: two would overwrite each other's data. */
export async function claimPhone(onWait: () => void): Promise<void> {
  const name = storageName('tab')
  const { held = [] } = await navigator.locks.query()
  if (held.some((lock) => lock.name === name)) onWait()
  await new Promise<void>((claimed) => {
    // A lock is held until its callback's promise settles, so this one lasts as long as the page.
    void navigator.locks.request(name, () => new Promise<never>(() => claimed()))
  })
}
