import { readingTables, type ReadingTable } from '@tendfold/core/items'
import { addDays, wallClockAt, weekStart, type Day } from '@tendfold/core/time'
import type { Relative } from '@tendfold/core/vault'
import { useState, type ReactElement } from 'react'
import { Page, Screen } from '../../components/layout'
import { choose } from '../../components/overlays'
import { emergencySheet } from '../../components/sheets/emergencySheet'
import { cardFilesIn, cardsBlock } from '../../components/sheets/insuranceCards'
import { medicationSheet } from '../../components/sheets/medicationSheet'
import { READINGS_ON_A_PAGE, readingsSheet } from '../../components/sheets/readingsSheet'
import { usePrint } from '../../components/sheets/usePrint'
import { weekSheet, wordWeek } from '../../components/sheets/weekSheet'
import { Callout, Group, Loading, Row, SwitchRow, Text } from '../../components/ui'
import { useNow } from '../../hooks/useNow'
import { useFirstWeekday } from '../../hooks/usePhoneSettings'
import { useContent, useRelative } from '../../hooks/useVault'
import { t } from '../../i18n'
import type { ScreenProps } from '../../navigation/routes'

/** How many of the latest readings to print. It asks only if they would not fit on one page. */
async function chooseHowMany({ name, readings: { length: count } }: ReadingTable): Promise<number | undefined> {
  if (count <= READINGS_ON_A_PAGE) return count
  return choose(name, [
    { title: t('printing.latestReadings', { most: READINGS_ON_A_PAGE }), value: READINGS_ON_A_PAGE },
    { title: t('printing.allReadings', { total: count }), value: count },
  ])
}

function SheetChoices({ relative }: { relative: Relative }): ReactElement {
  const { isBusy, problem, print } = usePrint(relative)
  const [withCards, setWithCards] = useState(false)
  const medical = useContent(relative.sections.medical?.id)
  const tables = medical.loaded ? readingTables(medical) : []
  const today = wallClockAt(useNow(), relative.timeZone).day
  const nextWeek = addDays(weekStart(today, useFirstWeekday()), 7)

  const printEmergency = (): Promise<void> => print(['medical', 'directory', 'documents'], emergencySheet)
  const printMedications = (): Promise<void> =>
    print(['medical', 'directory'], async (source) =>
      medicationSheet(source, withCards ? await cardsBlock(source.medical, source.readPictures) : undefined)
    )
  async function printReadings(table: ReadingTable): Promise<void> {
    const most = await chooseHowMany(table)
    if (most) await print(['medical'], (source) => readingsSheet(source, table, most))
  }
  function weekRow(title: string, firstDay: Day): ReactElement | undefined {
    const section = relative.sections.calendar
    if (!section) return undefined
    const printWeek = (): Promise<void> =>
      print(['calendar'], ({ calendar, now }) => weekSheet({ relative, section, content: calendar }, firstDay, now))
    return <Row icon="calendar" tone="calendar" title={title} subtitle={wordWeek(firstDay)} onPress={printWeek} />
  }

  if (isBusy) return <Loading label={t('printing.preparing')} />
  return (
    <Page>
      <Text ink="muted">{t('printing.intro', { name: relative.displayName })}</Text>
      {!!problem && <Callout tone="danger" message={problem} />}
      <Group>
        <Row
          icon="alert-circle"
          tone="danger"
          title={t('sheets.emergency.title')}
          subtitle={t('printing.emergency')}
          onPress={printEmergency}
        />
      </Group>
      <Group>
        <Row
          icon="list"
          tone="medical"
          title={t('sheets.medications.title')}
          subtitle={t('printing.medications')}
          onPress={printMedications}
        />
        {cardFilesIn(medical).length > 0 && (
          <SwitchRow title={t('printing.withCards')} value={withCards} onChange={setWithCards} />
        )}
      </Group>
      <Group heading={t('printing.week')} footnote={t('printing.weekNote')}>
        {weekRow(t('printing.fromToday'), today)}
        {weekRow(t('printing.nextWeek'), nextWeek)}
      </Group>
      <Group heading={t('sheets.readings.title')}>
        {tables.map((table) => (
          <Row
            key={table.key}
            icon="activity"
            tone="medical"
            title={table.name}
            subtitle={t('printing.readings', { count: table.readings.length })}
            onPress={() => printReadings(table)}
          />
        ))}
        {tables.length === 0 && (
          <Row
            titleInk="muted"
            title={t(medical.loaded ? 'printing.noReadings' : 'emergency.partial')}
            subtitle={t('printing.readingsNote')}
          />
        )}
      </Group>
    </Page>
  )
}

export function PrintScreen({ route }: ScreenProps<'Print'>): ReactElement | null {
  const relative = useRelative(route.params.profileId)
  if (!relative?.owned) return null
  return (
    <Screen title={t('printing.title')}>
      <SheetChoices relative={relative} />
    </Screen>
  )
}
