import { change, changeDose, periodsOf, takenOn, type Course, type DatedStart, type Dosing } from '@tendfold/core/items'
import { isCalendarDay, type Day } from '@tendfold/core/time'
import type { ReactElement } from 'react'
import { FormScreen } from '../../../components/form'
import { wordSpan } from '../../../components/items/doseWords'
import { choose } from '../../../components/overlays'
import { t } from '../../../i18n'
import { joinParts } from '../../../i18n/format'
import type { DoseFormProps } from './doseForm'
import {
  agreeOnAmounts,
  dosingOf,
  dosingProblems,
  nextDosingDraft,
  startOf,
  startProblems,
  type DosingDraft,
} from './dosingDraft'
import { DosingFields, MedicationCard, StartFields } from './DosingFields'
import { useSaveDoses } from './useSaveDoses'

/** Asks whether the changes after this one stay, if there are any. Undefined if the user backs out. */
async function agreeOnChange(course: Course, period: DatedStart & Dosing, today: Day): Promise<Course | undefined> {
  const keeping = changeDose(course, period, { keepsLater: true })
  const removing = changeDose(course, period, { keepsLater: false })
  const later = periodsOf(keeping).slice(periodsOf(removing).length)
  if (later.length === 0) return keeping
  return choose(
    t('dosing.laterChanges.title'),
    [
      { value: keeping, icon: 'check', title: t('dosing.laterChanges.keep') },
      { value: removing, icon: 'x', tone: 'danger', title: t('dosing.laterChanges.remove') },
    ],
    later.map((each) => joinParts(each.dose, wordSpan(each, today))).join('\n')
  )
}

export function ChangeDoseForm({ seen, today }: DoseFormProps): ReactElement {
  const saveDoses = useSaveDoses(seen.sectionId)
  const { period: former, startsOn = today } = takenOn(seen.data, today)

  function validate(draft: DosingDraft): Record<string, string | undefined> {
    const isStopped = isCalendarDay(draft.startDate) && takenOn(seen.data, draft.startDate).stop
    return {
      ...startProblems(draft, former, today),
      ...(isStopped && { startDate: t('dosing.problems.stopped') }),
      ...dosingProblems(draft),
    }
  }

  async function save(draft: DosingDraft): Promise<(() => void) | undefined> {
    const period = { ...startOf(draft, former, today), ...dosingOf(draft) }
    const patch = (await agreeOnAmounts(former, period)) && (await agreeOnChange(seen.data, period, today))
    return patch ? saveDoses([change(seen, patch)], t('dosing.change.saved')) : undefined
  }

  return (
    <FormScreen
      title={t('dosing.change.title')}
      initialValues={nextDosingDraft(former, startsOn)}
      validate={validate}
      onSave={save}
    >
      <MedicationCard seen={seen} today={today} />
      <StartFields former={former} today={today} />
      <DosingFields former={former} today={today} />
    </FormScreen>
  )
}
