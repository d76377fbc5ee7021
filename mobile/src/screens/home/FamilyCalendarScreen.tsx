import { isMine, type DatedEntry } from '@tendfold/core/schedule'
import { useCallback, useMemo, useState, type ReactElement } from 'react'
import { useHoldings } from '../../components/entries/useHoldings'
import { FamilyMonth } from '../../components/familyCalendar/FamilyMonth'
import { FamilyUpcoming } from '../../components/familyCalendar/FamilyUpcoming'
import { Screen } from '../../components/layout'
import { Chip, ChipChoice, Wrap } from '../../components/ui'
import { useIsMe } from '../../hooks/useIsMe'
import { useNow } from '../../hooks/useNow'
import { useOwnName } from '../../hooks/useOwnName'
import { usePhoneZone } from '../../hooks/usePhoneSettings'
import { t } from '../../i18n'

const VIEWS = ['upcoming', 'month'] as const

/** Everything with a date, for every relative, from the sections that this person holds. */
export function FamilyCalendarScreen(): ReactElement {
  const holdings = useHoldings()
  const now = useNow()
  const phoneZone = usePhoneZone()
  const viewpoint = useMemo(() => ({ now, relativeName: '', relativeZone: phoneZone, phoneZone }), [now, phoneZone])
  const [view, setView] = useState<(typeof VIEWS)[number]>('upcoming')
  const [showsMine, setShowsMine] = useState(false)
  const isMe = useIsMe()
  const askOwnName = useOwnName()
  const isOwn = useCallback((entry: DatedEntry) => isMine(entry, isMe), [isMe])

  async function toggleMine(): Promise<void> {
    // Others put a task or a ride in someone's name by typing it, so Mine needs to know the user's.
    if (showsMine || (await askOwnName())) setShowsMine(!showsMine)
  }

  const options = VIEWS.map((value) => ({ value, label: t(`agenda.${value}.name`) }))
  const header = (
    <Wrap>
      <ChipChoice label={t('familyCalendar.show')} options={options} value={view} onChange={setView} />
      <Chip
        role="checkbox"
        icon={showsMine ? 'check' : 'user'}
        label={t('familyCalendar.mine')}
        selected={showsMine}
        onPress={toggleMine}
      />
    </Wrap>
  )
  const shared = { holdings, viewpoint, header, onlyMine: showsMine ? isOwn : undefined }
  return (
    <Screen title={t('familyCalendar.title')}>
      {view === 'month' ? <FamilyMonth {...shared} /> : <FamilyUpcoming {...shared} />}
    </Screen>
  )
}
