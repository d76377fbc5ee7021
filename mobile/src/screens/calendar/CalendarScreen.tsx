import type { Day } from '@tendfold/core/time'
import { useState, type ReactElement } from 'react'
import { AgendaView } from '../../components/calendar/agenda/AgendaView'
import { SearchView } from '../../components/calendar/agenda/SearchView'
import { useImportCalendar } from '../../components/calendar/import'
import { MonthView } from '../../components/calendar/month/MonthView'
import { useViewpoint } from '../../components/calendar/useViewpoint'
import { todayOf } from '../../components/calendar/when'
import { CopyNotice } from '../../components/deviceCopy/CopyNotice'
import { SectionScreen } from '../../components/sections/SectionScreen'
import { ReminderNotice } from '../../components/reminders/ReminderNotice'
import { ChipChoice, IconButton } from '../../components/ui'
import { useSection, type OpenSection } from '../../hooks/useVault'
import { t } from '../../i18n'
import { useAppNavigation } from '../../navigation/routes'

const VIEWS = ['upcoming', 'past', 'month'] as const

function OpenCalendar({ open }: { open: OpenSection }): ReactElement {
  const navigation = useAppNavigation()
  const viewpoint = useViewpoint(open.relative)
  const importFile = useImportCalendar(open)
  const [view, setView] = useState<(typeof VIEWS)[number]>('upcoming')
  const [searching, setSearching] = useState(false)
  const [chosenDay = todayOf(viewpoint), chooseDay] = useState<Day>()
  const options = VIEWS.map((value) => ({ value, label: t(`agenda.${value}.name`) }))

  function add(): void {
    const day = view === 'month' && !searching ? chosenDay : undefined
    navigation.navigate('AppointmentEdit', { sectionId: open.section.id, day })
    // A search or the Past view would hide the new appointment when the user comes back.
    setSearching(false)
    if (view === 'past') setView('upcoming')
  }

  const header = (
    <>
      <ReminderNotice />
      <CopyNotice />
      <ChipChoice label={t('agenda.show')} options={options} value={view} onChange={setView} />
    </>
  )
  const shared = { open, viewpoint, header }
  const searchButton = (
    <IconButton
      icon={searching ? 'x' : 'search'}
      label={t(searching ? 'agenda.closeSearch' : 'agenda.search')}
      onPress={() => setSearching(!searching)}
    />
  )
  return (
    <SectionScreen
      open={open}
      right={searchButton}
      more={open.canEdit ? [{ icon: 'download', title: t('calendarImport.open'), value: importFile }] : []}
      add={{ label: t('agenda.add'), onPress: add }}
    >
      {searching ? (
        <SearchView open={open} viewpoint={viewpoint} />
      ) : view === 'month' ? (
        <MonthView {...shared} chosen={chosenDay} onChoose={chooseDay} />
      ) : (
        <AgendaView key={view} {...shared} view={view} onAdd={add} />
      )}
    </SectionScreen>
  )
}

export function CalendarScreen({ sectionId }: { sectionId: string }): ReactElement | null {
  const open = useSection(sectionId)
  return open ? <OpenCalendar open={open} /> : null
}
