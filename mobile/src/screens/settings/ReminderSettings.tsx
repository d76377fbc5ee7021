import type { ReactElement } from 'react'
import { attempt } from '../../components/overlays'
import { chooseOffset } from '../../components/reminders/chooseOffset'
import { describeOffsets } from '../../components/reminders/offsetWords'
import { ReminderNotice } from '../../components/reminders/ReminderNotice'
import { Group, Row, SwitchRow } from '../../components/ui'
import { useServices } from '../../hooks/useServices'
import { useVault, useVaultState } from '../../hooks/useVault'
import { t } from '../../i18n'

export function ReminderSettings(): ReactElement {
  const vault = useVault()
  const { openExactAlarmSettings } = useServices().notifier
  const { namesInReminders, defaultReminderMin } = useVaultState((state) => state.settings)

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
