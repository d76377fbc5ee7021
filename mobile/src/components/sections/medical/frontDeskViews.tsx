import type { ReactElement } from 'react'
import type { OpenSection } from '../../../hooks/useVault'
import { t } from '../../../i18n'
import { listWords } from '../../../i18n/listWords'
import { ItemRow } from '../../items'
import { possibleReaders, useStandingOf } from '../../sharing/standing'
import { Callout } from '../../ui'
import type { KindView } from '../kindView'

/** Only the owner's phone knows who else has the section, so an editor is given no names. */
function WhoWillSee({ open: { section, isOwner } }: { open: OpenSection }): ReactElement {
  const names = possibleReaders(section.participants, useStandingOf()).map(({ name }) => name || t('authors.unnamed'))
  const audience = !isOwner ? 'everyone' : names.length > 0 ? 'named' : 'onlyYou'
  return (
    <Callout
      tone="primary"
      icon={audience === 'onlyYou' ? 'lock' : 'users'}
      message={t(`emergency.seenBy.${audience}`, { names: listWords(names) })}
    />
  )
}

const frontDeskView = { Row: ItemRow, FormIntro: WhoWillSee, subtitleFields: [] }

export const identityView: KindView<'identity'> = { ...frontDeskView, isSingle: true }
export const insuranceView: KindView<'insurance'> = frontDeskView
