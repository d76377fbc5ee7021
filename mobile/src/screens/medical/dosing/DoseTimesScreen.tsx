import {
  choicesIn,
  choicesWithAmount,
  sameValue,
  TIME_CHOICES,
  toggleChoice,
  type TimeChoice,
} from '@tendfold/core/items'
import { gridEdits, gridLines, type GridLine } from '@tendfold/core/pillBox'
import type { Day } from '@tendfold/core/time'
import { useDeferredValue, useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { FormScreen, useFormField } from '../../../components/form'
import { wordTitle } from '../../../components/items/describe'
import { wordRegimen, wordSpan, wordTimeChoice } from '../../../components/items/doseWords'
import { useDoseDay } from '../../../components/items/useDoseDay'
import { CheckboxIcon, Group, Text, Touchable } from '../../../components/ui'
import { space } from '../../../constants/theme'
import { useSection, type OpenSection } from '../../../hooks/useVault'
import { t } from '../../../i18n'
import { joinParts } from '../../../i18n/format'
import type { ScreenProps } from '../../../navigation/routes'
import { useSaveDoses } from './useSaveDoses'

/** Enough to fill a tablet. The other rows are drawn once these show. */
const ROWS_DRAWN_FIRST = 12

function GridRow({
  name,
  line: { item, from, period, isPlanned },
  today,
}: {
  name: string
  line: GridLine
  today: Day
}): ReactElement {
  const { value: chosen, setValue } = useFormField<TimeChoice[]>(name)
  const title = wordTitle(item, from)
  const regimen = joinParts(wordRegimen(period), (period.from ?? '') > today && wordSpan(period, today))
  const spokenName = isPlanned ? joinParts(title, wordSpan({ from }, today)) : item.data.name
  const before = choicesIn(period.times)
  const lacksAmount = choicesWithAmount(period.times).length > 0 && chosen.some((choice) => !before.includes(choice))

  return (
    <View role="group" aria-label={title} style={styles.row}>
      <View style={styles.words}>
        <Text variant="title">{title}</Text>
        {regimen !== '' && <Text variant="caption">{regimen}</Text>}
      </View>
      <View style={styles.cells}>
        {TIME_CHOICES.map((choice) => (
          <Touchable
            key={choice}
            role="checkbox"
            aria-checked={chosen.includes(choice)}
            aria-label={t('dosing.grid.cell', { name: spokenName, time: wordTimeChoice(choice) })}
            onPress={() => setValue(toggleChoice(chosen, choice))}
            style={styles.cell}
          >
            <CheckboxIcon checked={chosen.includes(choice)} />
            <Text variant="caption" ink={chosen.includes(choice) ? 'primary' : 'muted'}>
              {wordTimeChoice(choice)}
            </Text>
          </Touchable>
        ))}
      </View>
      {from > today && !sameValue(chosen, before) && (
        <View role="status" style={styles.words}>
          {!isPlanned && (
            <Text variant="caption" ink="attention">
              {t('dosing.grid.fromTomorrow')}
            </Text>
          )}
          {lacksAmount && (
            <Text variant="caption" ink="attention">
              {t('dosing.grid.noAmount')}
            </Text>
          )}
        </View>
      )}
    </View>
  )
}

function TimesGrid({ open: { section, relative, content } }: { open: OpenSection }): ReactElement {
  const today = useDoseDay(relative.timeZone)
  const saveDoses = useSaveDoses(section.id)
  const [lines] = useState(() => gridLines(content, today))
  const drawnCount = useDeferredValue(lines.length, ROWS_DRAWN_FIRST)

  return (
    <FormScreen
      title={t('dosing.grid.title')}
      initialValues={{ rows: lines.map(({ period }) => choicesIn(period.times)) }}
      onSave={({ rows }) => saveDoses(gridEdits(lines, rows), t('dosing.grid.saved'))}
    >
      <Text>{t(lines.length > 0 ? 'dosing.grid.intro' : 'itemLists.noneUnder.active.title')}</Text>
      <Group>
        {lines.slice(0, drawnCount).map((line, index) => (
          <GridRow key={index} name={`rows.${index}`} line={line} today={today} />
        ))}
      </Group>
    </FormScreen>
  )
}

/** Sets the times of all medicines at once. */
export function DoseTimesScreen({ route }: ScreenProps<'DoseTimes'>): ReactElement | undefined {
  const open = useSection(route.params.sectionId)
  return open && <TimesGrid open={open} />
}

const styles = StyleSheet.create({
  row: { gap: space.xs, paddingVertical: space.md },
  words: { paddingHorizontal: space.lg },
  cells: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: space.xs },
  cell: { flexGrow: 1, alignItems: 'center', paddingVertical: space.xs },
})
