import type { Notice } from '@tendfold/core/vault'
import { useState, type ReactElement } from 'react'
import { t } from '../../i18n'
import { describeUnsent, ItemLineRow, wordVisitDay } from '../items'
import { Button, Group, Wrap } from '../ui'
import { DamagedChange } from './DamagedChange'
import { NoteFrame } from './NoteFrame'
import { headlineOf, unsentWords } from './noticeWords'
import { RefusedChange } from './RefusedChange'

/** Limited, because an import that was never sent can leave thousands of changes. */
const SHOWN_AT_ONCE = 20

export function NoticeCard({ notice, onDismiss }: { notice: Notice; onDismiss(): void }): ReactElement {
  const [shown, setShown] = useState(SHOWN_AT_ONCE)
  if (notice.type === 'refused') return <RefusedChange notice={notice} onDismiss={onDismiss} />
  if (notice.type === 'damaged') return <DamagedChange notice={notice} onDismiss={onDismiss} />
  const { unsent = [] } = notice
  const sentences = [t('notices.gone'), unsentWords([notice]), unsent.length > 0 && t('notices.unsentKept')]
  return (
    <NoteFrame title={headlineOf(notice)} message={sentences.filter(Boolean).join(' ')}>
      {unsent.slice(0, shown).map((change, changeIndex) => (
        <Group key={changeIndex} heading={wordVisitDay(change)}>
          {describeUnsent(change).map((line, index) => (
            <ItemLineRow key={index} line={line} />
          ))}
        </Group>
      ))}
      <Wrap>
        {unsent.length > shown && (
          <Button look="outlined" label={t('notices.showMore')} onPress={() => setShown(shown + SHOWN_AT_ONCE)} />
        )}
        <Button look="outlined" label={t('common.dismiss')} onPress={onDismiss} />
      </Wrap>
    </NoteFrame>
  )
}
