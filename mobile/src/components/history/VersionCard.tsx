import { putBack } from '@tendfold/core/items'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { space } from '../../constants/theme'
import { useSaveEdits } from '../../hooks/useSaveEdits'
import { usePhoneZone } from '../../hooks/usePhoneSettings'
import { t } from '../../i18n'
import { joinParts } from '../../i18n/format'
import { useAppNavigation } from '../../navigation/routes'
import { wordInstant, type ItemLine } from '../items/describe'
import { ItemLineRow } from '../items/ItemLineRow'
import { useWordAuthor } from '../items/useWordAuthor'
import { Button, Group, Row } from '../ui'
import type { EarlierVersion } from './useEarlierVersions'

interface VersionCardProps extends EarlierVersion {
  lines: ItemLine[]
  remark?: string
  canEdit: boolean
}

export function VersionCard({ earlier, present, lines, remark, canEdit }: VersionCardProps): ReactElement {
  const navigation = useAppNavigation()
  const save = useSaveEdits(present.sectionId)
  const wordAuthor = useWordAuthor()
  const who = wordAuthor(earlier.editedBy)
  const when = wordInstant(earlier.editedAt, usePhoneZone())

  async function restore(): Promise<void> {
    const isSaved = await save([putBack(present, earlier)], t('versions.wasPutBack'))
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
        {canEdit && lines.length > 0 && (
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
