import { givenAsNeededOn, lastGiven, medicineOf, plannedOn, type Giving, type Planned } from '@tendfold/core/pillBox'
import { wallClockAt, type Day } from '@tendfold/core/time'
import type { ReactElement } from 'react'
import { type OpenSection } from '../../hooks/useVault'
import { t } from '../../i18n'
import { joinParts } from '../../i18n/format'
import { useAppNavigation } from '../../navigation/routes'
import { useViewpoint } from '../calendar/useViewpoint'
import { describeBriefly } from '../calendar/when'
import { wordTimeChoice } from '../items/doseWords'
import { nameGiving, wordGiven, wordMedicine } from '../items/givingWords'
import { useOpenItem } from '../items/useOpenItem'
import { useWordAuthor } from '../items/useWordAuthor'
import { choose } from '../overlays'
import { DisputedBadge } from '../sections/medical/DisputedBadge'
import { Button, Group, PendingBadge, Row, type RowProps } from '../ui'
import { useGiving } from './useGiving'

interface DayProps {
  open: OpenSection
  day: Day
}

interface PlannedRowProps extends Pick<RowProps, 'after'> {
  planned: Planned
  day: Day
  remark?: string
}

function PlannedRow({ planned, day, remark, after }: PlannedRowProps): ReactElement {
  return (
    <Row
      title={wordMedicine(medicineOf(planned))}
      subtitle={[joinParts(planned.amount, planned.schedule), remark].filter(Boolean).join('\n')}
      after={after}
      onPress={useOpenItem(planned.medication)}
    >
      <DisputedBadge item={planned.medication} day={day} />
    </Row>
  )
}

/** The medicines that are taken as needed, and under them each dose that was given on this day. */
export function AsNeeded({ open, day, isAhead }: DayProps & { isAhead: boolean }): ReactElement {
  const { content, relative, canEdit } = open
  const wordAuthor = useWordAuthor()
  const viewpoint = useViewpoint(relative)
  const { give, undo, correctTime } = useGiving(open)

  function wordLast({ medication }: Planned): string {
    const last = lastGiven(content, medication)
    if (!last) return content.loaded ? t('pillBox.neverGiven') : t('common.opening')
    return t('pillBox.lastGiven', {
      when: describeBriefly(wallClockAt(last.data.givenAt, relative.timeZone), viewpoint),
    })
  }

  async function offerFor(record: Giving): Promise<void> {
    const action = await choose(nameGiving(record.data), [
      { icon: 'clock', title: t('pillBox.actions.correctTime'), value: correctTime },
      { icon: 'rotate-ccw', title: t('pillBox.actions.undo'), value: undo },
    ])
    await action?.(record)
  }

  const buttonFor = (planned: Planned): ReactElement => (
    <Button
      look="outlined"
      label={t('pillBox.gaveOne')}
      spokenLabel={t('turns.named', { action: t('pillBox.gaveOne'), title: planned.medication.data.name })}
      savesAtOnce
      onPress={() => give({ day, time: 'asNeeded' }, [medicineOf(planned)])}
    />
  )

  return (
    <Group heading={wordTimeChoice('asNeeded')}>
      {plannedOn(content, day).asNeeded.map((planned) => (
        <PlannedRow
          key={planned.medication.id}
          planned={planned}
          day={day}
          remark={wordLast(planned)}
          after={canEdit && !isAhead && buttonFor(planned)}
        />
      ))}
      {givenAsNeededOn(content, day).map((record) => (
        <Row
          key={record.id}
          icon="check"
          title={nameGiving(record.data)}
          subtitle={joinParts(record.data.medicines[0]?.amount, wordGiven(record, wordAuthor, relative.timeZone))}
          onPress={canEdit ? () => offerFor(record) : undefined}
        >
          {record.pending && <PendingBadge />}
        </Row>
      ))}
    </Group>
  )
}

export function Untimed({ open: { content, section, canEdit }, day }: DayProps): ReactElement {
  const navigation = useAppNavigation()
  const setTimes = (): void => navigation.navigate('DoseTimes', { sectionId: section.id })
  return (
    <Group
      heading={t('pillBox.untimed')}
      action={canEdit && <Button look="plain" label={t('pillBox.setTimes')} onPress={setTimes} />}
    >
      {plannedOn(content, day).untimed.map((planned) => (
        <PlannedRow key={planned.medication.id} planned={planned} day={day} />
      ))}
    </Group>
  )
}
