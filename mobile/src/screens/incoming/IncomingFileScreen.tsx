import { SECTION_KINDS } from '@tendfold/core/items'
import { useEffect, useState, type ReactElement } from 'react'
import { claimsCalendar, extensionOf, storedName } from '../../components/attachments/picking/fileTypes'
import { Page, Screen } from '../../components/layout'
import { editableSection } from '../../components/profile/destinations'
import { RelativeAvatar } from '../../components/profile/RelativeAvatar'
import { Button, Group, Row } from '../../components/ui'
import type { PickedFile } from '../../device/services'
import { useVaultState } from '../../hooks/useVault'
import { t } from '../../i18n'
import type { ScreenProps } from '../../navigation/routes'
import { dropIncomingFile, useIncomingFileStore } from '../../stores/incomingFileStore'
import { CalendarImport } from '../calendar/ImportScreen'
import { FileDestinations } from './FileDestinations'
import { NotAdded } from './NotAdded'

/** Some Android apps give only a number in place of the name. */
function named(file: PickedFile): PickedFile {
  const hasName = extensionOf(file.name) !== ''
  return { ...file, name: hasName ? storedName(file.name) : t('incoming.unnamed') }
}

/** Asks whose file it is, unless there is only one relative it could go to. */
function FileSteps({ file }: { file: PickedFile }): ReactElement {
  const isCalendar = claimsCalendar(file)
  const kinds = isCalendar ? (['calendar'] as const) : SECTION_KINDS
  const relatives = useVaultState((state) => state.relatives).filter((each) =>
    kinds.some((kind) => editableSection(each, kind))
  )
  const [profileId, setProfileId] = useState(relatives.length === 1 ? relatives[0]?.id : undefined)
  const relative = relatives.find(({ id }) => id === profileId)
  const calendar = isCalendar && relative?.sections.calendar
  if (calendar) return <CalendarImport sectionId={calendar.id} opened={file} />

  const changeRelative = relative && relatives.length > 1 && (
    <Button look="plain" label={t('incoming.otherRelative')} onPress={() => setProfileId(undefined)} />
  )
  const top = (
    <Group>
      <Row
        icon={isCalendar ? 'calendar' : 'paperclip'}
        title={file.name}
        subtitle={relative && t('incoming.forRelative', { name: relative.displayName })}
        after={changeRelative}
      />
    </Group>
  )
  const rows = relatives.map(({ id, displayName, photo }) => (
    <Row
      key={id}
      leading={<RelativeAvatar profileId={id} name={displayName} photo={photo} />}
      title={displayName}
      onPress={() => setProfileId(id)}
    />
  ))
  return (
    <Screen title={t('incoming.title')}>
      {relatives.length === 0 && (
        <NotAdded
          title={t('incoming.nowhereTitle')}
          message={t(isCalendar ? 'incoming.noCalendar' : 'incoming.nowhere')}
        />
      )}
      {relatives.length > 0 && !relative && (
        <Page>
          {top}
          <Group heading={t('incoming.whose')}>{rows}</Group>
        </Page>
      )}
      {relative && <FileDestinations picked={file} relative={relative} top={top} />}
    </Screen>
  )
}

export function IncomingFileScreen({ route }: ScreenProps<'IncomingFile'>): ReactElement {
  const incoming = useIncomingFileStore(({ files }) => files.find(({ arrival }) => arrival === route.params.arrival))
  const [file] = useState(() => incoming?.file && named(incoming.file))
  useEffect(() => () => incoming && dropIncomingFile(incoming), [incoming])
  if (file) return <FileSteps file={file} />
  return (
    <Screen title={t('incoming.title')}>
      <NotAdded message={t('incoming.unreadable')} />
    </Screen>
  )
}
