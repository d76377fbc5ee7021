import { summarizeFacts } from '@tendfold/core/emergency'
import { useMemo, type ReactElement } from 'react'
import { useColors } from '../../constants/theme'
import type { OpenSection } from '../../hooks/useVault'
import { t } from '../../i18n'
import { joinParts } from '../../i18n/format'
import { useAppNavigation } from '../../navigation/routes'
import { Card, PendingBadge, Row } from '../ui'
import { ConflictFlag } from './ConflictFlag'

/** The Medical Log's emergency facts, folded into one card. Every allergy is written out in full. */
export function EmergencyCard({ open: { content, relative } }: { open: OpenSection }): ReactElement {
  const navigation = useAppNavigation()
  const { tones } = useColors()
  const { lines, unrecorded, held, unreadable } = useMemo(() => summarizeFacts(content), [content])
  const shown = lines.filter(({ mentionsAllergy }) => mentionsAllergy)
  const headlines: string[] = shown.map(({ item: { data } }) =>
    t('emergency.card.fact', { label: data.label, value: data.value })
  )
  if (unrecorded.includes('allergy'))
    headlines.push(t(shown.length > 0 ? 'emergency.noAllergyLabel' : 'emergency.topics.allergy.none'))
  const folded = lines.length - shown.length
  const tone = shown.length > 0 ? 'danger' : 'attention'
  return (
    <Card flush style={{ backgroundColor: tones[tone].tint }}>
      <Row
        icon="alert-triangle"
        tone={tone}
        title={headlines.join('\n') || t('kinds.emergencyFact.plural')}
        subtitle={joinParts(
          folded > 0 && t(shown.length > 0 ? 'emergency.card.more' : 'emergency.card.others', { count: folded }),
          held === 'partial' && t('emergency.partial'),
          unreadable > 0 && t('emergency.unreadable', { count: unreadable })
        )}
        onPress={() => navigation.navigate('EmergencySummary', { profileId: relative.id })}
      >
        {lines.some(({ hasConflictCopy }) => hasConflictCopy) && <ConflictFlag />}
        {lines.some(({ item }) => item.pending) && <PendingBadge />}
      </Row>
    </Card>
  )
}
