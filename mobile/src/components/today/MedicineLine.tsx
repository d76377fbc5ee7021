import type { GivenMedicine } from '@tendfold/core/pillBox'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { size, space } from '../../constants/theme'
import { useIsCramped } from '../../hooks/useWidth'
import { wordMedicine } from '../items/givingWords'
import { Text, Touchable } from '../ui'

interface MedicineLineProps {
  medicine: GivenMedicine
  /** The family's own words on how to take it. */
  schedule?: string
  onPress(): void
  /** Badges. */
  children?: ReactNode
}

/** One medicine under its time of day, with its amount at the far end. */
export function MedicineLine({ medicine, schedule, onPress, children }: MedicineLineProps): ReactElement {
  return (
    <Touchable onPress={() => onPress()} style={[styles.line, !useIsCramped() && styles.underTitle]}>
      <Text ink="title" style={styles.name}>
        {wordMedicine(medicine)}
      </Text>
      {!!medicine.amount && (
        <Text variant="label" ink="muted">
          {medicine.amount}
        </Text>
      )}
      {children}
      {!!schedule && (
        <Text variant="caption" style={styles.schedule}>
          {schedule}
        </Text>
      )}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-start',
    columnGap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
  },
  underTitle: { paddingStart: space.sm + size.target + space.xs },
  schedule: { width: '100%' },
  name: { flexGrow: 1 },
})
