import type { Item } from '@tendfold/core/items'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { space } from '../../constants/theme'
import { usePhoneZone } from '../../hooks/usePhoneSettings'
import { t } from '../../i18n'
import { joinParts } from '../../i18n/format'
import { useAppNavigation } from '../../navigation/routes'
import { wordInstant, type ItemLine } from '../items/describe'
import { ItemLineRow } from '../items/ItemLineRow'
import { useWordAuthor } from '../items/useWordAuthor'
import { Button, Group, Row } from '../ui'

interface VersionCardProps {
  earlier: Item
  lines: ItemLine[]
  remark?: string
  /** Resolves with whether it was saved. Absent for someone who can only view. */
  onPutBack?: () => Promise<boolean>
}

export function VersionCard({ earlier, lines, remark, onPutBack }: VersionCardProps): ReactElement {
  const navigation = useAppNavigation()
  const wordAuthor = useWordAuthor()
  const who = wordAuthor(earlier.editedBy)
  const when = wordInstant(earlier.editedAt, usePhoneZone())

  async function restore(): Promise<void> {
    const isSaved = await onPutBack?.()
    if (isSaved && navigation.isFocused()) navigation.goBack()
  }

  return (
    <View role="group" aria-label={when}>
      <Group>
        <Row
          icon="clock"
          tone="neutral"
          title={when}
          subtitle={joinParts(t('versions.savedBy', { who }), remark ?? (lines.length === 0 && t('versions.same')))}
        />
        {lines.map((line, index) => (
          <ItemLineRow key={`${line.label}/${index}`} line={line} />
        ))}
        {onPutBack && lines.length > 0 && (
          <Button
            look="outlined"
            icon="rotate-ccw"
            label={t('versions.putBack')}
            spokenLabel={t('versions.putBackSpoken', { when })}
            savesAtOnce
            onPress={restore}
            style={styles.putBack}
          />
        )}
      </Group>
    </View>
  )
}

const styles = StyleSheet.create({ putBack: { margin: space.md } })
