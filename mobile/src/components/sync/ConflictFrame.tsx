import type { Item } from '@tendfold/core/items'
import type { Edit } from '@tendfold/core/vault'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { radius, space, themedStyles } from '../../constants/theme'
import { useServices } from '../../hooks/useServices'
import { useVault } from '../../hooks/useVault'
import { t } from '../../i18n'
import { wordInstant } from '../items/describe'
import { attempt } from '../overlays'
import { Button, Group, Text, Wrap } from '../ui'

interface ConflictFrameProps {
  copy: Item
  /** Names what was changed twice, on a screen that shows more than one record. */
  title?: string
  /** Makes the item say what the copy does. */
  restore: Edit
  restoreLabel?: string
  canEdit: boolean
  /** A row for each field that differs. */
  children: ReactElement[]
}

/** The note on any type of item that has a conflict copy: who wrote it, and the buttons that settle it. */
export function ConflictFrame({
  copy,
  title = t('items.conflict.title'),
  restore,
  restoreLabel = t('items.conflict.use'),
  canEdit,
  children,
}: ConflictFrameProps): ReactElement {
  const styles = useStyles()
  const vault = useVault()
  const { name } = copy.editedBy
  const when = wordInstant(copy.editedAt, useServices().clock.timeZone())
  const differs = children.length > 0
  const settle = (...edits: Edit[]): Promise<boolean> =>
    attempt(vault.save(copy.sectionId, [...edits, { op: 'dismiss', conflictCopy: copy }]))

  return (
    <View role="group" aria-label={title} style={styles.note}>
      <View>
        <Text role="heading" variant="title" ink="attention">
          {title}
        </Text>
        <Text variant="caption" ink="attention">
          {differs
            ? t(name ? 'items.conflict.by' : 'items.conflict.unnamed', { name, when })
            : t('items.conflict.same')}
        </Text>
      </View>
      <Group>{children}</Group>
      {canEdit && (
        <Wrap>
          {differs && <Button label={restoreLabel} onPress={() => settle(restore)} />}
          <Button look="outlined" label={t('common.dismiss')} onPress={settle} />
        </Wrap>
      )}
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  note: { gap: space.md, padding: space.md, borderRadius: radius.lg, backgroundColor: colors.tones.attention.tint },
}))
