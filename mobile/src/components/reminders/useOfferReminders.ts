import { DATED_SECTION_KINDS } from '@tendfold/core/schedule'
import { useEffect, useEffectEvent } from 'react'
import { useStore } from 'zustand'
import { useSession, useVaultState } from '../../hooks/useVault'
import { t } from '../../i18n'
import { attempt, confirm } from '../overlays'
import { useAllowReminders } from './useAllowReminders'

/**
 * Asks to turn notifications on when the first shared item that should ring arrives. Someone who only receives them
 * never sets a reminder, and would otherwise never be asked.
 */
export function useOfferReminders(): void {
  const { vault, calendar } = useSession()
  const allow = useAllowReminders()
  const isUnasked = useStore(calendar.status, (state) => state.reminders === 'notAsked')
  const wasOffered = useVaultState((state) => state.settings.remindersOffered)
  const received = useVaultState((state) => state.relatives).filter(({ owned }) => !owned)
  const shared =
    received.find(({ sections }) => sections.calendar) ??
    received.find(({ sections }) => DATED_SECTION_KINDS.some((kind) => sections[kind]))
  const isDue = isUnasked && !wasOffered && shared !== undefined

  const offer = useEffectEvent(async (): Promise<void> => {
    await vault.updateSettings({ remindersOffered: true })
    const words = shared?.sections.calendar ? 'offer' : 'dueOffer'
    const isWanted = await confirm({
      title: t(`reminders.${words}.title`, { name: shared?.displayName ?? '' }),
      message: t(`reminders.${words}.message`),
      confirmLabel: t('reminders.notice.allow'),
      cancelLabel: t('common.notNow'),
    })
    if (isWanted) allow()
  })

  useEffect(() => {
    if (isDue) void attempt(offer())
  }, [isDue])
}
