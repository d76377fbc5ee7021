import { itemsOfType } from '@tendfold/core/items'
import type { ReactElement } from 'react'
import type { OpenSection } from '../../../hooks/useVault'
import { t } from '../../../i18n'
import { ItemRow, summaryOf } from '../../items'
import { Badge } from '../../ui'
import { USUAL_DOCUMENT_TYPES } from '../groupItems'
import type { KindView, ListedProps } from '../kindView'
import { SuggestedItems } from '../SuggestedItems'

function DocumentRow(props: ListedProps<'document'>): ReactElement {
  const { item, hasNoFiles } = props
  const subtitle = summaryOf(item, [item.data.originalLocation ? 'originalLocation' : 'issuedDate'])
  return (
    <ItemRow {...props} row={{ subtitle }} badge={hasNoFiles && <Badge label={t('papers.noCopy')} tone="neutral" />} />
  )
}

function MissingPapers({ open: { content, section } }: { open: OpenSection }): ReactElement {
  const documents = itemsOfType(content, 'document')
  const suggestions = USUAL_DOCUMENT_TYPES.map((docType) => ({ docType, title: t(`papers.usual.${docType}`) }))
    .filter(({ docType, title }) => !documents.some(({ data }) => data.docType === docType || data.title === title))
    .map((prefill) => ({ title: prefill.title, prefill }))
  return (
    <SuggestedItems heading={t('papers.suggested')} sectionId={section.id} type="document" suggestions={suggestions} />
  )
}

export const documentView: KindView<'document'> = {
  Row: DocumentRow,
  Suggestions: MissingPapers,
}
