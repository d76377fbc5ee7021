import { useRef, useState, type ReactElement, type ReactNode } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { size, space, themedStyles } from '../../constants/theme'
import { t } from '../../i18n'
import { useAppNavigation } from '../../navigation/routes'
import { leaveWithoutAsking } from '../form/leaving'
import { CardList, type ListGroup } from '../layout'
import { attempt } from '../overlays'
import { useAllowReminders } from '../reminders/useAllowReminders'
import { Button, Text } from '../ui'
import type { Tick } from './PreviewRow'

interface PreviewListProps<Row, Choosable extends Row> {
  sourceName: string
  /** Nothing in it can be imported, whatever the user does. */
  hasNothingNew?: boolean
  /** The rows are being worked out again, and must not be saved as they are. */
  isOutdated?: boolean
  groups: ListGroup<Row>[]
  choosable: Choosable[]
  keyOf(row: Row): string
  /** Whether it is ticked until the user says otherwise. */
  isSuggested(row: Choosable): boolean
  /** Whether importing it adds something that can remind. */
  canRing(row: Choosable): boolean
  renderRow(row: Row, tickOf: (row: Choosable) => Tick): ReactElement
  saveLabel(count: number): string
  onSave(chosen: Choosable[]): Promise<void>
  /** Drawn above the rows. */
  children?: ReactNode
}

/** What a calendar file or a table would add, to tick and then import. The screen closes once that is saved. */
export function PreviewList<Row, Choosable extends Row>(props: PreviewListProps<Row, Choosable>): ReactElement {
  const { sourceName, hasNothingNew, groups, choosable, keyOf, isSuggested, canRing, renderRow, saveLabel, onSave } =
    props
  const styles = useStyles()
  const navigation = useAppNavigation()
  const allowReminders = useAllowReminders()
  const paddingBottom = useSafeAreaInsets().bottom + space.md
  const [ticks, setTicks] = useState<ReadonlyMap<string, boolean>>(new Map())
  const [saving, setSaving] = useState(false)
  // A second tap can come before the button is drawn as busy.
  const hasBegun = useRef(false)
  const isChosen = (row: Choosable): boolean => ticks.get(keyOf(row)) ?? isSuggested(row)
  const chosen = choosable.filter(isChosen)
  const allChosen = chosen.length === choosable.length
  const tickOf = (row: Choosable): Tick => ({
    chosen: isChosen(row),
    onToggle: () => setTicks((current) => new Map(current).set(keyOf(row), !isChosen(row))),
  })

  async function save(): Promise<void> {
    if (hasBegun.current) return
    hasBegun.current = true
    setSaving(true)
    if (!(await attempt(onSave(chosen)))) {
      hasBegun.current = false
      return setSaving(false)
    }
    if (navigation.isFocused()) leaveWithoutAsking(navigation.goBack)
    if (chosen.some(canRing)) allowReminders()
  }

  return (
    <>
      <CardList
        groups={groups}
        keyOf={keyOf}
        renderRow={(row) => renderRow(row, tickOf)}
        header={
          <>
            <View style={styles.summary}>
              <View style={styles.source}>
                <Text variant="title" numberOfLines={2}>
                  {sourceName}
                </Text>
                <Text variant="caption">
                  {t(hasNothingNew ? 'calendarImport.nothingNew' : 'calendarImport.notSaved')}
                </Text>
              </View>
              {choosable.length > 1 && (
                <Button
                  look="plain"
                  label={t(allChosen ? 'calendarImport.tickNone' : 'calendarImport.tickAll')}
                  onPress={() => setTicks(new Map(choosable.map((row) => [keyOf(row), !allChosen])))}
                />
              )}
            </View>
            {props.children}
          </>
        }
      />
      <View style={[styles.bar, { paddingBottom }]}>
        {hasNothingNew ? (
          <Button label={t('common.done')} onPress={navigation.goBack} style={styles.action} />
        ) : (
          <Button
            label={saveLabel(chosen.length)}
            disabled={chosen.length === 0}
            busy={saving || props.isOutdated}
            onPress={save}
            style={styles.action}
          />
        )}
      </View>
    </>
  )
}

const useStyles = themedStyles((colors) => ({
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  source: { flexGrow: 1, flexShrink: 1, flexBasis: '50%' },
  bar: {
    alignItems: 'center',
    paddingTop: space.md,
    paddingHorizontal: space.lg,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  action: { width: '100%', maxWidth: size.readingWidth },
}))
