import { countItems } from '@tendfold/core/items'
import { countToday, overdueEntries, type DatedSection } from '@tendfold/core/schedule'
import type { Relative, Section } from '@tendfold/core/vault'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { SECTION_ICONS } from '../../constants/sections'
import { space } from '../../constants/theme'
import { useNow } from '../../hooks/useNow'
import { useVaultStateInView } from '../../hooks/useVault'
import { t } from '../../i18n'
import { joinParts } from '../../i18n/format'
import { useAppNavigation } from '../../navigation/routes'
import { useUnseen } from '../history/useUnseen'
import { useStandingOf } from '../sharing/standing'
import { sharingOf } from '../sharing/words'
import { Card, Icon, IconDisc, Text, Touchable, UnseenDot } from '../ui'

function countsOf(held: DatedSection, now: number): string {
  const today = countToday(held, now)
  const late = overdueEntries(held, now)
  const expired = late.filter(({ sort }) => sort === 'expiry').length
  return joinParts(
    t('hub.items', { count: countItems(held.content) }),
    today > 0 && t('hub.today', { count: today }),
    late.length > expired && t('hub.overdue', { count: late.length - expired }),
    expired > 0 && t('hub.expired', { count: expired })
  )
}

export function SectionTile({ section, relative }: { section: Section; relative: Relative }): ReactElement {
  const { id, kind, profileId } = section
  const navigation = useAppNavigation()
  const now = useNow()
  const content = useVaultStateInView((state) => state.contents[id])
  const name = t(`sections.${kind}.name`)
  const count = content?.loaded ? countsOf({ relative, section, content }, now) : t('common.opening')
  const sharing = sharingOf(section, useStandingOf())
  const unseen = useUnseen((lines) => lines.filter((line) => line.sectionId === id && 'by' in line).length)
  const changes = unseen > 0 && t('news.count', { count: unseen })
  return (
    <Card flush style={styles.card}>
      <Touchable
        aria-label={[name, count, changes, sharing.label].filter(Boolean).join(', ')}
        onPress={() => navigation.navigate('Sections', { profileId, screen: kind })}
        style={styles.tile}
      >
        <View style={styles.top}>
          <IconDisc name={SECTION_ICONS[kind]} tone={kind} />
          <View style={styles.sharing}>
            <Icon name={sharing.icon} size={13} ink="muted" />
            <Text variant="caption">{sharing.label}</Text>
          </View>
        </View>
        <View>
          <Text variant="title">{name}</Text>
          <Text variant="caption">{count}</Text>
          {changes !== false && (
            <View style={styles.changes}>
              <UnseenDot />
              <Text variant="caption" ink="primary">
                {changes}
              </Text>
            </View>
          )}
        </View>
      </Touchable>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { flex: 1 },
  tile: { flexGrow: 1, justifyContent: 'space-between', gap: space.lg, minHeight: 128, padding: 14 },
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: space.xs,
  },
  changes: { flexDirection: 'row', alignItems: 'center', gap: 2, marginStart: -space.xs },
  sharing: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
})
