import { dataSchemas, itemDataOf, itemDraftOf, upgraded, type ItemDraft, type KindItem, type KindName } from '..'

let made = 0

/** An item as it comes back from storage after its form was filled in like this. */
export function itemFrom(type: KindName, typed: ItemDraft, stored: object = {}) {
  const data = { ...itemDataOf(type, { ...itemDraftOf(type), ...typed }), ...stored }
  return {
    id: `item-${++made}`,
    sectionId: 'section',
    parentId: null,
    writeId: `write-${made}`,
    pending: false,
    isConflictCopy: false,
    editedBy: { accountId: 'account', name: '' },
    editedAt: 0,
    type,
    data: dataSchemas[type].parse(JSON.parse(JSON.stringify(upgraded(type, data)))),
  } as KindItem
}

export const contentOf = (items: KindItem[]) => ({
  loaded: true,
  entries: new Map(items.map((item) => [item.id, item])),
})
