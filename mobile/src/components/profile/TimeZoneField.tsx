import { wallClockAt } from '@tendfold/core/time'
import { useState, type ReactElement } from 'react'
import { useServices } from '../../hooks/useServices'
import { t } from '../../i18n'
import { formatTime, joinParts } from '../../i18n/format'
import { SheetField, useFormField } from '../form'
import { showSheet } from '../overlays'
import { Group, Row, SearchBox, Text } from '../ui'
import { describeZone, findZones } from './zoneNames'

/** Limited, because a sheet draws all of its rows at once. */
const MOST_SHOWN = 12

interface ZoneChoicesProps {
  chosen: string
  phoneZone: string
  now: number
  onChoose(zone: string): void
}

function ZoneChoices({ chosen, phoneZone, now, onChoose }: ZoneChoicesProps): ReactElement {
  const [query, setQuery] = useState('')
  const zones = findZones(query, [chosen, phoneZone], MOST_SHOWN)
  return (
    <>
      <SearchBox label={t('timeZone.search')} value={query} onChange={setQuery} />
      {zones.length === 0 && <Text>{t('timeZone.noMatch')}</Text>}
      <Group footnote={!query || zones.length === MOST_SHOWN ? t('timeZone.more') : undefined}>
        {zones.map((zone) => {
          const { name, country } = describeZone(zone)
          const time = t('timeZone.now', { time: formatTime(wallClockAt(now, zone).time) })
          const subtitle = joinParts(time, country, zone === phoneZone && t('timeZone.yours'))
          return (
            <Row
              key={zone}
              title={name}
              subtitle={subtitle}
              selected={zone === chosen}
              onPress={() => onChoose(zone)}
            />
          )
        })}
      </Group>
    </>
  )
}

/** `savedZone` is absent for a new relative, who has no appointments that a change could affect. */
export function TimeZoneField({ name, savedZone }: { name: string; savedZone?: string }): ReactElement {
  const { clock } = useServices()
  const { value, setValue } = useFormField<string>(name)
  const label = t('timeZone.label')
  const hint = t(savedZone && savedZone !== value ? 'timeZone.changed' : 'timeZone.hint')
  const pick = async (): Promise<void> => {
    const zone = await showSheet<string>(label, (close) => (
      <ZoneChoices chosen={value} phoneZone={clock.timeZone()} now={clock.now()} onChoose={close} />
    ))
    if (zone) setValue(zone)
  }
  return <SheetField label={label} hint={hint} words={describeZone(value).name} onPress={pick} />
}
