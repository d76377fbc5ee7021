import { doseDayOf, isReady, itemsOfType, unreadableItems } from '@tendfold/core/items'
import { compartmentsOn, doseClockOf, givenAsNeededOn, plannedOn } from '@tendfold/core/pillBox'
import { wallClockAt, type Day } from '@tendfold/core/time'
import { useState, type ReactElement, type ReactNode } from 'react'
import { useViewpoint } from '../../components/calendar/useViewpoint'
import { Columns, Page } from '../../components/layout'
import { SectionScreen } from '../../components/sections/SectionScreen'
import { CompartmentCard } from '../../components/today/CompartmentCard'
import { DayStepper } from '../../components/today/DayStepper'
import { DoseSettings } from '../../components/today/DoseSettings'
import { AsNeeded, Untimed } from '../../components/today/OtherMedicines'
import { RecordConflicts } from '../../components/today/RecordConflicts'
import { StaleNotice } from '../../components/today/StaleNotice'
import { Blank, Callout, Loading } from '../../components/ui'
import type { OpenSection } from '../../hooks/useVault'
import { t } from '../../i18n'

function Doses({ open, day, isAhead }: { open: OpenSection; day: Day; isAhead: boolean }): ReactElement {
  const { content } = open
  const compartments = compartmentsOn(content, day)
  const records = [...compartments.flatMap((each) => each.records), ...givenAsNeededOn(content, day)]
  const isEmpty = records.length === 0 && Object.values(plannedOn(content, day)).every(({ length }) => length === 0)
  const doseClock = doseClockOf(content)
  return (
    <Columns>
      <>
        {unreadableItems(content).length > 0 && <Callout message={t('pillBox.unreadable')} />}
        {isEmpty && (
          <Blank icon="sun" tone="medical" title={t('pillBox.emptyTitle')} message={t('pillBox.emptyMessage')} />
        )}
        {compartments.map((compartment) => (
          <CompartmentCard key={`${day}/${compartment.time}`} open={open} compartment={compartment} isAhead={isAhead} />
        ))}
      </>
      <>
        <AsNeeded open={open} day={day} isAhead={isAhead} />
        <Untimed open={open} day={day} />
        <RecordConflicts open={open} records={doseClock ? [...records, doseClock] : records} />
        {itemsOfType(content, 'medication').length > 0 && <DoseSettings open={open} />}
      </>
    </Columns>
  )
}

interface TodayViewProps {
  open: OpenSection
  top: ReactNode
  opensOn?: Day
}

/** The pill box: what is taken at each time of one day, and what was recorded as given. */
export function TodayView({ open, top, opensOn }: TodayViewProps): ReactElement {
  const viewpoint = useViewpoint(open.relative)
  const today = doseDayOf(wallClockAt(viewpoint.now, viewpoint.relativeZone))
  // A choice of day lasts only until the day turns, so a phone left open overnight never shows yesterday's ticks.
  const [choice, setChoice] = useState({ day: opensOn ?? today, madeOn: today })
  const day = choice.madeOn === today ? choice.day : today
  return (
    <SectionScreen open={open}>
      <Page wide pullToSync>
        {top}
        <StaleNotice open={open} />
        <DayStepper day={day} viewpoint={viewpoint} onChange={(chosen) => setChoice({ day: chosen, madeOn: today })} />
        {isReady(open.content, day) ? <Doses open={open} day={day} isAhead={day > today} /> : <Loading />}
      </Page>
    </SectionScreen>
  )
}
