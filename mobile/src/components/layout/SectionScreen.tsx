import type { ComponentProps, ReactElement } from 'react'
import type { OpenSection } from '../../hooks/useVault'
import { t } from '../../i18n'
import { joinParts } from '../../i18n/format'
import { useAppNavigation } from '../../navigation/routes'
import { useOpenShare } from '../sharing/useOpenShare'
import { IconButton } from '../ui'
import { Screen } from './Screen'

/** A longer name goes after the section's, which it would push out of the header. */
const LONG_NAME = 20

interface SectionScreenProps extends Pick<ComponentProps<typeof Screen>, 'add' | 'right' | 'children'> {
  open: OpenSection
}

/** The frame of a section's tab. A viewer gets no add button, and only the owner Export and Share buttons. */
export function SectionScreen({
  open: { section, relative, canEdit, isOwner },
  add,
  right,
  ...screen
}: SectionScreenProps): ReactElement {
  const openShare = useOpenShare()
  const navigation = useAppNavigation()
  const exportPdf = (): void => navigation.navigate('Export', { profileId: relative.id, section: section.kind })
  const words = { name: relative.displayName, section: t(`sections.${section.kind}.name`) }
  const title = words.name.length > LONG_NAME ? joinParts(words.section, words.name) : t('sections.title', words)
  const controls = (
    <>
      {right}
      {isOwner && <IconButton icon="printer" label={t('exporting.openSection')} onPress={exportPdf} />}
      {isOwner && <IconButton icon="user-plus" label={t('sharing.shareSection')} onPress={() => openShare(section)} />}
    </>
  )
  return <Screen title={title} add={canEdit && add} right={controls} {...screen} />
}
