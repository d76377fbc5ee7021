import { TIMES_OF_DAY } from '@tendfold/core/items'
import { clockEdit, clockTimesOf, firstOutOfOrder } from '@tendfold/core/pillBox'
import { hasDoseReminders, saveDoseReminders } from '@tendfold/core/reminders'
import type { ReactElement } from 'react'
import { useSaveEdits } from '../../hooks/useSaveEdits'
import { useVault, useVaultState, type OpenSection } from '../../hooks/useVault'
import { t } from '../../i18n'
import { formatTime, joinParts } from '../../i18n/format'
import { wordTimeChoice } from '../items/doseWords'
import { attempt } from '../overlays'
import { ReminderNotice } from '../reminders/ReminderNotice'
import { useAllowReminders } from '../reminders/useAllowReminders'
import { Group, Row, SwitchRow } from '../ui'
import { askTimes } from './askTimes'

/** The foot of Today: this phone's dose reminders, and the times that the whole family shares. */
export function DoseSettings({ open: { section, relative, content, canEdit } }: { open: OpenSection }): ReactElement {
  const vault = useVault()
  const save = useSaveEdits(section.id)
  const allowReminders = useAllowReminders()
  const rings = useVaultState(({ settings }) => hasDoseReminders(settings, section.id))
  const times = clockTimesOf(content)

  async function setRings(isOn: boolean): Promise<void> {
    if ((await attempt(saveDoseReminders(vault, section.id, isOn))) && isOn) allowReminders()
  }

  async function changeClock(): Promise<void> {
    const chosen = await askTimes({
      title: t('pillBox.clock.title'),
      message: `${t('pillBox.theirClock', { name: relative.displayName })} ${t('pillBox.clock.message')}`,
      fields: TIMES_OF_DAY.map((name) => ({ name, mode: 'time', label: wordTimeChoice(name) })),
      initial: times,
      validate(answers) {
        const wrong = firstOutOfOrder(answers)
        return wrong ? { [wrong]: t('pillBox.clock.outOfOrder') } : {}
      },
    })
    if (chosen) await save([await clockEdit(vault, section.id, content, chosen)], t('pillBox.clock.saved'))
  }

  return (
    <>
      <Group heading={t('pillBox.settings')}>
        <SwitchRow
          icon="bell"
          title={t('pillBox.reminders.title')}
          subtitle={t('pillBox.reminders.hint')}
          value={rings}
          onChange={setRings}
        />
        <Row
          icon="clock"
          title={t('pillBox.clock.title')}
          subtitle={joinParts(...TIMES_OF_DAY.map((name) => formatTime(times[name])))}
          onPress={canEdit ? () => attempt(changeClock()) : undefined}
        />
      </Group>
      {rings && <ReminderNotice />}
    </>
  )
}
