import type { Completeness } from '@tendfold/core/emergency'
import type { SectionKind } from '@tendfold/core/items'
import type { ReactElement } from 'react'
import { t } from '../../i18n'
import { Callout } from '../ui'

const SOURCES = {
  facts: 'medical',
  medications: 'medical',
  contacts: 'directory',
  frontDesk: 'medical',
  papers: 'documents',
} satisfies Record<string, SectionKind>

export type BlockName = keyof typeof SOURCES

/** Warns that a block of the emergency summary may be incomplete, and says why. */
export function CompletenessNotices({
  name,
  completeness: { held, unreadable },
}: {
  name: BlockName
  completeness: Completeness
}): ReactElement {
  const section = t(`sections.${SOURCES[name]}.name`)
  return (
    <>
      {held === 'notShared' && (
        <Callout
          icon="lock"
          title={t(`emergency.blocks.${name}.notShared`)}
          message={t('emergency.notSharedMessage', { section })}
        />
      )}
      {held === 'partial' && (
        <Callout
          icon="download-cloud"
          title={t('emergency.partial')}
          message={t('emergency.partialMessage', { section })}
        />
      )}
      {unreadable > 0 && (
        <Callout
          icon="alert-triangle"
          title={t('emergency.unreadable', { count: unreadable })}
          message={t('emergency.unreadableMessage', { section })}
        />
      )}
    </>
  )
}
