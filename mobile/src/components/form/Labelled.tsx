import type { ReactElement, ReactNode, Ref } from 'react'
import { StyleSheet, View } from 'react-native'
import { space } from '../../constants/theme'
import { Icon, Text, useAnnounce } from '../ui'

export interface LabelledProps {
  label: string
  hint?: string
  error?: string
  /** Leaves the label to screen readers, where the row above already says what the control is for. */
  hideLabel?: boolean
  children: ReactNode
  ref?: Ref<View>
}

/** A control with its label above, and its hint or error below. */
export function Labelled({ label, hint, error, hideLabel, children, ref }: LabelledProps): ReactElement {
  useAnnounce(error)
  return (
    <View ref={ref} collapsable={false} style={styles.field}>
      {!hideLabel && <Text variant="label">{label}</Text>}
      {children}
      {error ? (
        <View role="alert" style={styles.error}>
          <Icon name="alert-circle" size={16} ink="danger" />
          <Text variant="caption" ink="danger">
            {error}
          </Text>
        </View>
      ) : (
        !!hint && <Text variant="caption">{hint}</Text>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  field: { gap: 6, marginBottom: space.xs },
  error: { flexDirection: 'row', alignItems: 'center', gap: 6 },
})
