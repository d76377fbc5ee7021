import { isGoingAhead, nextOccurrences } from '@tendfold/core/calendar'
import { conflictCopiesOf, doseDayOf, idsOf, isDoseDisputed, passesFilter, prescribedBy } from '@tendfold/core/items'
import { useMemo, type ReactElement } from 'react'
import { useContent } from '../../../hooks/useVault'
import { t } from '../../../i18n'
import { useAppNavigation } from '../../../navigation/routes'
import { routeTo } from '../../calendar/occurrenceRoute'
import { useViewpoint } from '../../calendar/useViewpoint'
import { whenOnOneLine } from '../../calendar/when'
import { ItemRow } from '../../items'
import { Group, Row } from '../../ui'
import type { ItemViewProps } from '../kindView'
import { DisputedBadge } from '../medical/DisputedBadge'

/** Limited, because a page draws all of its rows at once. */
const MOST_SHOWN = 20

function NextAppointment({ item, open: { relative } }: ItemViewProps<'contact'>): ReactElement | null {
  const navigation = useAppNavigation()
  const calendar = useContent(relative.sections.calendar?.id)
  const viewpoint = useViewpoint(relative)
  const next = useMemo(() => {
    if (!calendar.loaded) return undefined
    return nextOccurrences(
      calendar,
      viewpoint.now,
      1,
      (visit) => idsOf(item).has(visit.details.contactId) && isGoingAhead(visit)
    )[0]
  }, [calendar, viewpoint.now, item])
  if (!next) return null
  return (
    <Group heading={t('contacts.nextAppointment')}>
      <Row
        icon="calendar"
        title={next.details.title}
        subtitle={whenOnOneLine(next, viewpoint)}
        onPress={() => navigation.push('Appointment', routeTo(next))}
      />
    </Group>
  )
}

function Prescribed({ item, open: { relative }, now }: ItemViewProps<'contact'>): ReactElement {
  const navigation = useAppNavigation()
  const medical = useContent(relative.sections.medical?.id)
  const medications = useMemo(() => {
    const all = prescribedBy(medical, item)
    return [false, true].flatMap((stopped) => all.filter((each) => passesFilter(each, 'stopped', now) === stopped))
  }, [medical, item, now])
  const count = medications.length - MOST_SHOWN
  return (
    <Group
      heading={t('contacts.prescribed')}
      footnote={count > 0 ? t('contacts.morePrescribed', { count }) : undefined}
    >
      {medications.slice(0, MOST_SHOWN).map((medication) => (
        <ItemRow
          key={medication.id}
          item={medication}
          now={now}
          hasConflictCopy={conflictCopiesOf<'medication'>(medical, medication).length > 0}
          badge={
            isDoseDisputed(medical, medication, doseDayOf(now)) && (
              <DisputedBadge item={medication} day={doseDayOf(now)} />
            )
          }
          row={{
            onPress: () => navigation.push('ItemDetail', { sectionId: medication.sectionId, itemId: medication.id }),
          }}
        />
      ))}
    </Group>
  )
}

/** Lists the items that link to a contact, in the other sections that this user can see. */
export function ContactLinks(props: ItemViewProps<'contact'>): ReactElement {
  return (
    <>
      <NextAppointment {...props} />
      <Prescribed {...props} />
    </>
  )
}
