import { doseDayOf, findItem, findLinked } from '@tendfold/core/items'
import {
  clockTimesOf,
  dayOfRecord,
  givenAtEdit,
  takenIn,
  givingEdit,
  momentIn,
  takenEdit,
  undoGivingEdit,
  wasTaken,
  type GivenMedicine,
  type Giving,
} from '@tendfold/core/pillBox'
import { instantOf, wallClockAt, type WallClock } from '@tendfold/core/time'
import { askNameIfShared } from '../../hooks/useOwnName'
import { showOutcome, useSaveEdits } from '../../hooks/useSaveEdits'
import { useServices } from '../../hooks/useServices'
import { useVault, type OpenSection } from '../../hooks/useVault'
import { t } from '../../i18n'
import { useAppNavigation } from '../../navigation/routes'
import { nameGiving, wordMedicine } from '../items/givingWords'
import { choose, type Choice } from '../overlays'
import { askTimes } from './askTimes'

/** Which dose a record is of. */
type Dose = Pick<Giving['data'], 'day' | 'time'>
type Action = Choice<() => unknown>

export interface GivingActions {
  give(dose: Dose, medicines: GivenMedicine[]): Promise<void>
  undo(record: Giving): Promise<unknown>
  correctTime(record: Giving): Promise<void>
  /** Offers all that can be done to one medicine of a time. `record` is the one that lists it, if any does. */
  offerFor(dose: Dose, medicine: GivenMedicine, record?: Giving): Promise<unknown>
}

/** What can be recorded in Today. Each action saves at once, and offers Undo. */
export function useGiving({ section, relative, content, canEdit }: OpenSection): GivingActions {
  const vault = useVault()
  const { clock } = useServices()
  const navigation = useAppNavigation()
  const save = useSaveEdits(section.id)
  const { timeZone } = relative
  const instantAt = ({ day, time }: WallClock): number => instantOf(day, time, timeZone)
  const now = (): WallClock => wallClockAt(clock.now(), timeZone)

  /** A dose with a set time belongs to its day, so only one taken as needed is asked for a date. */
  async function askWhen(dose: Dose, initial: WallClock): Promise<WallClock | undefined> {
    const asksDate = dose.time === 'asNeeded'
    const momentOf = (answer: WallClock): WallClock => (asksDate ? answer : momentIn(dose.day, answer.time))
    const time = { name: 'time', mode: 'time', label: t('pillBox.when.time') } as const
    const answer = await askTimes<keyof WallClock>({
      title: t('pillBox.when.title'),
      message: timeZone === clock.timeZone() ? undefined : t('pillBox.theirClock', { name: relative.displayName }),
      fields: asksDate ? [{ name: 'day', mode: 'date', label: t('pillBox.when.day') }, time] : [time],
      initial,
      validate: (typed) => (instantAt(momentOf(typed)) > clock.now() ? { time: t('pillBox.when.future') } : {}),
    })
    return answer && momentOf(answer)
  }

  /** A tap today means now. For an earlier day the app cannot know the time, so it asks. */
  async function timeOfGiving(dose: Dose): Promise<number | undefined> {
    if (dose.day === doseDayOf(now())) return clock.now()
    const usual = dose.time === 'asNeeded' ? now().time : clockTimesOf(content)[dose.time]
    const moment = await askWhen(dose, momentIn(dose.day, usual))
    return moment && instantAt(moment)
  }

  async function record(dose: Dose, medicines: GivenMedicine[], what: string, isTaken = true): Promise<void> {
    if (!(await askNameIfShared(vault, section.id))) return
    const givenAt = isTaken ? await timeOfGiving(dose) : clock.now()
    if (givenAt === undefined) return
    const { time } = dose
    const day = dayOfRecord(dose, wallClockAt(givenAt, timeZone))
    const id = vault.newId()
    const givenBy = { accountId: vault.accountId, name: vault.store.getState().settings.ownName }
    const notTaken = isTaken ? undefined : medicines.map(({ medicationId }) => medicationId)
    if (!(await save([givingEdit(id, { day, time, givenAt, givenBy, medicines, notTaken })]))) return
    const saved = findItem(vault.store.getState().contents[section.id] ?? content, 'giving', id)
    const outcome = t(isTaken ? 'pillBox.outcome.given' : 'pillBox.outcome.notTaken', { what })
    showOutcome(outcome, saved && (() => vault.save(section.id, [undoGivingEdit(saved)])))
  }

  function editsFor(dose: Dose, medicine: GivenMedicine, listedIn?: Giving): Action[] {
    const what = wordMedicine(medicine)
    const mark = (isTaken: boolean) => (): Promise<unknown> =>
      listedIn
        ? save(
            [takenEdit(listedIn, medicine, isTaken)],
            t(`pillBox.outcome.${isTaken ? 'given' : 'notTaken'}`, { what })
          )
        : record(dose, [medicine], what, isTaken)
    const giveOne: Action = {
      icon: 'check',
      title: t('pillBox.actions.giveOne'),
      value: () => record(dose, [medicine], what),
    }
    const notTaken: Action = { icon: 'slash', title: t('pillBox.actions.notTaken'), value: mark(false) }
    if (!listedIn) return [giveOne, notTaken]
    if (wasTaken(listedIn, medicine)) return [notTaken]
    if (takenIn(listedIn).length === 0) return [giveOne]
    return [giveOne, { icon: 'rotate-ccw', title: t('pillBox.actions.taken'), value: mark(true) }]
  }

  return {
    give: (dose, medicines) => record(dose, medicines, nameGiving({ time: dose.time, medicines })),
    undo: (wrong) => save([undoGivingEdit(wrong)], t('pillBox.outcome.undone')),
    async correctTime(wrong) {
      const moment = await askWhen(wrong.data, wallClockAt(wrong.data.givenAt, timeZone))
      if (moment) await save([givenAtEdit(wrong, moment, timeZone)], t('pillBox.outcome.timeCorrected'))
    },
    async offerFor(dose, medicine, listedIn) {
      const itemId = findLinked(content, 'medication', medicine.medicationId)?.id ?? medicine.medicationId
      const openPage = (): void => navigation.navigate('ItemDetail', { sectionId: section.id, itemId })
      if (!canEdit || dose.day > doseDayOf(now())) return openPage()
      const opening: Action = { icon: 'activity', title: t('pillBox.actions.open'), value: openPage }
      return (await choose(wordMedicine(medicine), [...editsFor(dose, medicine, listedIn), opening]))?.()
    },
  }
}
