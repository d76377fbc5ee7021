import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { space } from '../../../constants/theme'
import { useIsWide } from '../../../hooks/useWidth'
import { Page, Panes } from '../../layout'
import { Card, GroupHeading, Text } from '../../ui'
import { MonthGrid, type MonthGridProps } from './MonthGrid'

interface MonthAndDayProps extends MonthGridProps {
  header: ReactNode
  /** Draws the chosen day's list. On a phone the month scrolls with it, and comes as the list's `header`. */
  renderDay(header: ReactNode): ReactElement
}

/** The chosen day's month, over or beside that day's list. */
export function MonthAndDay({ header, renderDay, ...month }: MonthAndDayProps): ReactElement {
  const grid = (
    <>
      {header}
      <MonthGrid {...month} />
    </>
  )
  if (!useIsWide()) return renderDay(grid)
  return (
    <Panes>
      <Page>{grid}</Page>
      {renderDay(null)}
    </Panes>
  )
}

export function EmptyDay({ heading, message }: { heading: string; message: string }): ReactElement {
  return (
    <View style={styles.emptyDay}>
      <GroupHeading>{heading}</GroupHeading>
      <Card>
        <Text ink="muted">{message}</Text>
      </Card>
    </View>
  )
}

const styles = StyleSheet.create({ emptyDay: { gap: space.sm, paddingTop: space.md } })
