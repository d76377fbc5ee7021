import type { SectionContent } from '@tendfold/core/items'
import type { ReactElement } from 'react'
import { Page, Screen } from '../../components/layout'
import { Blank, Button, Loading } from '../../components/ui'
import { t } from '../../i18n'
import { useAppNavigation } from '../../navigation/routes'

/** Stands in for an item that is still being decrypted, was deleted, or has changed into something unreadable. */
export function MissingItemScreen({ content, itemId }: { content: SectionContent; itemId: string }): ReactElement {
  const navigation = useAppNavigation()
  const unreadable = content.entries.has(itemId)
  return (
    <Screen>
      <Page>
        {content.loaded ? (
          <Blank
            icon={unreadable ? 'alert-triangle' : 'trash-2'}
            tone="neutral"
            title={t(unreadable ? 'items.unreadable.title' : 'items.goneTitle')}
            message={t(unreadable ? 'items.unreadable.subtitle' : 'items.goneMessage')}
          >
            <Button look="outlined" label={t('items.goneBack')} onPress={navigation.goBack} />
          </Blank>
        ) : (
          <Loading />
        )}
      </Page>
    </Screen>
  )
}
