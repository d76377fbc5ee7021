import { earlierDrivers, needsRideEdit, rideEdit } from '@tendfold/core/calendar'
import { useOwnName } from '../../../hooks/useOwnName'
import { useVault } from '../../../hooks/useVault'
import { t } from '../../../i18n'
import { askText, choose, type Choice } from '../../overlays'
import { useSaveEdits } from '../../../hooks/useSaveEdits'
import type { Visit } from './visit'

const NAMES_OFFERED = 6

type Action = () => Promise<unknown>

interface Ride {
  isMine: boolean
  take: Action
  nameSomeone: Action
  markNotNeeded: Action
  /** Offers whatever can be done from the ride's present state. */
  showChoices: Action
}

export function useRide({ open, occurrence, isOver }: Visit): Ride {
  const { accountId } = useVault()
  const ownName = useOwnName()
  const save = useSaveEdits(open.section.id)
  const { ride, details } = occurrence
  const driver = ride.state === 'taken' ? ride.driver : undefined
  const isMine = driver?.accountId === accountId

  async function take(): Promise<void> {
    const name = await ownName()
    if (name !== undefined) await save([rideEdit(occurrence, { name, accountId })])
  }

  async function nameSomeone(): Promise<void> {
    const name = await askText({
      title: t('ride.who'),
      label: t('ride.name'),
      confirmLabel: t('common.save'),
      suggestions: earlierDrivers(open.content).slice(0, NAMES_OFFERED),
      input: { autoCapitalize: 'words', autoCorrect: false },
      validate: (typed) => (typed === '' ? t('ride.nameRequired') : undefined),
    })
    if (name !== undefined) await save([rideEdit(occurrence, { name })])
  }

  const takeOff: Action = () => save([rideEdit(occurrence, null)], t('ride.takenOff'))
  const markNeeded: Action = () => save([needsRideEdit(occurrence, true)])
  const markNotNeeded: Action = () => save([needsRideEdit(occurrence, false)], t('ride.markedNotNeeded'))

  async function showChoices(): Promise<void> {
    const choices: Choice<Action>[] = []
    const addChoice = (value: Action, icon: Choice<Action>['icon'], title: string): void =>
      void choices.push({ value, icon, title })
    if (!isMine && !isOver) addChoice(take, 'user-check', t('ride.take', { name: open.relative.displayName }))
    addChoice(nameSomeone, 'users', t('ride.someoneElse'))
    if (driver) addChoice(takeOff, 'user-x', isMine ? t('ride.stepBack') : t('ride.takeOff', { name: driver.name }))
    if (details.needsRide) addChoice(markNotNeeded, 'slash', t('ride.notNeeded'))
    else if (!driver) addChoice(markNeeded, 'help-circle', t('ride.needed'))
    const chosen = await choose(t('ride.who'), choices)
    await chosen?.()
  }

  return { isMine, take, nameSomeone, markNotNeeded, showChoices }
}
