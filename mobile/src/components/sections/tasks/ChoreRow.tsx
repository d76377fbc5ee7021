import type { ReactElement } from 'react'
import { t } from '../../../i18n'
import { joinParts } from '../../../i18n/format'
import { ItemRow } from '../../items'
import { useWordAuthor } from '../../items/useWordAuthor'
import { Checkbox } from '../../ui'
import { standingBadges } from '../dates/badges'
import { wordDue, wordRepeat, wordSettled, wordWhen } from '../dates/entryWords'
import { useEntryActions } from '../dates/useEntryActions'
import type { ListedProps } from '../kindView'

/** A repeating task. Once ticked it shows that date as done while the list keeps it in place, and then the next date. */
export function ChoreRow(props: ListedProps<'task'>): ReactElement {
  const { item, standing, keptDay, now, canEdit, keepRow } = props
  const { current, last, isOver } = standing
  const wordAuthor = useWordAuthor()
  const { setStatus } = useEntryActions(item.sectionId)
  const settled = isOver || last?.day === keptDay ? last : undefined
  const shown = settled ?? current
  if (!shown) return <ItemRow {...props} />

  const tick = (checked: boolean): void => {
    keepRow(item, standing)
    void setStatus(shown, checked ? 'done' : 'open')
  }
  const badgeSaysWhen = shown.day === now.day && !shown.time && !shown.missedSince
  const subtitle = settled
    ? joinParts(
        wordSettled(settled, wordAuthor),
        current ? t('turns.next', { when: wordWhen(current, now.day) }) : t('turns.over')
      )
    : joinParts(shown.responsible?.name, !badgeSaysWhen && wordDue(shown, now.day), wordRepeat(shown))
  const checkbox = canEdit && {
    leading: undefined,
    before: <Checkbox label={t('tasks.tick', { title: item.data.title })} checked={!!settled} onChange={tick} />,
  }
  return (
    <ItemRow
      {...props}
      row={{ subtitle, titleInk: settled && 'muted', ...checkbox }}
      badge={!settled && standingBadges(standing, now.day, wordAuthor)}
    />
  )
}
