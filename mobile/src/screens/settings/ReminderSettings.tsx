import type { ReactElement } from 'react'
import { attempt } from '../../components/overlays'
import { chooseOffset } from '../../components/reminders/chooseOffset'
import { describeOffsets } from '../../components/reminders/offsetWords'
import { ReminderNotice } from '../../components/reminders/ReminderNotice'
import { useChangeAlerts } from '../../components/reminders/useChangeAlerts'
import { Group, Row, SwitchRow } from '../../components/ui'
import { useServices } from '../../hooks/useServices'
import { useVault, useVaultState } from '../../hooks/useVault'
import { t } from '../../i18n'

export function ReminderSettings(): ReactElement {
  const vault = useVault()
  const { openExactAlarmSettings } = useServices().notifier
  const { namesInReminders, defaultReminderMin, onlyMyVisits } = useVaultState((state) => state.settings)
  const sharesAnything = useVaultState(({ sections }) =>
    Object.values(sections).some(({ role, participants }) => role !== 'owner' || participants.length > 0)
  )
  const holdsCalendar = useVaultState(({ relatives }) => relatives.some(({ sections }) => sections.calendar))
  const changeAlerts = useChangeAlerts()

  async function changeDefault(): Promise<void> {
    const minutes = await chooseOffset({ title: t('settings.reminders.usual'), current: defaultReminderMin })
    if (minutes !== undefined) await attempt(vault.updateSettings({ defaultReminderMin: minutes }))
  }

  return (
    <>
      <Group heading={t('settings.reminders.heading')}>
        <SwitchRow
          icon={namesInReminders ? 'eye' : 'eye-off'}
          title={t('settings.reminders.names')}
          subtitle={t(namesInReminders ? 'settings.reminders.namesOn' : 'settings.reminders.namesOff')}
          value={namesInReminders}
          onChange={(on) => attempt(vault.updateSettings({ namesInReminders: on }))}
        />
        <Row
          icon="bell"
          title={t('settings.reminders.usual')}
          subtitle={describeOffsets([defaultReminderMin])}
          onPress={changeDefault}
        />
        {holdsCalendar && (sharesAnything || onlyMyVisits) && (
          <SwitchRow
            icon="user-check"
            title={t('settings.reminders.onlyMyVisits')}
            subtitle={t('settings.reminders.onlyMyVisitsHint')}
            value={onlyMyVisits}
            onChange={(on) => attempt(vault.updateSettings({ onlyMyVisits: on }))}
          />
        )}
        {sharesAnything && (
          <SwitchRow
            icon="activity"
            title={t('settings.reminders.changes')}
            subtitle={t('settings.reminders.changesHint')}
            value={changeAlerts.isOn}
            onChange={(on) => attempt(changeAlerts.setOn(on))}
          />
        )}
        {openExactAlarmSettings && (
          <Row
            icon="clock"
            title={t('settings.reminders.exact')}
            subtitle={t('settings.reminders.exactHint')}
            onPress={() => attempt(openExactAlarmSettings())}
          />
        )}
      </Group>
      <ReminderNotice />
    </>
  )
}
