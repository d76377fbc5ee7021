import { tableKindsIn } from '@tendfold/core/tables'
import type { ComponentProps, ReactElement } from 'react'
import type { OpenSection } from '../../hooks/useVault'
import { t } from '../../i18n'
import { joinParts } from '../../i18n/format'
import { useAppNavigation } from '../../navigation/routes'
import { Screen } from '../layout'
import { choose, type Choice } from '../overlays'
import { useOpenShare } from '../sharing/useOpenShare'
import { sectionTitle } from '../sharing/words'
import { IconButton } from '../ui'

/**
 * A relative's name that is longer than this goes after the section's name, so as not to push that out of the header.
 */
const LONG_NAME = 20

interface SectionScreenProps extends Pick<ComponentProps<typeof Screen>, 'add' | 'right' | 'children'> {
  open: OpenSection
  /** Seldom-used actions, which go in a menu to keep the header clear. */
  more?: Choice<() => void>[]
}

/** The frame of a section's tab. A viewer gets no add button, and only the owner can export and share. */
export function SectionScreen({
  open: { section, relative, canEdit, isOwner },
  add,
  right,
  more = [],
  ...screen
}: SectionScreenProps): ReactElement {
  const openShare = useOpenShare()
  const navigation = useAppNavigation()
  const scope = { profileId: relative.id, section: section.kind }
  const hasSheets = section.kind === 'medical' || section.kind === 'calendar'
  const print = (): void => navigation.navigate('Print', { profileId: relative.id })
  const ownerActions: typeof more = [
    ...(hasSheets ? [{ icon: 'printer', title: t('printing.title'), value: print } as const] : []),
    { icon: 'file-text', title: t('exporting.openSection'), value: () => navigation.navigate('Export', scope) },
    { icon: 'trash-2', title: t('recentlyDeleted.title'), value: () => navigation.navigate('RecentlyDeleted', scope) },
  ]
  const { displayName } = relative
  const sectionName = t(`sections.${section.kind}.name`)
  const title =
    displayName.length > LONG_NAME ? joinParts(sectionName, displayName) : sectionTitle(displayName, section.kind)
  const importTable = (): void => navigation.navigate('TableImport', { sectionId: section.id })
  const takesTables = canEdit && tableKindsIn(section.kind).length > 0
  const menu: typeof more = [
    ...more,
    ...(takesTables ? [{ icon: 'download', title: t('tableImport.open'), value: importTable } as const] : []),
    ...(isOwner ? ownerActions : []),
  ]
  const openMenu = async (): Promise<void> => (await choose(sectionName, menu))?.()
  const controls = (
    <>
      {right}
      {isOwner && <IconButton icon="share-2" label={t('sharing.shareSection')} onPress={() => openShare(section)} />}
      {menu.length > 0 && <IconButton icon="more-horizontal" label={t('sections.more')} onPress={openMenu} />}
    </>
  )
  return <Screen title={title} add={canEdit && add} right={controls} {...screen} />
}
