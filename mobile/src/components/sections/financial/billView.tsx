import { findLinked, UNLOADED_CONTENT, type Item } from '@tendfold/core/items'
import { canBeTicked } from '@tendfold/core/schedule'
import { daysBetween } from '@tendfold/core/time'
import type { ReactElement } from 'react'
import { useVaultState } from '../../../hooks/useVault'
import { t } from '../../../i18n'
import { joinParts } from '../../../i18n/format'
import { ItemRow } from '../../items'
import { useWordAuthor } from '../../items/useWordAuthor'
import { Button } from '../../ui'
import { standingBadges } from '../dates/badges'
import { CurrentDate } from '../dates/CurrentDate'
import { wordDue, wordRepeat, wordSettled, wordWhen } from '../dates/entryWords'
import { ItemDates } from '../dates/ItemDates'
import { useEntryActions } from '../dates/useEntryActions'
import type { KindView, ListedProps } from '../kindView'
import { AssigneeChips } from '../tasks/AssigneeChips'

/** A row offers "Mark paid" this many days ahead. It is under a week, so a weekly bill does not offer it again at once. */
const PAYABLE_WITHIN_DAYS = 6

/** The account in a word, such as "Checking". */
function useAccountName({ sectionId, data }: Item<'bill'>): string | undefined {
  return useVaultState(({ contents }) => {
    const account = findLinked(contents[sectionId] ?? UNLOADED_CONTENT, 'account', data.accountId ?? '')
    return account?.data.accountType ?? account?.data.institution
  })
}

function BillRow(props: ListedProps<'bill'>): ReactElement {
  const { item, standing, now, canEdit, keepRow } = props
  const { current, last } = standing
  const { payee, autopay, assigneeName } = item.data
  const wordAuthor = useWordAuthor()
  const { setStatus } = useEntryActions(item.sectionId)
  const accountName = useAccountName(item)
  const payer = autopay ? accountName : (current?.responsible?.name ?? assigneeName)
  // The badge already says "Due today".
  const subtitle = current
    ? joinParts(
        (autopay || current.day !== now.day) && wordDue(current, now.day),
        !autopay && wordRepeat(current),
        payer
      )
    : last
      ? joinParts(wordWhen(last, now.day), wordSettled(last, wordAuthor))
      : joinParts(autopay && t('kinds.bill.fields.autopay.label'), payer)
  const isPayable = current && canBeTicked(current) && daysBetween(now.day, current.day) <= PAYABLE_WITHIN_DAYS
  const label = t('turns.markDone_bill')
  const after = canEdit && isPayable && (
    <Button
      look="outlined"
      label={label}
      spokenLabel={t('turns.named', { action: label, title: payee })}
      savesAtOnce
      onPress={() => {
        keepRow(item, standing)
        void setStatus(current, 'done')
      }}
    />
  )
  return (
    <ItemRow
      {...props}
      row={{ leading: undefined, subtitle, after }}
      badge={standingBadges(standing, now.day, wordAuthor)}
    />
  )
}

export const billView: KindView<'bill'> = {
  Row: BillRow,
  Header: CurrentDate,
  Related: ItemDates,
  subtitleFields: [],
  toldFields: ['amount'],
  quickAnswers: { field: 'assigneeName', Chips: AssigneeChips },
}
