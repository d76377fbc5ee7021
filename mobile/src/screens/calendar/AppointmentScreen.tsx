import { followId, isReady } from '@tendfold/core/items'
import { useIsFocused } from '@react-navigation/native'
import { findOccurrenceOrDropped, isGoingAhead, type Occurrence } from '@tendfold/core/calendar'
import { useEffect, useRef, type ReactElement, type RefObject } from 'react'
import type { ScrollView } from 'react-native'
import { AppointmentConflicts } from '../../components/calendar/detail/AppointmentConflicts'
import { AppointmentFacts } from '../../components/calendar/detail/AppointmentFacts'
import { AppointmentHeading } from '../../components/calendar/detail/AppointmentHeading'
import { DeleteAppointment } from '../../components/calendar/detail/DeleteAppointment'
import { Questions } from '../../components/calendar/detail/Questions'
import { VisitFiles } from '../../components/calendar/detail/VisitFiles'
import { VisitNotes } from '../../components/calendar/detail/VisitNotes'
import { VisitPlans } from '../../components/calendar/detail/VisitPlans'
import { useViewpoint } from '../../components/calendar/useViewpoint'
import { CopyNotice } from '../../components/deviceCopy/CopyNotice'
import { useIsCopied } from '../../components/deviceCopy/useCopyState'
import { EarlierVersionsButton } from '../../components/history/EarlierVersionsButton'
import { UnseenChanges } from '../../components/history/UnseenChanges'
import { LastChanged } from '../../components/items/LastChanged'
import { Columns, Page, Screen } from '../../components/layout'
import { ReminderNotice } from '../../components/reminders/ReminderNotice'
import { Button, Callout } from '../../components/ui'
import { useSection, type OpenSection } from '../../hooks/useVault'
import { t } from '../../i18n'
import type { ScreenProps } from '../../navigation/routes'
import { MissingItemScreen } from '../items/MissingItemScreen'

/**
 * Scrolls to the top when `plan` changes. A visit is moved or cancelled from the bottom of the page, but the result
 * shows at the top.
 */
function useTopAfterChange(plan: string): RefObject<ScrollView | null> {
  const page = useRef<ScrollView>(null)
  const shown = useRef(plan)
  const isFocused = useIsFocused()
  useEffect(() => {
    if (!isFocused || shown.current === plan) return
    shown.current = plan
    page.current?.scrollTo({ y: 0 })
  }, [isFocused, plan])
  return page
}

function AppointmentPage({ open, occurrence }: { open: OpenSection; occurrence: Occurrence }): ReactElement {
  const { relative } = open
  const { appointment, status, startAt, problem } = occurrence
  const page = useTopAfterChange(`${status}/${startAt}`)
  const viewpoint = useViewpoint(relative)
  const isCopied = useIsCopied(relative.id, appointment.id)
  const isOver = occurrence.endAt <= viewpoint.now
  const isAhead = !isOver && isGoingAhead(occurrence)
  const visit = { open, occurrence, viewpoint, isOver, isAhead }

  return (
    <Page ref={page} wide pullToSync>
      <Columns>
        <>
          <AppointmentHeading {...visit} />
          {problem && <Callout message={t(`visit.problem.${problem}`, { name: relative.displayName })} />}
          <AppointmentConflicts {...visit} />
          <UnseenChanges item={appointment} visit={occurrence} />
          {isAhead && <ReminderNotice />}
          {isAhead && isCopied && <CopyNotice />}
          <AppointmentFacts {...visit} />
        </>
        <>
          <Questions {...visit} />
          <VisitNotes {...visit} />
          <VisitFiles {...visit} />
          {open.canEdit && <VisitPlans {...visit} />}
          <LastChanged item={appointment} parts={occurrence.records} />
          <EarlierVersionsButton item={appointment} visit={occurrence} />
          {open.isOwner && <DeleteAppointment {...visit} />}
        </>
      </Columns>
    </Page>
  )
}

export function AppointmentScreen({ route, navigation }: ScreenProps<'Appointment'>): ReactElement | null {
  const { sectionId, appointmentId: openedId, originalDate } = route.params
  const open = useSection(sectionId)
  if (!open) return null
  const appointmentId = followId(open.content, openedId)?.id ?? openedId
  const occurrence = findOccurrenceOrDropped(open.content, appointmentId, originalDate)
  // Wait until the whole section is decrypted: a record still to come may move or cancel this visit.
  if (!occurrence || !isReady(open.content, occurrence.timing.day))
    return <MissingItemScreen content={open.content} itemId={appointmentId} />
  const edit = (): void => navigation.navigate('AppointmentEdit', { sectionId, appointmentId, originalDate })
  const canEdit = open.canEdit && occurrence.status !== 'dropped'
  return (
    <Screen
      title={t('appointment.title')}
      right={canEdit && <Button look="plain" label={t('common.edit')} onPress={edit} />}
    >
      <AppointmentPage open={open} occurrence={occurrence} />
    </Screen>
  )
}
