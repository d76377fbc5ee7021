import type { ReactElement } from 'react'
import { version } from '../../../package.json'
import { Card, GroupHeading, Text } from '../../components/ui'
import { t } from '../../i18n'

export function AboutSettings(): ReactElement {
  return (
    <>
      <GroupHeading>{t('settings.about')}</GroupHeading>
      <Card>
        <Text>{t('common.disclaimer')}</Text>
        <Text variant="caption">{t('settings.version', { version })}</Text>
      </Card>
    </>
  )
}
