import type { ReactElement } from 'react'
import { Columns, Page, Screen } from '../../components/layout'
import { t } from '../../i18n'
import { AboutSettings } from './AboutSettings'
import { AccountSettings } from './AccountSettings'
import { CopySettings } from './CopySettings'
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
