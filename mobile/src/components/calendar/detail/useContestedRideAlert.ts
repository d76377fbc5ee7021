import { contestedRides, type Occurrence } from '@tendfold/core/calendar'
import type { VaultState } from '@tendfold/core/vault'
import { useEffect } from 'react'
import { useServices } from '../../../hooks/useServices'
import { useVault } from '../../../hooks/useVault'
import { t } from '../../../i18n'
import { formatDay } from '../../../i18n/format'
import { confirm } from '../../overlays'
import { routeTo } from '../occurrenceRoute'
import { isAppointmentShown, showAppointment } from './showAppointment'

/**
 * Someone who took a ride has no reason to open that visit again, so they are told wherever they are when another
 * answer arrives. It is said once in each run of the app, until somebody settles it.
 */
export function useContestedRideAlert(): void {
  const vault = useVault()
  const { clock } = useServices()

  useEffect(() => {
    const told = new Set<string>()

    async function tell(occurrence: Occurrence): Promise<void> {
      const isWanted = await confirm({
        title: t('visit.conflict.ride'),
        message: t('ride.contested', { title: occurrence.details.title, day: formatDay(occurrence.timing.day) }),
        confirmLabel: t('ride.openVisit'),
        cancelLabel: t('common.notNow'),
      })
      if (isWanted) showAppointment(routeTo(occurrence))
    }

    function check({ relatives, contents }: VaultState, before?: VaultState): void {
      for (const { sections } of relatives) {
        const sectionId = sections.calendar?.id ?? ''
        const content = contents[sectionId]
        if (!content?.loaded || content === before?.contents[sectionId]) continue
        const fresh = contestedRides(content, vault.accountId, clock.now()).filter(({ copy }) => !told.has(copy.id))
        for (const { copy, occurrence } of fresh) {
          told.add(copy.id)
          if (!isAppointmentShown(routeTo(occurrence))) void tell(occurrence)
        }
      }
    }

    check(vault.store.getState())
    return vault.store.subscribe(check)
  }, [vault, clock])
}
