import type { ReactElement } from 'react'
import { Page, Screen } from '../../components/layout'
import { Card, GroupHeading, Text } from '../../components/ui'
import { t } from '../../i18n'

export function SettingsScreen(): ReactElement {
  return (
    <Screen title={t('settings.title')}>
      <Page>
        <GroupHeading>{t('settings.about')}</GroupHeading>
        <Card>
          <Text>{t('common.disclaimer')}</Text>
        </Card>
      </Page>
    </Screen>
  )
}
