import { useServices } from '../../hooks/useServices'
import { useSession } from '../../hooks/useVault'
import { t } from '../../i18n'
import { ExplainedError } from '../../i18n/describeError'
import { choose } from '../overlays'

type Outcome = 'chosen' | 'denied' | 'backedOut'

/** Asks for permission and then for the calendar to copy to. With `ifMissing`, a choice that still holds is kept. */
export function useChooseCalendar(): (when: 'always' | 'ifMissing') => Promise<Outcome> {
  const { deviceCalendar } = useServices()
  const { vault, calendar } = useSession()

  return async (when) => {
    if ((await deviceCalendar.requestPermission()) !== 'granted') return 'denied'
    void calendar.reconcile()
    const current = vault.store.getState().settings.calendarId
    const choices = (await deviceCalendar.calendars()).map(({ id, title, source }) => ({
      value: id,
      title,
      subtitle: source,
      selected: id === current,
    }))
    if (choices.length === 0) throw new ExplainedError(t('deviceCopy.noCalendars'))
    if (when === 'ifMissing' && choices.some(({ selected }) => selected)) return 'chosen'
    const calendarId = await choose(t('deviceCopy.chooseTitle'), choices)
    if (calendarId === undefined) return 'backedOut'
    await vault.updateSettings({ calendarId })
    return 'chosen'
  }
}
