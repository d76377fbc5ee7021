import { attachmentsOf, fieldsOf, turnsOf, UNLOADED_CONTENT, type KindItem, type NamedField } from '../items'
import { addAsNew } from './saveAgain'
import type { Vault } from './vault'

/** The fields that point at another of this relative's items, and so would lead nowhere in a copy. */
export function linksLeftBehind({ type, data }: KindItem): NamedField[] {
  return fieldsOf(type).filter((field) => (field.type === 'contact' || field.type === 'account') && data[field.name])
}

/**
 * Copies an item into another relative's section, whole or not at all, and gives the copy's id. Its files get new keys.
 * Its ticks go along, since without them every past date of a bill would be due again.
 */
export async function copyItem(vault: Vault, item: KindItem, toSectionId: string): Promise<string> {
  await vault.load(item.sectionId)
  const content = vault.store.getState().contents[item.sectionId] ?? UNLOADED_CONTENT
  const { fromTable, ...data } = item.data
  for (const { name } of linksLeftBehind(item)) delete data[name]
  const children = [...attachmentsOf(content, item.id), ...turnsOf(content, item.id)]
  const edits = await addAsNew(vault, { ...item, data } as KindItem, children)
  await vault.save(toSectionId, edits)
  return edits[0].id
}
