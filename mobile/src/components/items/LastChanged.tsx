import type { Author, Item } from '@tendfold/core/items'
import type { ReactElement } from 'react'
import { useServices } from '../../hooks/useServices'
import { useVault } from '../../hooks/useVault'
import { t } from '../../i18n'
import { Text } from '../ui'
import { wordInstant } from './describe'

/** For the middle of a sentence: "you", "Anna" or "someone else". */
export function wordAuthor({ accountId, name }: Partial<Author>, ownAccountId: string): string {
  return accountId === ownAccountId ? t('authors.you') : name || t('authors.unnamed')
}

/** Who last changed an item or any of its `parts`, such as a file, and when. */
export function LastChanged({ item, parts }: { item: Item; parts: readonly Item[] }): ReactElement {
  const { editedBy, editedAt } = parts.reduce((last, part) => (part.editedAt > last.editedAt ? part : last), item)
  const who = wordAuthor(editedBy, useVault().accountId)
  const when = wordInstant(editedAt, useServices().clock.timeZone())
  return (
    <Text variant="caption" center>
      {t('authors.lastChanged', { who, when })}
    </Text>
  )
}
