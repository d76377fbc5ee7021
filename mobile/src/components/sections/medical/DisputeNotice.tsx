import { change, confirmDoses, doseDayOf, isDoseDisputed, rivalDosesOf } from '@tendfold/core/items'
import type { ReactElement } from 'react'
import { useSaveEdits } from '../../../hooks/useSaveEdits'
import { t } from '../../../i18n'
import { joinParts } from '../../../i18n/format'
import { wordDosing, wordSpan } from '../../items/doseWords'
import { Button, Callout } from '../../ui'
import type { ItemViewProps } from '../kindView'

/** Says why a dose is disputed. Rival doses are settled here, and a conflict copy in its own note. */
export function DisputeNotice({ item, open, now }: ItemViewProps<'medication'>): ReactElement | null {
  const save = useSaveEdits(item.sectionId)
  const today = doseDayOf(now)
  if (!isDoseDisputed(open.content, item, today)) return null

  const rivals = rivalDosesOf(item.data, today)?.map((period) => joinParts(wordDosing(period), wordSpan(period, today)))
  const message = rivals ? [t('dosing.dispute.rivals'), ...rivals].join('\n') : t('dosing.dispute.copy')
  const confirm = (): Promise<boolean> => save([change(item, confirmDoses(item.data))], t('dosing.dispute.confirmed'))
  return (
    <Callout tone="danger" title={t('dosing.badges.disputed')} message={message}>
      {rivals && open.canEdit && (
        <Button look="outlined" label={t('dosing.dispute.confirm')} savesAtOnce onPress={confirm} />
      )}
    </Callout>
  )
}
