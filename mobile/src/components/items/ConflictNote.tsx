import { differingFields, patchFromCopy, type KindItem } from '@tendfold/core/items'
import { change, type Edit } from '@tendfold/core/vault'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { radius, space, themedStyles } from '../../constants/theme'
import { useServices } from '../../hooks/useServices'
import { useVault, type OpenSection } from '../../hooks/useVault'
import { t } from '../../i18n'
import { attempt } from '../overlays'
import { Button, Group, Text, Wrap } from '../ui'
import { lineOf, wordInstant } from './describe'
import { ItemLineRow } from './ItemLineRow'
import { useDirectory } from './useDirectory'

interface ConflictNoteProps {
  item: KindItem
  copy: KindItem
  open: OpenSection
}

/** Shows where a version that lost differs from the item, and lets an editor take it or let it go. */
export function ConflictNote({ item, copy, open: { relative, canEdit } }: ConflictNoteProps): ReactElement {
  const styles = useStyles()
  const vault = useVault()
  const { clock } = useServices()
  const surroundings = { timeZone: clock.timeZone(), directory: useDirectory(relative.id) }
  const fields = differingFields(item, copy)
  const origin = { name: copy.editedBy.name, when: wordInstant(copy.editedAt, clock.timeZone()) }
  const settle = (...edits: Edit[]): Promise<boolean> =>
    attempt(vault.save(item.sectionId, [...edits, { op: 'dismiss', conflictCopy: copy }]))

  return (
    <View role="group" aria-label={t('items.conflict.title')} style={styles.note}>
      <View>
        <Text role="heading" variant="title" ink="attention">
          {t('items.conflict.title')}
        </Text>
        <Text variant="caption" ink="attention">
          {fields.length === 0
            ? t('items.conflict.same')
            : t(origin.name ? 'items.conflict.by' : 'items.conflict.unnamed', origin)}
        </Text>
      </View>
      <Group>
        {fields.map((field) => (
          <ItemLineRow key={field.name} line={lineOf(copy, field, surroundings)} />
        ))}
      </Group>
      {canEdit && (
        <Wrap>
          {fields.length > 0 && (
            <Button label={t('items.conflict.use')} onPress={() => settle(change(item, patchFromCopy(item, copy)))} />
          )}
          <Button look="outlined" label={t('common.dismiss')} onPress={settle} />
        </Wrap>
      )}
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  note: { gap: space.md, padding: space.md, borderRadius: radius.lg, backgroundColor: colors.tones.attention.tint },
}))
