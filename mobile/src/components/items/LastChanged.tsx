import type { Item } from '@tendfold/core/items'
import type { ReactElement } from 'react'
import { usePhoneZone } from '../../hooks/usePhoneSettings'
import { t } from '../../i18n'
import { Text } from '../ui'
import { wordInstant } from './describe'
import { useWordAuthor } from './useWordAuthor'

/** Who last changed an item or any of its `parts`, such as a file, and when. */
export function LastChanged({ item, parts }: { item: Item; parts: readonly Item[] }): ReactElement {
  const { editedBy, editedAt } = parts.reduce((last, part) => (part.editedAt > last.editedAt ? part : last), item)
  const wordAuthor = useWordAuthor()
  const who = wordAuthor(editedBy)
  const when = wordInstant(editedAt, usePhoneZone())
  return (
    <Text variant="caption" center>
      {t('authors.lastChanged', { who, when })}
    </Text>
  )
}
