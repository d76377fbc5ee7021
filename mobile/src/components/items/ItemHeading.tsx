import { KINDS, statusOf, taskProgress, titleOf, type Item, type KindItem } from '@tendfold/core/items'
import { wallClockAt } from '@tendfold/core/time'
import { change } from '@tendfold/core/vault'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { space, useColors } from '../../constants/theme'
import { useNow } from '../../hooks/useNow'
import { useServices } from '../../hooks/useServices'
import { useVault, type OpenSection } from '../../hooks/useVault'
import { t } from '../../i18n'
import { attempt } from '../overlays'
import { Button, Card, PendingBadge, Text, Wrap } from '../ui'
import { summaryOf } from './describe'
import { FactWords } from './FactWords'
import { ItemIcon } from './ItemIcon'
import { StatusBadge } from './StatusBadge'

function TaskButton({ task }: { task: Item<'task'> }): ReactElement {
  const vault = useVault()
  const { clock } = useServices()
  const done = task.data.status === 'done'
  return (
    <Button
      label={t(done ? 'items.reopen' : 'items.markDone')}
      icon={done ? 'rotate-ccw' : 'check'}
      look={done ? 'outlined' : 'filled'}
      onPress={() => attempt(vault.save(task.sectionId, [change(task, taskProgress(!done, clock.now()))]))}
    />
  )
}

/** The fields that the heading tells under the title. Who and when are the whole of a task, so they get rows. */
export function subtitleFields({ type }: KindItem): readonly string[] {
  return type === 'task' ? [] : KINDS[type].summary
}

/** The top of an item's page: its title, summary and state, and its one main action. */
export function ItemHeading({ item, open }: { item: KindItem; open: OpenSection }): ReactElement {
  const status = statusOf(item, wallClockAt(useNow(), open.relative.timeZone))
  const summary = summaryOf(item, subtitleFields(item))
  const { tint } = useColors().tones.danger
  return (
    <Card style={item.type === 'emergencyFact' && { backgroundColor: tint }}>
      <View style={styles.line}>
        {item.type === 'emergencyFact' ? (
          <FactWords fact={item} />
        ) : (
          <>
            <ItemIcon item={item} size={52} />
            <View style={styles.words}>
              <Text role="heading" variant="heading" selectable>
                {titleOf(item)}
              </Text>
              {summary !== '' && <Text selectable>{summary}</Text>}
            </View>
          </>
        )}
      </View>
      {(status || item.pending) && (
        <Wrap>
          {status && <StatusBadge status={status} />}
          {item.pending && <PendingBadge />}
        </Wrap>
      )}
      {item.type === 'task' && open.canEdit && <TaskButton task={item} />}
    </Card>
  )
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: space.md },
  words: { flex: 1, justifyContent: 'center' },
})
