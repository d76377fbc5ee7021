import { change } from '@tendfold/core/items'
import { doubleDosesIn, type Compartment } from '@tendfold/core/pillBox'
import type { Relative } from '@tendfold/core/vault'
import { useEffect, useEffectEvent } from 'react'
import { useServices } from '../../hooks/useServices'
import { useVault } from '../../hooks/useVault'
import { t } from '../../i18n'
import { formatDay } from '../../i18n/format'
import { nameGiving, wordGiven } from '../items/givingWords'
import { useWordAuthor } from '../items/useWordAuthor'
import { attempt, confirm } from '../overlays'
import { showDoses } from './showDoses'

/**
 * Tells the user, wherever they are in the app, that a dose which they recorded has a second record. It then marks
 * their record, which stops it being said again and puts it in everyone else's What changed.
 */
export function useDoubleDoseAlert(): void {
  const vault = useVault()
  const wordAuthor = useEffectEvent(useWordAuthor())
  const { clock, lifecycle } = useServices()

  useEffect(() => {
    const told = new Set<string>()

    async function tell({ id, displayName, timeZone }: Relative, { day, time, doubles }: Compartment): Promise<void> {
      const words = { what: nameGiving({ time }), name: displayName, day: formatDay(day, 'weekdayMonthDay') }
      const lines = doubles.map((record) => wordGiven(record, (author) => wordAuthor(author), timeZone))
      const isWanted = await confirm({
        title: t('pillBox.double.title'),
        message: [t('pillBox.double.message', words), '', ...lines].join('\n'),
        confirmLabel: t('pillBox.double.open'),
        cancelLabel: t('common.notNow'),
        isWarning: true,
      })
      if (isWanted) showDoses(id, day)
    }

    function check(): void {
      // In the background nobody would see the question, and the mark would stop the notification that tells them.
      if (lifecycle.current() !== 'active') return
      const doubles = doubleDosesIn(vault.store.getState(), vault.accountId, clock.now())
      for (const { relative, section, compartment, own } of doubles) {
        if (own.every(({ id }) => told.has(id))) continue
        for (const { id } of own) told.add(id)
        void tell(relative, compartment)
        const marks = own.map((record) => change(record, { recordedTwice: true }))
        if (section.role !== 'viewer') void attempt(vault.save(section.id, marks))
      }
    }

    check()
    const stops = [
      lifecycle.onChange(check),
      vault.store.subscribe(({ contents }, before) => contents !== before.contents && check()),
    ]
    return () => stops.forEach((stop) => stop())
  }, [vault, clock, lifecycle])
}
