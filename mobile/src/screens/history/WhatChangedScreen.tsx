import type { News, SeenPage } from '@tendfold/core/history'
import { groupBy } from '@tendfold/core/items'
import { wallClockAt } from '@tendfold/core/time'
import { useEffect, useMemo, useState, type ReactElement } from 'react'
import { wordPastDay } from '../../components/history/dayWords'
import { NewsRow } from '../../components/history/NewsRow'
import { useSeenOnClosing, useUnseen } from '../../components/history/useUnseen'
import { CardList, Screen, type ListGroup } from '../../components/layout'
import { ChangeAlertOffer } from '../../components/reminders/ChangeAlertOffer'
import { Blank, Loading } from '../../components/ui'
import { useNow } from '../../hooks/useNow'
import { usePhoneZone } from '../../hooks/usePhoneSettings'
import { useVault } from '../../hooks/useVault'
import { t } from '../../i18n'
import { capitalize } from '../../i18n/format'

const PAGE_SIZE = 30

interface Listed {
  line: News
  place: 'unseen' | 'seen'
}

/** At least `count` of the lines seen before, if there are as many. It reads again when a line leaves `unseen`. */
function useSeenBefore(count: number, unseen: readonly News[]): SeenPage | undefined {
  const { history } = useVault()
  const [seen, setSeen] = useState<SeenPage>()
  useEffect(() => {
    let isCurrent = true
    async function read(): Promise<void> {
      let found = await history.seenBefore()
      while (isCurrent && found.next !== undefined && found.news.length < count) {
        const older = await history.seenBefore(found.next)
        found = { news: [...found.news, ...older.news], next: older.next }
      }
      if (isCurrent) setSeen(found)
    }
    void read()
    return () => void (isCurrent = false)
  }, [history, count, unseen])
  return seen
}

const renderRow = (listed: Listed): ReactElement => <NewsRow {...listed} />

export function WhatChangedScreen(): ReactElement {
  const timeZone = usePhoneZone()
  const today = wallClockAt(useNow(), timeZone).day
  const unseen = useUnseen((lines) => lines)
  const [count, setCount] = useState(PAGE_SIZE)
  const seen = useSeenBefore(count, unseen)
  useSeenOnClosing(unseen)

  const groups = useMemo((): ListGroup<Listed>[] => {
    const rowsOf = (lines: readonly News[], place: Listed['place']): Listed[] => lines.map((line) => ({ line, place }))
    const days = [...groupBy(unseen, ({ at }) => wallClockAt(at, timeZone).day)].map(([day, lines]) => ({
      key: day,
      heading: capitalize(wordPastDay(day, today)),
      rows: rowsOf(lines, 'unseen'),
    }))
    return [...days, { key: 'seen', heading: t('news.seenBefore'), rows: rowsOf(seen?.news ?? [], 'seen') }]
  }, [unseen, seen, timeZone, today])

  return (
    <Screen title={t('news.title')}>
      <CardList
        groups={groups}
        keyOf={({ line, place }) => `${place}/${line.key}`}
        renderRow={renderRow}
        footer={<ChangeAlertOffer />}
        onEndReached={() => seen?.next !== undefined && setCount(seen.news.length * 2)}
        empty={seen ? <Blank icon="bell" title={t('news.emptyTitle')} message={t('news.emptyMessage')} /> : <Loading />}
      />
    </Screen>
  )
}
