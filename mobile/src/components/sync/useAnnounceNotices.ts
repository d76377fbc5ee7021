import { useEffect } from 'react'
import { useVault } from '../../hooks/useVault'
import { toast } from '../overlays'
import { endedWords, headlineOf, unsentWords } from './noticeWords'

/** Says at once, over any screen or sheet, that a change was refused or a section has gone. */
export function useAnnounceNotices(): void {
  const { store } = useVault()
  useEffect(
    () =>
      store.subscribe(({ notices }, before) => {
        if (notices === before.notices) return
        const known = new Set(before.notices.map(({ id }) => id))
        const arrived = notices.filter(({ id }) => !known.has(id))
        if (!arrived[0]) return
        const headline = endedWords(arrived) ?? headlineOf(arrived[0])
        const unsent = unsentWords(arrived)
        toast(unsent ? `${headline}. ${unsent}` : headline)
      }),
    [store]
  )
}
