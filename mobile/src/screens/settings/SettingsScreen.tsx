import type { ReactElement } from 'react'
import { Columns, Page, Screen } from '../../components/layout'
import { t } from '../../i18n'
import { AboutSettings } from './AboutSettings'
import { AccountSettings } from './AccountSettings'
import { CopySettings } from './CopySettings'
import { LockSettings } from './LockSettings'
import { NameSettings } from './NameSettings'
import { PlanSettings } from './PlanSettings'
import { ReminderSettings } from './ReminderSettings'

export function SettingsScreen(): ReactElement {
  return (
    <Screen title={t('settings.title')}>
      <Page wide>
        <Columns>
          <>
            <NameSettings />
            <LockSettings />
            <ReminderSettings />
          </>
          <>
            <CopySettings />
            <PlanSettings />
            <AccountSettings />
            <AboutSettings />
          </>
        </Columns>
      </Page>
    </Screen>
  )
}
