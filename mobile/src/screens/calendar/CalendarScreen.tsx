import { countItems, unreadableItems } from '@tendfold/core/items'
import { useDeferredValue, useState, type ReactElement } from 'react'
import { EmptyAgenda } from '../../components/calendar/agenda/EmptyAgenda'
import { OccurrenceRow } from '../../components/calendar/agenda/OccurrenceRow'
import { AGENDA_VIEWS, useAgenda, type AgendaView } from '../../components/calendar/agenda/useAgenda'
import { useViewpoint } from '../../components/calendar/useViewpoint'
import { CopyNotice } from '../../components/deviceCopy/CopyNotice'
import { UnreadableRow } from '../../components/items'
import { CardList, SectionScreen } from '../../components/layout'
import { ReminderNotice } from '../../components/reminders/ReminderNotice'
import { ChipChoice, Group, SearchBox } from '../../components/ui'
import { useSection, type OpenSection } from '../../hooks/useVault'
import { t } from '../../i18n'
import { useAppNavigation } from '../../navigation/routes'

function OpenCalendar({ open }: { open: OpenSection }): ReactElement {
  const { section, relative, content, isOwner } = open
  const navigation = useAppNavigation()
  const viewpoint = useViewpoint(relative)
  const [view, setView] = useState<AgendaView>('upcoming')
  const [typed, setTyped] = useState('')
  const query = useDeferredValue(typed.trim())
  const { groups, showMore } = useAgenda(content, view, query, viewpoint)
  const views = AGENDA_VIEWS.map((value) => ({ value, label: t(`agenda.${value}.name`) }))

  function add(): void {
    navigation.navigate('AppointmentEdit', { sectionId: section.id })
    // A search left in place would hide the new appointment.
    setTyped('')
    setView('upcoming')
  }

  return (
    <SectionScreen open={open} add={{ label: t('agenda.add'), onPress: add }}>
      <CardList
        groups={groups}
        keyOf={({ key }) => key}
        renderRow={(occurrence) => <OccurrenceRow occurrence={occurrence} viewpoint={viewpoint} />}
        onEndReached={showMore}
        header={
          <>
            <ReminderNotice />
            <CopyNotice />
            {(countItems(content) > 0 || typed !== '') && (
              <SearchBox label={t('agenda.search')} value={typed} onChange={setTyped} />
            )}
            <ChipChoice label={t('agenda.show')} options={views} value={view} onChange={setView} />
          </>
        }
        footer={
          <Group>
            {unreadableItems(content).map((item) => (
              <UnreadableRow key={item.id} item={item} canDelete={isOwner} />
            ))}
          </Group>
        }
        empty={<EmptyAgenda open={open} view={view} searching={query !== ''} onAdd={add} />}
      />
    </SectionScreen>
  )
}

export function CalendarScreen({ sectionId }: { sectionId: string }): ReactElement | null {
  const open = useSection(sectionId)
  return open ? <OpenCalendar open={open} /> : null
}
