import { comingUp, isOutstanding } from '@tendfold/core/schedule'
import { useMemo, type ReactElement } from 'react'
import { useNow } from '../../hooks/useNow'
import { t } from '../../i18n'
import { useAppNavigation } from '../../navigation/routes'
import { EntryRow } from '../entries/EntryRow'
import { headingOfEarlier, splitAtToday, underItsDay } from '../entries/rows'
import type { OpenHoldings } from '../entries/useHoldings'
import { Button, Group, Row } from '../ui'

/** Home shows the latest few, so that an old backlog hides neither yesterday's bill nor what is coming. */
const OVERDUE_SHOWN = 3

/** All of today, then what is overdue, then what is coming. */
export function DatedGroups({ holdings }: { holdings: OpenHoldings }): ReactElement {
  const navigation = useAppNavigation()
  const now = useNow()
  const dated = useMemo(() => comingUp(holdings, now), [holdings, now])
  const { earlier, today } = splitAtToday(dated, now)
  const moreOverdue = earlier.slice(0, -OVERDUE_SHOWN).filter(isOutstanding).length
  const isBlank = holdings.complete && earlier.length + dated.coming.length === 0
  const seeAll = (): void => navigation.navigate('FamilyCalendar')
  return (
    <>
      <Group heading={t('when.today')} action={<Button look="plain" label={t('home.seeAll')} onPress={seeAll} />}>
        {today.map((entry) => (
          <EntryRow key={entry.key} {...underItsDay(entry, now)} />
        ))}
        {today.length === 0 && (
          <Row
            icon="sun"
            tone="neutral"
            title={t(holdings.complete ? 'home.nothingToday' : 'common.opening')}
            titleInk="muted"
            subtitle={isBlank && t('home.comingUpHint')}
          />
        )}
      </Group>
      <Group heading={headingOfEarlier(earlier)}>
        {earlier.slice(-OVERDUE_SHOWN).map((entry) => (
          <EntryRow key={entry.key} entry={entry} />
        ))}
        {moreOverdue > 0 && (
          <Row
            icon="more-horizontal"
            tone="neutral"
            title={t('home.moreOverdue', { count: moreOverdue })}
            onPress={seeAll}
          />
        )}
      </Group>
      <Group heading={t('home.comingUp')}>
        {dated.coming.map((entry) => (
          <EntryRow key={entry.key} entry={entry} />
        ))}
      </Group>
    </>
  )
}
