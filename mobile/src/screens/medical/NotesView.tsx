import { groupBy, logEntriesOf, readingTables, type LogEntry } from '@tendfold/core/items'
import { wallClockAt } from '@tendfold/core/time'
import { useMemo, useState, type ReactElement, type ReactNode } from 'react'
import { searchFor } from '../../components/items/fieldWords'
import { lookOf } from '../../components/items/ItemIcon'
import { CardList } from '../../components/layout'
import { LogEntryRow } from '../../components/notes/LogEntryRow'
import { wordLogDay } from '../../components/notes/logWords'
import { choose } from '../../components/overlays'
import { SectionScreen } from '../../components/sections/SectionScreen'
import { Blank, Button, Chip, GroupHeading, Loading, SearchBox, Wrap } from '../../components/ui'
import { useNow } from '../../hooks/useNow'
import type { OpenSection } from '../../hooks/useVault'
import { t } from '../../i18n'
import { capitalize } from '../../i18n/format'
import { useAppNavigation } from '../../navigation/routes'

/** Wording a day's heading is slow on a phone, so years of entries are grouped only as the user scrolls to them. */
const ENTRIES_AT_A_TIME = 100

function TableChips({ open: { content, section } }: { open: OpenSection }): ReactElement | null {
  const navigation = useAppNavigation()
  const tables = readingTables(content)
  if (tables.length === 0) return null
  return (
    <>
      <GroupHeading>{t('notes.tables')}</GroupHeading>
      <Wrap>
        {tables.map(({ key, name }) => (
          <Chip
            key={key}
            icon="list"
            label={name}
            spokenLabel={t('notes.openTable', { name })}
            onPress={() => navigation.navigate('ReadingTable', { sectionId: section.id, tableKey: key })}
          />
        ))}
      </Wrap>
    </>
  )
}

/** The Medical Log's notes and readings, newest first. `top` is drawn above them. */
export function NotesView({ open, top }: { open: OpenSection; top: ReactNode }): ReactElement {
  const { content, section, relative, canEdit } = open
  const navigation = useAppNavigation()
  const today = wallClockAt(useNow(), relative.timeZone).day
  const [typed, setTyped] = useState('')
  const [showsRemoved, setShowsRemoved] = useState(false)
  const [limit, setLimit] = useState(ENTRIES_AT_A_TIME)
  const query = typed.trim()
  const entries = logEntriesOf(content)
  const found = useMemo(() => entries.filter(searchFor(query, content)), [entries, query, content])
  const removedCount = found.filter(({ data }) => data.removed).length
  const groups = useMemo(() => {
    const listed = found.filter(({ data }) => showsRemoved || !data.removed).slice(0, limit)
    const days = groupBy(listed, ({ data }) => data.at.day)
    return Array.from(days, ([day, rows]) => ({ key: day, heading: capitalize(wordLogDay(day, today)), rows }))
  }, [found, showsRemoved, limit, today])

  function start(type: LogEntry['type']): void {
    navigation.navigate('LogEntryEdit', { sectionId: section.id, type })
    // Otherwise the new entry might be hidden on the way back.
    setTyped('')
  }
  const ways = [
    { title: t('notes.write'), ...lookOf('note'), value: () => start('note') },
    { title: t('notes.record'), ...lookOf('reading'), value: () => start('reading') },
  ]
  const add = async (): Promise<void> => (await choose(t('itemLists.whatToAdd'), ways))?.()

  function sayWhyEmpty(): ReactElement {
    if (query !== '')
      return <Blank icon="search" tone="neutral" title={t('notes.noMatch')} message={t('itemLists.noMatchMessage')} />
    const message = canEdit ? t('notes.emptyMessage', { name: relative.displayName }) : t('itemLists.emptyForViewer')
    return (
      <Blank {...lookOf('note')} title={t('notes.emptyTitle')} message={message}>
        {canEdit &&
          ways.map(({ title, icon, value }, index) => (
            <Button key={title} look={index === 0 ? 'filled' : 'outlined'} icon={icon} label={title} onPress={value} />
          ))}
      </Blank>
    )
  }

  const removedToggle = removedCount > 0 && (
    <Button
      look="plain"
      label={showsRemoved ? t('notes.hideRemoved') : t('notes.showRemoved', { count: removedCount })}
      onPress={() => setShowsRemoved(!showsRemoved)}
    />
  )
  return (
    <SectionScreen open={open} add={{ label: t('notes.add'), onPress: add }}>
      <CardList
        groups={groups}
        keyOf={({ id }) => id}
        renderRow={(item) => <LogEntryRow item={item} content={content} />}
        header={
          <>
            {top}
            {entries.length > 0 && <SearchBox label={t('notes.search')} value={typed} onChange={setTyped} />}
            {query === '' && <TableChips open={open} />}
          </>
        }
        footer={content.loaded ? removedToggle : <Loading />}
        empty={content.loaded ? sayWhyEmpty() : undefined}
        onEndReached={() => limit < found.length && setLimit(limit * 2)}
      />
    </SectionScreen>
  )
}
