import type { ItemData, ItemType, SectionKind } from '@tendfold/core/items'
import type { Day } from '@tendfold/core/time'
import type { Edit, NewFile, Vault } from '@tendfold/core/vault'

export interface Picture {
  look: 'label' | 'page'
  heading: string
  lines: string[]
}

/** Gives a JPEG and its thumbnail. */
export type DrawPicture = (picture: Picture) => Promise<Required<Pick<NewFile, 'bytes' | 'thumbnail'>>>

/** What the parts of the sample need to fill one relative's profile. */
export interface Household {
  vault: Vault
  now: number
  timeZone: string
  sectionId(kind: SectionKind): string
  /** Counted from today. */
  day(offset: number): Day
  draw: DrawPicture
}

export async function add<Type extends ItemType>(
  home: Household,
  section: SectionKind,
  type: Type,
  data: ItemData<Type>,
  ...files: NewFile[]
): Promise<string> {
  const id = home.vault.newId()
  const attachments = files.map((file): Edit => ({ op: 'attach', parentId: id, file }))
  await home.vault.save(home.sectionId(section), [{ op: 'put', id, type, data } as Edit, ...attachments])
  return id
}
