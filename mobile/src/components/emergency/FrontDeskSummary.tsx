import type { FrontDeskLine } from '@tendfold/core/emergency'
import type { ReactElement } from 'react'
import { t } from '../../i18n'
import { summaryOf } from '../items'
import { lookOf } from '../items/ItemIcon'
import { callButtonFor } from '../items/Reach'
import { useOpenItem } from '../items/useOpenItem'
import { Row, type RowProps } from '../ui'
import { ConflictFlag } from './ConflictFlag'
import { FileRows } from './summaryRows'

function wordsOf(item: FrontDeskLine['item']): RowProps {
  if (item.type === 'identity') {
    const { legalName, homeAddress = '' } = item.data
    return legalName
      ? { overline: t('kinds.identity.name'), title: legalName, subtitle: homeAddress }
      : { overline: t('kinds.identity.fields.homeAddress.label'), title: homeAddress }
  }
  const { plan, phone } = item.data
  const lines = ['memberNumber', 'groupNumber', 'phone'].map((name) => summaryOf(item, [name]))
  return {
    overline: t('kinds.insurance.name'),
    title: plan,
    subtitle: lines.filter(Boolean).join('\n'),
    after: callButtonFor(plan, phone),
  }
}

export function FrontDeskSummary({ item, files, hasConflictCopy }: FrontDeskLine): ReactElement {
  return (
    <>
      <Row {...lookOf(item.type)} {...wordsOf(item)} onPress={useOpenItem(item)}>
        {hasConflictCopy && <ConflictFlag />}
      </Row>
      <FileRows files={files} />
    </>
  )
}
