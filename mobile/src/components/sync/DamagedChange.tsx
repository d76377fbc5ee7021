import { ownWordsIn } from '@tendfold/core/items'
import type { Notice } from '@tendfold/core/vault'
import type { ReactElement } from 'react'
import { t } from '../../i18n'
import { describeUnsent, ItemLineRow } from '../items'
import { Button, Group, Wrap } from '../ui'
import { NoteFrame } from './NoteFrame'
import { headlineOf, sectionWordsOf } from './noticeWords'

/** Tells of an unsent change that was lost to damage, and shows which item it was made to. */
export function DamagedChange({
  notice,
  onDismiss,
}: {
  notice: Extract<Notice, { type: 'damaged' }>
  onDismiss(): void
}): ReactElement {
  const { before } = notice
  const message = t(before ? 'notices.damagedEdit' : 'notices.damagedNew', sectionWordsOf(notice))
  return (
    <NoteFrame title={headlineOf(notice)} message={message}>
      {before && (
        <Group>
          {describeUnsent({ type: before.type, data: ownWordsIn(before) }).map((line, index) => (
            <ItemLineRow key={index} line={line} />
          ))}
        </Group>
      )}
      <Wrap>
        <Button look="outlined" label={t('common.dismiss')} onPress={onDismiss} />
      </Wrap>
    </NoteFrame>
  )
}
