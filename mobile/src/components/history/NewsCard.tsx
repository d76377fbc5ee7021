import { wallClockAt } from '@tendfold/core/time'
import type { ReactElement } from 'react'
import { useNow } from '../../hooks/useNow'
import { usePhoneZone } from '../../hooks/usePhoneSettings'
import { useVaultState } from '../../hooks/useVault'
import { t } from '../../i18n'
import { useAppNavigation } from '../../navigation/routes'
import { Button, Card, Row } from '../ui'
import { wordPastDay } from './dayWords'
import { summarizeNews } from './newsWords'
import { useUnseen } from './useUnseen'

/** Home's one row for all that others have changed. */
export function NewsCard(): ReactElement | null {
  const navigation = useAppNavigation()
  const timeZone = usePhoneZone()
  const today = wallClockAt(useNow(), timeZone).day
  const lines = useUnseen((unseen) => unseen)
  const [newest] = lines
  if (!newest) return null

  const { day } = wallClockAt((lines.at(-1) ?? newest).at, timeZone)
  const changes = t('news.count', { count: lines.length })
  const first = summarizeNews(newest)
  return (
    <Card flush>
      <Row
        icon="bell"
        tone="attention"
        title={t(day < today ? 'news.countSince' : 'news.countToday', { changes, day: wordPastDay(day, today) })}
        subtitle={lines.length > 1 ? t('news.andMore', { first, count: lines.length - 1 }) : first}
        onPress={() => navigation.navigate('WhatChanged')}
      />
    </Card>
  )
}

/** The way back to what was seen before, while there is no row. Someone who shares with nobody has none. */
export function SeenNewsButton(): ReactElement | null {
  const navigation = useAppNavigation()
  const hasUnseen = useUnseen((unseen) => unseen.length > 0)
  const shares = useVaultState(({ sections }) =>
    Object.values(sections).some(
      ({ role, participants }) => role !== 'owner' || participants.some(({ status }) => status === 'accepted')
    )
  )
  if (hasUnseen || !shares) return null
  return <Button look="plain" icon="bell" label={t('news.title')} onPress={() => navigation.navigate('WhatChanged')} />
}
