import type { ReactElement } from 'react'
import { View } from 'react-native'
import { radius, space, themedStyles } from '../../../constants/theme'
import { useIsCramped } from '../../../hooks/useWidth'
import { t } from '../../../i18n'
import { Button, Chip, Icon, Text, useAnnounceChange, Wrap } from '../../ui'
import { useRide } from './useRide'
import type { Visit } from './visit'

function rideWords({ occurrence: { ride }, isOver }: Visit, isMine: boolean): string | undefined {
  if (ride.state !== 'taken') return isOver || ride.state === 'none' ? undefined : t('ride.needed')
  if (isMine) return t(isOver ? 'ride.youWent' : 'ride.youAreGoing')
  return t(isOver ? 'ride.went' : 'ride.going', { name: ride.driver.name })
}

export function RideBand(visit: Visit): ReactElement | null {
  const { open, occurrence, isOver } = visit
  const styles = useStyles()
  const { isMine, question, take, nameSomeone, markNotNeeded, showChoices } = useRide(visit)
  const { ride } = occurrence
  const stacked = useIsCramped()
  const words = rideWords(visit, isMine)
  useAnnounceChange(words)

  if (ride.state === 'taken') {
    return (
      <View style={[styles.band, styles.taken, stacked && styles.stacked]}>
        <Icon name="user-check" tone="primary" />
        <Text role="status" variant="title" style={!stacked && styles.driver}>
          {words}
        </Text>
        {open.canEdit && (
          <Button look="plain" label={t('ride.change')} spokenLabel={t('ride.changeSpoken')} onPress={showChoices} />
        )}
      </View>
    )
  }
  if (isOver || ride.state === 'none') {
    return open.canEdit ? <Button look="outlined" icon="user-plus" label={question} onPress={showChoices} /> : null
  }
  return (
    <>
      <View style={[styles.band, styles.needed]}>
        <Text role="status" variant="title" ink="attention" style={styles.need}>
          {words}
        </Text>
        {open.canEdit && (
          <Button label={t('ride.take', { name: open.relative.displayName })} onPress={take} style={styles.take} />
        )}
      </View>
      {open.canEdit && (
        <Wrap>
          <Chip label={t('ride.someoneElse')} onPress={nameSomeone} />
          <Chip label={t('ride.decline')} spokenLabel={t('ride.declineSpoken')} onPress={markNotNeeded} />
        </Wrap>
      )}
    </>
  )
}

const useStyles = themedStyles((colors) => ({
  band: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 56,
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.md,
  },
  taken: { paddingEnd: space.xs, backgroundColor: colors.tones.primary.tint },
  needed: {
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'space-between',
    backgroundColor: colors.tones.attention.tint,
  },
  // The words take the spare room, unless the button has a line to itself.
  need: { flexGrow: 1000 },
  take: { flexGrow: 1 },
  stacked: { flexDirection: 'column', alignItems: 'flex-start' },
  driver: { flex: 1 },
}))
