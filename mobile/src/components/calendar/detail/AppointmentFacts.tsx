import type { ReactElement } from 'react'
import { useServices } from '../../../hooks/useServices'
import { t } from '../../../i18n'
import { CopyRow } from '../../deviceCopy/AppointmentCopy'
import { LinkedContactRow } from '../../items'
import { linkedContact } from '../../items/linkedContact'
import { useDirectory } from '../../items/useDirectory'
import { toast } from '../../overlays'
import { RemindersRow } from '../../reminders/RemindersRow'
import { LinkedText } from '../../links/LinkedText'
import { Card, Group, GroupHeading, Row } from '../../ui'
import { splitPlace } from '../splitPlace'
import type { Visit } from './visit'

/** Opens the location in the maps app. A location that is a web link, as for a video visit, opens as a link. */
function PlaceRow({ place }: { place: string }): ReactElement {
  const { outside } = useServices()
  const isLink = /^https?:\/\/\S+$/i.test(place)
  const open = (): Promise<void> => (isLink ? outside.openUrl(place) : outside.openMaps(place))
  const { name, address } = splitPlace(place)
  return (
    <Row
      icon={isLink ? 'video' : 'map-pin'}
      title={isLink ? place : name}
      subtitle={isLink ? t('visit.openLink') : `${address}\n${t('visit.openMaps')}`.trim()}
      onPress={() => open().catch(() => toast(t('visit.cannotOpen')))}
    />
  )
}

export function AppointmentFacts({ open: { relative }, occurrence, isAhead }: Visit): ReactElement {
  const { location, contactId, notes } = occurrence.details
  const contact = linkedContact(useDirectory(relative.id), contactId)
  return (
    <>
      <Group>
        {location !== '' && <PlaceRow place={location} />}
        {contact && <LinkedContactRow contact={contact} />}
        {isAhead && <RemindersRow occurrence={occurrence} />}
        {isAhead && <CopyRow relative={relative} appointmentId={occurrence.appointment.id} />}
      </Group>
      {notes !== '' && (
        <>
          <GroupHeading>{t('appointment.fields.notes')}</GroupHeading>
          <Card>
            <LinkedText>{notes}</LinkedText>
          </Card>
        </>
      )}
    </>
  )
}
