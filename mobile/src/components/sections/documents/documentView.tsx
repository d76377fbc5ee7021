import { itemsOfType } from '@tendfold/core/items'
import type { ReactElement } from 'react'
import type { OpenSection } from '../../../hooks/useVault'
import { t } from '../../../i18n'
import { ItemRow, summaryOf } from '../../items'
import { Badge } from '../../ui'
import { groupsInOrder, type KindView, type ListedProps } from '../kindView'
import { SuggestedItems } from '../SuggestedItems'

/** Those that a hospital asks for come first. */
const USUAL_TYPES = ['medical_directive', 'power_of_attorney', 'will', 'insurance'] as const
const GROUPS = [...USUAL_TYPES, 'other'] as const

function DocumentRow(props: ListedProps<'document'>): ReactElement {
  const { item, hasNoFiles } = props
  const subtitle = summaryOf(item, [item.data.originalLocation ? 'originalLocation' : 'issuedDate'])
  return (
    <ItemRow {...props} row={{ subtitle }} badge={hasNoFiles && <Badge label={t('papers.noCopy')} tone="neutral" />} />
  )
}

function MissingPapers({ open: { content, section } }: { open: OpenSection }): ReactElement {
  const documents = itemsOfType(content, 'document')
  const suggestions = USUAL_TYPES.map((docType) => ({ docType, title: t(`papers.usual.${docType}`) }))
    .filter(({ docType, title }) => !documents.some(({ data }) => data.docType === docType || data.title === title))
    .map((prefill) => ({ title: prefill.title, prefill }))
  return (
    <SuggestedItems heading={t('papers.suggested')} sectionId={section.id} type="document" suggestions={suggestions} />
  )
}

export const documentView: KindView<'document'> = {
  Row: DocumentRow,
  group: (items) =>
    groupsInOrder(
      items,
      GROUPS,
      ({ data }) => data.docType,
      (key) => t(`papers.groups.${key}`)
    ),
  Suggestions: MissingPapers,
}
