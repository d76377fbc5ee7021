import type { ReactElement, ReactNode } from 'react'
import { ScrollView } from 'react-native'
import { SafeAreaView } from 'react-native-safe-area-context'
import { space, themedStyles } from '../../constants/theme'
import { AboveKeyboard } from '../ui'

/** A centered page with no header, for when no vault is open. */
export function BareScreen({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles()
  return (
    <AboveKeyboard style={styles.screen}>
      <SafeAreaView style={styles.screen}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      </SafeAreaView>
    </AboveKeyboard>
  )
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.ground },
  content: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: space.sm },
}))
