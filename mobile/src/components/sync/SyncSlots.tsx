import { useMemo, type ReactElement, type ReactNode } from 'react'
import { useVault } from '../../hooks/useVault'
import { ScreenSlotsContext, type BannerProps } from '../layout/slots'
import { NoticeBanner } from './NoticeBanner'
import { StalledBanner } from './StalledBanner'
import { SyncBanner } from './SyncBanner'

function Banners({ offlineWords, hideNotices }: BannerProps): ReactElement {
  return (
    <>
      <SyncBanner offlineWords={offlineWords} />
      <StalledBanner />
      {!hideNotices && <NoticeBanner />}
    </>
  )
}

/** Gives every screen inside it the sync banners, and makes pulling down sync the vault. */
export function SyncSlots({ children }: { children: ReactNode }): ReactElement {
  const vault = useVault()
  const slots = useMemo(() => ({ Banners, refresh: () => vault.sync() }), [vault])
  return <ScreenSlotsContext value={slots}>{children}</ScreenSlotsContext>
}
