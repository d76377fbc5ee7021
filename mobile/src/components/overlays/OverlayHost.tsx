import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useIsShut } from '../../hooks/useLock'
import { useOverlayStore } from '../../stores/overlayStore'
import { outOfReach } from '../ui'
import { Sheet } from './Sheet'
import { Toast } from './Toast'

/** Draws sheets and toasts over its children. They are no system modals, so that one view can cover them all. */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const { sheets, toast } = useOverlayStore()
  // A toast waits for the lock to open, or a screen reader would say it aloud.
  const shut = useIsShut()
  return (
    <View style={styles.fill}>
      <View {...outOfReach(sheets.length > 0)} style={styles.fill}>
        {children}
      </View>
      {sheets.map((sheet, index) => (
        <Sheet key={sheet.key} sheet={sheet} onTop={index === sheets.length - 1} />
      ))}
      {toast && !shut && <Toast toast={toast} />}
    </View>
  )
}

const styles = StyleSheet.create({ fill: { flex: 1 } })
