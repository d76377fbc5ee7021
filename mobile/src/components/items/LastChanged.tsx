import type { Item } from '@tendfold/core/items'
import type { ReactElement } from 'react'
import { usePhoneZone } from '../../hooks/usePhoneSettings'
import { useVault } from '../../hooks/useVault'
import { t } from '../../i18n'
import { Text } from '../ui'
import { wordAuthor, wordInstant } from './describe'

/** Who last changed an item or any of its `parts`, such as a file, and when. */
export function LastChanged({ item, parts }: { item: Item; parts: readonly Item[] }): ReactElement {
  const { editedBy, editedAt } = parts.reduce((last, part) => (part.editedAt > last.editedAt ? part : last), item)
  const who = wordAuthor(editedBy, useVault().accountId)
  const when = wordInstant(editedAt, usePhoneZone())
  return (
    <Text variant="caption" center>
      {t('authors.lastChanged', { who, when })}
    </Text>
  )
}
