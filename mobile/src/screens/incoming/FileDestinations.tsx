import type { Found } from '@tendfold/core/search'
import type { NewFile, Relative } from '@tendfold/core/vault'
import { useCallback, useState, type ReactElement, type ReactNode } from 'react'
import { prepare, refuse } from '../../components/attachments/picking/preparing'
import { useResult } from '../../components/attachments/useResult'
import { useViewpoint } from '../../components/calendar/useViewpoint'
import { whenOnOneLine } from '../../components/calendar/when'
import { summaryOf, wordTitle } from '../../components/items/describe'
import { ItemIcon } from '../../components/items/ItemIcon'
import { useDoseDay } from '../../components/items/useDoseDay'
import { CardList } from '../../components/layout'
import { editableSection, wordReaders } from '../../components/profile/destinations'
import { useStandingOf } from '../../components/sharing/standing'
import { Group, Loading, Row, SearchBox, Text } from '../../components/ui'
import type { PickedFile } from '../../device/services'
import { useServices } from '../../hooks/useServices'
import { t } from '../../i18n'
import { describeError } from '../../i18n/describeError'
import { joinParts } from '../../i18n/format'
import { NotAdded } from './NotAdded'
import { useAttachTargets } from './useAttachTargets'
import { useFiling } from './useFiling'

interface DestinationsProps {
  relative: Relative
  /** Drawn above the list. */
  top: ReactNode
}

function DestinationList({ file, relative, top }: DestinationsProps & { file: NewFile }): ReactElement {
  const viewpoint = useViewpoint(relative)
  const day = useDoseDay(relative.timeZone)
  const [query, setQuery] = useState('')
  const groups = useAttachTargets(relative, query, viewpoint.now)
  const { isSaving, addDocument, attachTo } = useFiling(file)
  const standingOf = useStandingOf()
  const documents = editableSection(relative, 'documents')
  if (isSaving) return <Loading label={t('incoming.saving')} />

  function renderRow(target: Found): ReactElement {
    const attach = (): Promise<void> => attachTo(target)
    if ('occurrence' in target) {
      const when = whenOnOneLine(target.occurrence, viewpoint)
      return (
        <Row icon="calendar" tone="calendar" title={target.occurrence.details.title} subtitle={when} onPress={attach} />
      )
    }
    const { item } = target
    const summary = summaryOf(item, undefined, day)
    return <Row leading={<ItemIcon item={item} />} title={wordTitle(item, day)} subtitle={summary} onPress={attach} />
  }

  const header = (
    <>
      {top}
      {documents && (
        <Group>
          <Row
            icon="file-plus"
            tone="documents"
            title={t('incoming.newDocument')}
            subtitle={joinParts(t('incoming.newDocumentHint'), wordReaders(documents, standingOf))}
            onPress={() => addDocument(documents.id)}
          />
        </Group>
      )}
      <SearchBox label={t('incoming.search')} value={query} onChange={setQuery} />
    </>
  )
  const noMatch = query !== '' && groups.every(({ rows }) => rows.length === 0) && (
    <Text ink="muted" center>
      {t('incoming.noMatch')}
    </Text>
  )
  return <CardList groups={groups} keyOf={({ key }) => key} renderRow={renderRow} header={header} footer={noMatch} />
}

/** Checks a PDF or photo from another app, and lists where it can go. */
export function FileDestinations({ picked, ...list }: DestinationsProps & { picked: PickedFile }): ReactElement {
  const { images } = useServices()
  const read = useCallback(async () => {
    const prepared = await prepare(images, picked)
    return prepared.kind === 'file' ? refuse('otherType', picked) : prepared
  }, [images, picked])
  const { value: file, failed, error } = useResult(read)
  if (failed) return <NotAdded message={describeError(error)} />
  return file ? <DestinationList file={file} {...list} /> : <Loading />
}
