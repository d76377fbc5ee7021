import type { ReactElement } from 'react'
import { Page } from '../../components/layout'
import { Blank, Button } from '../../components/ui'
import { t } from '../../i18n'
import { useAppNavigation } from '../../navigation/routes'

export function NotAdded({ title, message }: { title?: string; message: string }): ReactElement {
  const navigation = useAppNavigation()
  return (
    <Page>
      <Blank icon="alert-circle" tone="attention" title={title ?? t('incoming.failedTitle')} message={message}>
        <Button label={t('common.done')} onPress={navigation.goBack} />
      </Blank>
    </Page>
  )
}
