import { medicineOf, clockTimesOf, wasTaken, type Compartment, type Giving } from '@tendfold/core/pillBox'
import { useState, type ReactElement } from 'react'
import { View } from 'react-native'
import { size, space, themedStyles } from '../../constants/theme'
import { useVault, type OpenSection } from '../../hooks/useVault'
import { t } from '../../i18n'
import { formatTime, joinParts } from '../../i18n/format'
import { wordTimeChoice } from '../items/doseWords'
import { listNotTaken, wordGiven } from '../items/givingWords'
import { useWordAuthor } from '../items/useWordAuthor'
import { choose } from '../overlays'
import { DisputedBadge } from '../sections/medical/DisputedBadge'
import { Badge, Button, Card, Checkbox, CheckboxIcon, Icon, PendingBadge, Text, Touchable, Wrap } from '../ui'
import { useTapRest } from '../ui/useTapRest'
import { MedicineLine } from './MedicineLine'
import { useGiving } from './useGiving'

interface CompartmentCardProps {
  open: OpenSection
  compartment: Compartment
  /** Its day has not come, so nothing can be recorded. */
  isAhead: boolean
}

/** One time of day with its medicines. Once all of them are recorded, it folds down to who gave them. */
export function CompartmentCard({ open, compartment, isAhead }: CompartmentCardProps): ReactElement {
  const { time, records, unrecorded, doubles } = compartment
  const styles = useStyles()
  const { accountId } = useVault()
  const wordAuthor = useWordAuthor()
  const actions = useGiving(open)
  const { isResting, rest } = useTapRest(true)
  const [isUnfolded, setUnfolded] = useState(false)
  const title = wordTimeChoice(time)
  const isComplete = unrecorded.length === 0
  const word = (record: Giving): string => wordGiven(record, wordAuthor, open.relative.timeZone)

  async function tick(): Promise<unknown> {
    if (isResting) return undefined
    rest()
    if (!isComplete) return actions.give(compartment, unrecorded.map(medicineOf))
    // Someone else's record can arrive just before the tap lands, and must not be undone without a question.
    const isOwnAlone = records.length === 1 && records[0]?.data.givenBy.accountId === accountId
    const choices = records.map((value) => ({ value, icon: 'rotate-ccw' as const, title: word(value) }))
    const wrong = isOwnAlone
      ? records[0]
      : await choose(t('pillBox.alreadyRecorded'), choices, t('pillBox.whichToUndo'))
    return wrong && actions.undo(wrong)
  }

  const summary = (
    <View style={styles.words}>
      <Text variant="title">{title}</Text>
      {records.length === 0 && (
        <Text variant="caption">
          {joinParts(formatTime(clockTimesOf(open.content)[time]), !isAhead && t('pillBox.notRecorded'))}
        </Text>
      )}
      {records.map((record) => (
        <Text key={record.id} variant="caption">
          {word(record)}
        </Text>
      ))}
      {doubles.length > 0 && <Badge tone="attention" icon="copy" label={t('pillBox.twice')} />}
      {records.map(
        ({ id, data }) =>
          !isUnfolded &&
          !!data.notTaken && (
            <Badge key={id} tone="neutral" label={t('pillBox.notTakenList', { names: listNotTaken(data) })} />
          )
      )}
      {records.some(({ pending }) => pending) && <PendingBadge />}
    </View>
  )

  const detailsOf = (record: Giving): ReactElement => (
    <View key={record.id} role="group" aria-label={word(record)} style={styles.part}>
      {records.length > 1 && (
        <Text variant="label" style={styles.byline}>
          {word(record)}
        </Text>
      )}
      {record.data.medicines.map((medicine) => (
        <MedicineLine
          key={medicine.medicationId}
          medicine={medicine}
          onPress={() => actions.offerFor(compartment, medicine, record)}
        >
          {!wasTaken(record, medicine) && <Badge tone="neutral" label={t('pillBox.notTaken')} />}
        </MedicineLine>
      ))}
      {open.canEdit && (
        <Wrap>
          <Button
            look="plain"
            label={t('pillBox.actions.correctTime')}
            onPress={() => actions.correctTime(record)}
            style={styles.action}
          />
          <Button
            look="plain"
            label={t('pillBox.actions.undo')}
            savesAtOnce
            onPress={() => actions.undo(record)}
            style={styles.action}
          />
        </Wrap>
      )}
    </View>
  )

  return (
    <View role="group" aria-label={title}>
      <Card flush>
        <View style={styles.head}>
          {open.canEdit && !isAhead ? (
            <Checkbox label={t('pillBox.tick', { time: title })} checked={isComplete} onChange={tick} />
          ) : (
            <View style={styles.mark}>{isComplete ? <CheckboxIcon checked /> : <Icon name="clock" ink="muted" />}</View>
          )}
          {records.length > 0 ? (
            <Touchable aria-expanded={isUnfolded} onPress={() => setUnfolded(!isUnfolded)} style={styles.fold}>
              {summary}
              <Icon name={isUnfolded ? 'chevron-up' : 'chevron-down'} ink="muted" />
            </Touchable>
          ) : (
            summary
          )}
        </View>
        {isUnfolded && records.map(detailsOf)}
        {!isComplete && (
          <View style={styles.part}>
            {unrecorded.map((planned) => (
              <MedicineLine
                key={planned.medication.id}
                medicine={medicineOf(planned)}
                schedule={planned.schedule}
                onPress={() => actions.offerFor(compartment, medicineOf(planned))}
              >
                {records.length > 0 && <Badge tone="neutral" label={t('pillBox.notRecorded')} />}
                <DisputedBadge item={planned.medication} day={compartment.day} />
              </MedicineLine>
            ))}
          </View>
        )}
      </Card>
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  head: { flexDirection: 'row', alignItems: 'center', paddingStart: space.sm, paddingEnd: space.lg },
  mark: { alignItems: 'center', width: size.target },
  fold: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1, gap: 2, paddingVertical: space.md, paddingHorizontal: space.xs },
  part: { paddingVertical: space.xs, borderTopWidth: 1, borderTopColor: colors.border },
  byline: { paddingHorizontal: space.lg, paddingTop: space.sm },
  action: { flexGrow: 1 },
}))
