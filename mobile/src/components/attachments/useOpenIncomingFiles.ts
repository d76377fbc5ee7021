import { StackActions } from '@react-navigation/native'
import { useEffect, useRef } from 'react'
import { useLock } from '../../hooks/useLock'
import { navigationRef } from '../../navigation/routes'
import { useIncomingFileStore } from '../../stores/incomingFileStore'
import { closeSheets } from '../../stores/overlayStore'

/** Once unlocked, gives each file from another app a screen over whatever is showing, so a half-filled form is kept. */
export function useOpenIncomingFiles(): void {
  const files = useIncomingFileStore((state) => state.files)
  const lastShown = useRef(0)
  const { whenOpen } = useLock()
  useEffect(() => {
    const waiting = files.filter(({ arrival }) => arrival > lastShown.current)
    if (waiting.length === 0) return
    return whenOpen(() => {
      if (!navigationRef.isReady()) return
      closeSheets()
      for (const { arrival } of waiting) {
        lastShown.current = arrival
        navigationRef.dispatch(StackActions.push('IncomingFile', { arrival }))
      }
    })
  }, [files, whenOpen])
}
