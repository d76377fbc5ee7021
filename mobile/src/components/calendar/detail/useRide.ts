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
  /** "Who is going?", or "Who went?" once the visit is over. */
  question: string
  take: Action
  nameSomeone: Action
  markNotNeeded: Action
  /** Offers whatever can be done from the ride's present state. */
  showChoices: Action
}

function wordTakingOff(name: string, isMine: boolean, isOver: boolean): string {
  if (isMine) return t(isOver ? 'ride.iDidNotGo' : 'ride.stepBack')
  return t(isOver ? 'ride.didNotGo' : 'ride.takeOff', { name })
}

export function useRide({ open, occurrence, isOver }: Visit): Ride {
  const { accountId } = useVault()
  const ownName = useOwnName()
  const save = useSaveEdits(open.section.id)
  const { ride, details } = occurrence
  const driver = ride.state === 'taken' ? ride.driver : undefined
  const isMine = driver?.accountId === accountId
  const question = t(isOver ? 'ride.whoWent' : 'ride.who')

  async function take(): Promise<void> {
    const name = await ownName()
    if (name !== undefined) await save([rideEdit(occurrence, { name, accountId })])
  }

  async function nameSomeone(): Promise<void> {
    const name = await askText({
      title: question,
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
    if (!isMine)
      addChoice(take, 'user-check', isOver ? t('ride.iWent') : t('ride.take', { name: open.relative.displayName }))
    addChoice(nameSomeone, 'users', t('ride.someoneElse'))
    if (driver) addChoice(takeOff, 'user-x', wordTakingOff(driver.name, isMine, isOver))
    if (!isOver && details.needsRide) addChoice(markNotNeeded, 'slash', t('ride.notNeeded'))
    else if (!isOver && !driver) addChoice(markNeeded, 'help-circle', t('ride.needed'))
    const chosen = await choose(question, choices)
    await chosen?.()
  }

  return { isMine, question, take, nameSomeone, markNotNeeded, showChoices }
}
