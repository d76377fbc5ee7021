import type { ItemDraft, KindName } from '@tendfold/core/items'
import type { ReactElement } from 'react'
import { t } from '../../i18n'
import { useAppNavigation } from '../../navigation/routes'
import { Chip, GroupHeading, Wrap } from '../ui'

interface SuggestedItemsProps {
  heading: string
  sectionId: string
  type: KindName
  suggestions: { title: string; prefill: ItemDraft }[]
}

/** Each suggestion opens a form that is already filled in. */
export function SuggestedItems({ heading, sectionId, type, suggestions }: SuggestedItemsProps): ReactElement | null {
  const navigation = useAppNavigation()
  if (suggestions.length === 0) return null
  return (
    <>
      <GroupHeading>{heading}</GroupHeading>
      <Wrap>
        {suggestions.map(({ title, prefill }) => (
          <Chip
            key={title}
            icon="plus"
            label={title}
            spokenLabel={t('itemLists.addSuggested', { title })}
            onPress={() => navigation.navigate('ItemEdit', { sectionId, type, prefill })}
          />
        ))}
      </Wrap>
    </>
  )
}
