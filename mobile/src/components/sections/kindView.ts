import type { Item, KindFields, KindName } from '@tendfold/core/items'
import type { Standing } from '@tendfold/core/schedule'
import type { Day, WallClock } from '@tendfold/core/time'
import type { Relative, Vault } from '@tendfold/core/vault'
import type { ComponentType } from 'react'
import type { OpenSection } from '../../hooks/useVault'
import type { useAppNavigation } from '../../navigation/routes'

export interface ItemViewProps<Name extends KindName> {
  item: Item<Name>
  open: OpenSection
  /** On the relative's clocks. */
  now: WallClock
}

/**
 * The props of a list row. None depends on the section's other items, so a row redraws only when its own item changes.
 */
export interface ListedProps<Name extends KindName> extends Omit<ItemViewProps<Name>, 'open'> {
  canEdit: boolean
  hasConflictCopy: boolean
  /** False until the whole section is decrypted. */
  hasNoFiles: boolean
  standing: Standing
  /** Call it before a change that would move the row or hide it. */
  keepRow(item: Item<Name>, standing: Standing): void
  /** While the list keeps a ticked row in its place, the date that the row showed before the tick. */
  keptDay?: Day
}

type FieldName<Name extends KindName> = Name extends KindName ? keyof KindFields<Name> & string : never

/** What a kind of item adds to the list, page and form that are drawn from its declaration. */
export interface KindView<Name extends KindName> {
  Row: ComponentType<ListedProps<Name>>
  /** Under the list: what the family might add next. */
  Suggestions?: ComponentType<{ open: OpenSection }>
  /** Under the page's title: the item's state and actions. */
  Header?: ComponentType<ItemViewProps<Name>>
  /** The fields beside the page's title, if not those of the kind's summary. */
  subtitleFields?: readonly FieldName<Name>[]
  /** Above the page's fields. */
  Essentials?: ComponentType<ItemViewProps<Name>>
  /** A warning that goes with the item's title on that day, also in search results. */
  Caution?: ComponentType<{ item: Item<Name>; day: Day }>
  /** Under the page's fields. */
  Related?: ComponentType<ItemViewProps<Name>>
  /** The fields that `Header`, `Essentials` and `Related` already show, which get no row. */
  toldFields?: readonly FieldName<Name>[]
  /** Ready answers for one text field of the form. */
  quickAnswers?: { field: FieldName<Name>; Chips: ComponentType<{ name: string; open: OpenSection }> }
  /** At the foot of the page. */
  Footer?: ComponentType<ItemViewProps<Name>>
  /** For a kind that has a form of its own: what the page's Edit does. */
  openForm?(navigation: ReturnType<typeof useAppNavigation>, item: Item<Name>): void
  /** A section needs only one, so adding opens the one that is there. */
  isSingle?: boolean
  /** Above the form's fields. */
  FormIntro?: ComponentType<{ open: OpenSection }>
  /** The fields that "Put this back" sets otherwise than `earlier` has them, and a sentence that says why. */
  keptOnPutBack?(earlier: Item<Name>, present: Item<Name>): { fields: object; remark: string } | undefined
  /** What else the owner should know before deleting it. */
  deleteWarning?(item: Item<Name>, relative: Relative, vault: Vault, now: WallClock): Promise<string[]>
}
