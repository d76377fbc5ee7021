import type { ReactElement } from 'react'
import { t } from '../../i18n'
import { attempt } from '../overlays'
import { Button, Callout } from '../ui'
import { useChangeAlerts } from './useChangeAlerts'

/** Someone who does not hold a Calendar is asked about notifications nowhere else. It goes once they have answered. */
export function ChangeAlertOffer(): ReactElement | null {
  const { needsAsking, setOn } = useChangeAlerts()
  if (!needsAsking) return null
  return (
    <Callout icon="bell" title={t('reminders.changesOffer.title')} message={t('settings.reminders.changesHint')}>
      <Button look="outlined" label={t('reminders.changesOffer.accept')} onPress={() => attempt(setOn(true))} />
      <Button look="plain" label={t('reminders.changesOffer.decline')} onPress={() => attempt(setOn(false))} />
    </Callout>
  )
}
