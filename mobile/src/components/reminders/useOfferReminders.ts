import { useEffect, useEffectEvent } from 'react'
import { useStore } from 'zustand'
import { useSession, useVaultState } from '../../hooks/useVault'
import { t } from '../../i18n'
import { attempt, confirm } from '../overlays'
import { useAllowReminders } from './useAllowReminders'

/**
 * Asks to turn notifications on when the first shared appointment arrives. Someone who only receives appointments never
 * sets a reminder, and would otherwise never be asked.
 */
export function useOfferReminders(): void {
  const { vault, calendar } = useSession()
  const allow = useAllowReminders()
  const isUnasked = useStore(calendar.status, (state) => state.reminders === 'notAsked')
  const wasOffered = useVaultState((state) => state.settings.remindersOffered)
  const shared = useVaultState((state) => state.relatives.find(({ owned, sections }) => !owned && sections.calendar))
  const isDue = isUnasked && !wasOffered && shared !== undefined

  const offer = useEffectEvent(async (): Promise<void> => {
    await vault.updateSettings({ remindersOffered: true })
    const isWanted = await confirm({
      title: t('reminders.offer.title', { name: shared?.displayName ?? '' }),
      message: t('reminders.offer.message'),
      confirmLabel: t('reminders.notice.allow'),
      cancelLabel: t('common.notNow'),
    })
    if (isWanted) allow()
  })

  useEffect(() => {
    if (isDue) void attempt(offer())
  }, [isDue])
}
