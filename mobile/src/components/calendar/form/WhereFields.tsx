import type { ItemData } from '@tendfold/core/items'
import { useFormikContext } from 'formik'
import type { ReactElement } from 'react'
import { t } from '../../../i18n'
import { TextField } from '../../form'
import { ContactField } from '../../items'
import { linkedContact } from '../../items/linkedContact'
import { useDirectory } from '../../items/useDirectory'
import type { AppointmentValues } from './useAppointmentForm'

function placeOf(contact: ItemData<'contact'> | undefined): string {
  const lines = [contact?.organization ?? '', ...(contact?.address ?? '').split('\n')].map((line) => line.trim())
  return [...new Set(lines.filter(Boolean))].join(', ')
}

/** Choosing a contact fills in the place, unless the user has typed one of their own. */
export function WhereFields({ profileId }: { profileId: string }): ReactElement {
  const { values, setFieldValue } = useFormikContext<AppointmentValues>()
  const directory = useDirectory(profileId)
  const former = linkedContact(directory, values.contactId)
  const isTyped = !['', placeOf(former?.data)].includes(values.location.trim())
  return (
    <>
      <ContactField
        name="contactId"
        label={t('appointment.fields.contactId')}
        profileId={profileId}
        onChosen={isTyped ? undefined : (contact) => setFieldValue('location', placeOf(contact))}
      />
      <TextField name="location" label={t('appointment.fields.location')} autoCapitalize="words" />
    </>
  )
}
