import type { ReactElement } from 'react'
import { Card, GroupHeading, Text } from '../../components/ui'
import { t } from '../../i18n'

export function AboutSettings(): ReactElement {
  return (
    <>
      <GroupHeading>{t('settings.about')}</GroupHeading>
      <Card>
        <Text>{t('common.disclaimer')}</Text>
      </Card>
    </>
  )
}
