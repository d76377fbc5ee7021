import { groupBy } from '../items'
import { newsRulesOf } from '../items/newsRules'
import type { News } from './news'

function addedIdsOf(line: News): string[] {
  if (line.type === 'import') return line.itemIds
  return line.type === 'added' ? [line.after.id] : []
}

/** A new item's line also stands for the files and other children that its author added with it. */
function withoutChildrenOfNew(news: News[]): News[] {
  const adders = new Map(news.flatMap((line) => addedIdsOf(line).map((id) => [id, 'by' in line && line.by.accountId])))
  return news.filter((line) => line.type !== 'added' || adders.get(line.after.parentId ?? '') !== line.by.accountId)
}

function asImportIfItIsOne(line: News): News {
  if (line.type !== 'added' && line.type !== 'changed') return line
  const { key, profileId, sectionId, entryIds, at, by, item, before, after } = line
  if (!newsRulesOf(after.type).isImport?.(before?.data, after.data)) return line
  return { type: 'import', key, profileId, sectionId, entryIds, at, by, itemIds: [item.id], changes: [line] }
}

/** Lines with the same deed are told as one. A relative's name and photo, for one, are written to every section. */
function deedOf(line: News): string {
  if (line.type === 'import') return `import/${line.sectionId}/${line.by.accountId}`
  if ('sectionIds' in line) return `${line.type}/${line.profileId}/${line.name}`
  return line.type === 'changed' && line.after.id === line.sectionId ? `profile/${line.profileId}` : line.key
}

function joinLines(newer: News, older: News): News {
  const entryIds = [...newer.entryIds, ...older.entryIds]
  if (newer.type === 'import' && older.type === 'import') {
    const itemIds = [...newer.itemIds, ...older.itemIds]
    return { ...newer, entryIds, itemIds, changes: [...newer.changes, ...older.changes] }
  }
  if ('sectionIds' in newer && 'sectionIds' in older) {
    return { ...newer, entryIds, sectionIds: [...new Set([...older.sectionIds, ...newer.sectionIds])] }
  }
  const tellsMore = 'groups' in newer && 'groups' in older && older.groups.length > newer.groups.length
  return { ...(tellsMore ? older : newer), entryIds }
}

export function newestFirst(first: News, second: News): number {
  return second.at - first.at || (second.entryIds.at(-1) ?? 0) - (first.entryIds.at(-1) ?? 0)
}

/** Tells each thing that someone did in one line, however many records it touched. */
export function foldLines(news: News[]): News[] {
  const lines = withoutChildrenOfNew(news).map(asImportIfItIsOne).sort(newestFirst)
  return [...groupBy(lines, deedOf).values()]
    .map((same) => same.reduce(joinLines))
    .map((line) => (line.type === 'import' ? { ...line, itemIds: [...new Set(line.itemIds)] } : line))
}
