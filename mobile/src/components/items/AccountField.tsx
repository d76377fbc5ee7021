import { findLinked, sortedItems, type SectionContent } from '@tendfold/core/items'
import type { ReactElement } from 'react'
import { t } from '../../i18n'
import { SheetField, useFormField, type FieldProps } from '../form'
import { choose } from '../overlays'
import { describeAccount, wordAccount } from './accountWords'

/** Links to one of the section's financial accounts, with '' for none. With no account to offer, it is not shown. */
export function AccountField({ name, label, content }: FieldProps & { content: SectionContent }): ReactElement | null {
  const { value, setValue, anchor } = useFormField<string>(name)
  const accounts = sortedItems(content, 'account')
  if (accounts.length === 0 && value === '') return null
  const chosen = findLinked(content, 'account', value)

  async function pick(): Promise<void> {
    const id = await choose(label, [
      { value: '', title: t('items.accountLink.none'), selected: value === '' },
      ...accounts.map((account) => ({
        value: account.id,
        title: account.data.institution,
        subtitle: describeAccount(account),
        selected: account === chosen,
      })),
    ])
    if (id !== undefined) setValue(id)
  }
  const words = value === '' ? t('items.accountLink.choose') : wordAccount(value, content)
  return <SheetField ref={anchor} label={label} words={words} empty={!chosen} onPress={pick} />
}
