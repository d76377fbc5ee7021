import { saveOwnReminders } from '@tendfold/core/reminders'
import type { ReactElement } from 'react'
import { useVault, useVaultState } from '../../hooks/useVault'
import { t } from '../../i18n'
import { Labelled, useFormField, type FieldProps } from '../form'
import { attempt } from '../overlays'
import { Button, Callout } from '../ui'
import { OffsetList } from './OffsetList'
import { describeOffsets } from './offsetWords'

/** Says why the family's reminders may not ring on this phone. */
function NotForYou(): ReactElement | null {
  const appointmentId = useFormField<string>('id').value
  const vault = useVault()
  const own = useVaultState((state) => state.settings.ownReminders[appointmentId])
  const onlyMyVisits = useVaultState((state) => state.settings.onlyMyVisits)
  if (!own)
    return onlyMyVisits ? <Callout tone="neutral" icon="bell-off" message={t('reminders.form.onlyMine')} /> : null
  const message =
    own.length > 0 ? t('reminders.form.own', { offsets: describeOffsets(own) }) : t('reminders.form.muted')
  return (
    <Callout tone="neutral" icon="bell-off" message={message}>
      <Button
        look="outlined"
        label={t('reminders.own.useFamily')}
        onPress={() => attempt(saveOwnReminders(vault, appointmentId))}
      />
    </Callout>
  )
}

/** Edits the family's offsets in the appointment form. */
export function RemindersField({ name, label }: FieldProps): ReactElement {
  const { value: offsets, setValue, error, anchor } = useFormField<number[]>(name)
  const allDay = useFormField<boolean>('allDay').value
  return (
    <>
      <Labelled
        ref={anchor}
        label={label}
        hint={offsets.length === 0 ? t('reminders.noneHint') : undefined}
        error={error}
      >
        <OffsetList offsets={offsets} sort="visit" allDay={allDay} onChange={setValue} />
      </Labelled>
      {offsets.length > 0 && <NotForYou />}
    </>
  )
}
