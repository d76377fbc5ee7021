import type { KindItem } from '@tendfold/core/items'
import { copyItem, linksLeftBehind } from '@tendfold/core/vault'
import { useState, type ReactElement } from 'react'
import { useVault, useVaultState, type OpenSection } from '../../hooks/useVault'
import { t } from '../../i18n'
import { useAppNavigation } from '../../navigation/routes'
import { attempt, choose, toast } from '../overlays'
import { editableSection, wordReaders } from '../profile/destinations'
import { useStandingOf } from '../sharing/standing'
import { Button } from '../ui'
import { fieldWords } from './fieldWords'

/** Shown only to someone who can add to the same section of another relative. */
export function CopyToButton({ item, open }: { item: KindItem; open: OpenSection }): ReactElement | null {
  const vault = useVault()
  const navigation = useAppNavigation()
  const [busy, setBusy] = useState(false)
  const standingOf = useStandingOf()
  const choices = useVaultState((state) => state.relatives).flatMap((relative) => {
    const section = editableSection(relative, open.section.kind)
    if (!section || section.id === item.sectionId) return []
    const name = relative.displayName
    return { title: name, subtitle: wordReaders(section, standingOf), value: { name, sectionId: section.id } }
  })
  if (choices.length === 0) return null

  async function copy(): Promise<void> {
    const fields = linksLeftBehind(item).map((field) => fieldWords(field, 'label'))
    const message = t(fields.length > 0 ? 'copyTo.messageWithout' : 'copyTo.message', { fields: fields.join(', ') })
    const chosen = await choose(t('copyTo.title'), choices, message)
    if (!chosen) return
    const { name, sectionId } = chosen
    setBusy(true)
    const itemId = await copyItem(vault, item, sectionId).finally(() => setBusy(false))
    const show = (): void => navigation.push('ItemDetail', { sectionId, itemId })
    toast(t('copyTo.done', { name }), { label: t('copyTo.show'), onPress: show })
  }

  return <Button look="outlined" icon="copy" label={t('copyTo.button')} busy={busy} onPress={() => attempt(copy())} />
}
