import type { Occurrence } from '@tendfold/core/calendar'
import type { Relative } from '@tendfold/core/vault'
import type { ReactElement } from 'react'
import { t } from '../../../i18n'
import { CopyRow } from '../../deviceCopy/AppointmentCopy'
import { LinkedContactRow, useLinkedContact } from '../../items'
import { RemindersRow } from '../../reminders/RemindersRow'
import { Card, Group, GroupHeading, Row, Text } from '../../ui'

interface AppointmentFactsProps {
  occurrence: Occurrence
  relative: Relative
  /** One that is over neither rings nor gets a new copy. */
  isOver: boolean
}

export function AppointmentFacts({ occurrence, relative, isOver }: AppointmentFactsProps): ReactElement {
  const { location, contactId, notes } = occurrence.details
  const contact = useLinkedContact(relative.id, contactId)
  return (
    <>
      <Group>
        {location !== '' && <Row icon="map-pin" title={location} />}
        {contact && <LinkedContactRow profileId={relative.id} contactId={contact.id} />}
        {!isOver && <RemindersRow occurrence={occurrence} />}
        {!isOver && <CopyRow relative={relative} appointmentId={occurrence.appointment.id} />}
      </Group>
      {notes !== '' && (
        <>
          <GroupHeading>{t('appointment.fields.notes')}</GroupHeading>
          <Card>
            <Text selectable>{notes}</Text>
          </Card>
        </>
      )}
    </>
  )
}
