import { findOccurrence, type Occurrence } from '@tendfold/core/calendar'
import type { ReactElement } from 'react'
import { AttachmentStrip } from '../../components/attachments'
import { AppointmentConflicts } from '../../components/calendar/detail/AppointmentConflicts'
import { AppointmentFacts } from '../../components/calendar/detail/AppointmentFacts'
import { AppointmentHeading } from '../../components/calendar/detail/AppointmentHeading'
import { DeleteAppointment } from '../../components/calendar/detail/DeleteAppointment'
import { useViewpoint } from '../../components/calendar/useViewpoint'
import { CopyNotice } from '../../components/deviceCopy/CopyNotice'
import { useIsCopied } from '../../components/deviceCopy/useCopyState'
import { Page, Screen } from '../../components/layout'
import { ReminderNotice } from '../../components/reminders/ReminderNotice'
import { Button } from '../../components/ui'
import { useSection, type OpenSection } from '../../hooks/useVault'
import { t } from '../../i18n'
import type { ScreenProps } from '../../navigation/routes'
import { MissingItemScreen } from '../items/MissingItemScreen'

function AppointmentPage({ open, occurrence }: { open: OpenSection; occurrence: Occurrence }): ReactElement {
  const { section, relative, isOwner } = open
  const { appointment } = occurrence
  const viewpoint = useViewpoint(relative)
  const isCopied = useIsCopied(relative.id, appointment.id)
  const isOver = occurrence.endAt <= viewpoint.now
  return (
    <Page pullToSync>
      <AppointmentHeading occurrence={occurrence} viewpoint={viewpoint} />
      <AppointmentConflicts open={open} appointment={appointment} />
      {!isOver && <ReminderNotice />}
      {!isOver && isCopied && <CopyNotice />}
      <AppointmentFacts occurrence={occurrence} relative={relative} isOver={isOver} />
      <AttachmentStrip sectionId={section.id} parentId={appointment.id} />
      {isOwner && <DeleteAppointment occurrence={occurrence} />}
    </Page>
  )
}

export function AppointmentScreen({ route, navigation }: ScreenProps<'Appointment'>): ReactElement | null {
  const { sectionId, appointmentId, originalDate } = route.params
  const open = useSection(sectionId)
  if (!open) return null
  const occurrence = findOccurrence(open.content, appointmentId, originalDate)
  if (!occurrence) return <MissingItemScreen content={open.content} itemId={appointmentId} />
  const edit = (): void => navigation.navigate('AppointmentEdit', route.params)
  return (
    <Screen
      title={t('appointment.title')}
      right={open.canEdit && <Button look="plain" label={t('common.edit')} onPress={edit} />}
    >
      <AppointmentPage open={open} occurrence={occurrence} />
    </Screen>
  )
}
