import type { Occurrence } from '@tendfold/core/calendar'
import type { SectionContent } from '@tendfold/core/items'
import { nextVisits } from '@tendfold/core/schedule'
import { wallClockAt } from '@tendfold/core/time'
import type { Relative } from '@tendfold/core/vault'
import { useMemo, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { space } from '../../constants/theme'
import { t } from '../../i18n'
import { joinParts } from '../../i18n/format'
import { useAppNavigation } from '../../navigation/routes'
import { useViewpoint } from '../calendar/useViewpoint'
import { describeBriefly, describeWhen, type Viewpoint } from '../calendar/when'
import { RelativeAvatar } from '../profile/RelativeAvatar'
import { Badge, Card, Icon, Text, Touchable } from '../ui'

function describeNext(next: Occurrence, viewpoint: Viewpoint): string {
  const { title } = next.details
  if (next.startAt <= viewpoint.now) return t('home.now', { title })
  const start = next.allDay ? next.timing : wallClockAt(next.startAt, viewpoint.relativeZone)
  return joinParts(
    t('home.next', { title, when: describeBriefly(start, viewpoint) }),
    describeWhen(next, viewpoint).yours
  )
}

/** `calendar` is absent if the user does not hold it, or until it is decrypted. */
export function RelativeCard({ relative, calendar }: { relative: Relative; calendar?: SectionContent }): ReactElement {
  const viewpoint = useViewpoint(relative)
  const coming = useMemo(() => (calendar ? nextVisits(calendar, viewpoint.now) : []), [calendar, viewpoint.now])
  // Pass over a stay or an all-day entry that has already begun, so that it does not hide the visits within it.
  const next =
    coming.find(({ startAt, allDay, timing }) => startAt > viewpoint.now || (!allDay && timing.extraDays === 0)) ??
    coming[0]
  const navigation = useAppNavigation()
  return (
    <Card flush>
      <Touchable onPress={() => navigation.navigate('ProfileHub', { profileId: relative.id })} style={styles.card}>
        <RelativeAvatar profileId={relative.id} name={relative.displayName} photo={relative.photo} size={56} />
        <View style={styles.words}>
          <Text variant="heading">{relative.displayName}</Text>
          {next && <Text variant="caption">{describeNext(next, viewpoint)}</Text>}
          {!relative.owned && <Badge label={t('home.sharedWithYou')} />}
        </View>
        <Icon name="chevron-right" ink="muted" />
      </Touchable>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  words: { flex: 1, gap: 2 },
})
