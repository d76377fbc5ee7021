import type { ItemType } from '../item'
import { sameValue } from '../sameValue'
import { splitVersions } from './groups'
import type { Authorship, Fields, Stamp, Version } from './version'

/** The key of the stamp that stands for every group which has none of its own. */
const OTHER_GROUPS = '*'

/** How many earlier changes a stamp remembers. */
const MAX_REPLACED = 16

export function stampOf({ stamps, editedBy, editedAt }: Authorship, key: string): Stamp {
  return stamps?.[key] ?? stamps?.[OTHER_GROUPS] ?? { by: editedBy, at: editedAt }
}

/** Who added the item, and when. For an item from 0.1.0, which kept no stamps, its last editor of that time. */
export function firstStampOf(version: Authorship): Stamp {
  return stampOf(version, OTHER_GROUPS)
}

/** These keys, and those that the versions have stamps for. A group that was cleared has a stamp but no value. */
export function withStampedKeys(keys: string[], ...versions: Authorship[]): string[] {
  const stamped = versions.flatMap(({ stamps = {} }) => Object.keys(stamps))
  return [...new Set([...keys, ...stamped])].filter((key) => key !== OTHER_GROUPS)
}

/** Stamps as the version after `previous` stores them: the groups that nobody has changed share one. */
export function packStamps(previous: Authorship, stamps: [key: string, stamp: Stamp][]): Record<string, Stamp> {
  const shared = firstStampOf(previous)
  return { [OTHER_GROUPS]: shared, ...Object.fromEntries(stamps.filter(([, stamp]) => !sameValue(stamp, shared))) }
}

/** A version's stamps, spelled out so that they stay the same under another `editedBy`. */
export function keptStampsOf(version: Authorship): Record<string, Stamp> {
  return packStamps(version, Object.entries(version.stamps ?? {}))
}

export function stampIdOf({ id, by, at }: Stamp): string {
  return id ?? `${by.accountId.slice(0, 8)}@${at}`
}

export function shareFirstWrite(first: Authorship, second: Authorship): boolean {
  return stampIdOf(firstStampOf(first)) === stampIdOf(firstStampOf(second))
}

/** Whether `later` is known to have been written over `earlier`, directly or not. */
export function replaces(later: Stamp, earlier: Stamp): boolean {
  return later.replaced?.some(({ id }) => id === stampIdOf(earlier)) ?? false
}

export function isOrReplaces(later: Stamp, earlier: Stamp): boolean {
  return stampIdOf(later) === stampIdOf(earlier) || replaces(later, earlier)
}

/** Whether `earlier` dates from the part of its group's history that `later` no longer remembers. */
export function outlasts({ replaced = [] }: Stamp, earlier: Stamp): boolean {
  return earlier.at < (replaced[MAX_REPLACED - 1]?.at ?? 0)
}

function stampOver(previous: Stamp, stamp: Stamp): Stamp {
  const replaced = [{ id: stampIdOf(previous), at: previous.at }, ...(previous.replaced ?? [])].slice(0, MAX_REPLACED)
  return { ...stamp, at: Math.max(stamp.at, previous.at + 1), replaced }
}

/** The version that follows `previous` when someone saves `data`. Each group that they changed gets their stamp. */
export function revisedVersion(type: ItemType, previous: Version, data: Fields, stamp: Stamp): Version {
  const { keys, ours, theirs } = splitVersions(type, { base: previous.data, ours: data, theirs: previous.data })
  const stamps = withStampedKeys(keys, previous).map((key): [string, Stamp] => {
    const before = stampOf(previous, key)
    return [key, sameValue(ours[key], theirs[key]) ? before : stampOver(before, stamp)]
  })
  return { data, editedBy: stamp.by, editedAt: stamp.at, stamps: packStamps(previous, stamps) }
}
