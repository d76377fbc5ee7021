import { MAX_RECORD_BYTES } from '@tendfold/api'
import { dataSchemas, type ItemType } from '../item'
import { recordBytes } from '../recordBytes'
import { rulesOf } from '../typeRules'
import { disputedAlone } from './copies'
import { decide, type Stamped } from './decide'
import { splitVersions } from './groups'
import type { Side, Sides } from './rules'
import { packStamps, shareFirstWrite, stampOf, withStampedKeys } from './stamps'
import { versionOf, type Version } from './version'

export interface Merged {
  version: Version
  /** What lost, each to be kept as a conflict copy. */
  lost: Version[]
}

export function fitsInRecord(type: ItemType, version: Version): boolean {
  return recordBytes({ type, ...version }).length <= MAX_RECORD_BYTES
}

function mergeGroups(type: ItemType, versions: Sides<Version>): Merged {
  const { base, ours, theirs } = versions
  const { combine, agrees, bookkeeping = [] } = rulesOf(type)
  const split = splitVersions(type, { base: base?.data, ours: ours.data, theirs: theirs.data })
  const groupIn = (side: Side | 'base', version: Version, key: string): Stamped => ({
    value: split[side]?.[key],
    stamp: stampOf(version, key),
  })

  const decisions = withStampedKeys(split.keys, ours, theirs).map((key) => {
    const sides = { ours: groupIn('ours', ours, key), theirs: groupIn('theirs', theirs, key) }
    return { key, ...decide({ base: base && groupIn('base', base, key), ...sides }, combine?.[key]) }
  })
  const join = (groups: { key: string; value: unknown }[]): Version['data'] =>
    split.join(Object.fromEntries(groups.map(({ key, value }) => [key, value])))
  const data = join(decisions)

  const lost = decisions.flatMap(({ key, loser }): Version[] => {
    if (!loser || bookkeeping.includes(key) || agrees?.(versions[loser].data, data)) return []
    const { value, stamp } = groupIn(loser, versions[loser], key)
    const hadItWon = join([...decisions, { key, value }])
    return [{ data: disputedAlone(type, hadItWon, key), editedBy: stamp.by, editedAt: stamp.at, disputed: [key] }]
  })

  const [{ editedBy, editedAt }] = newestFirst(ours, theirs)
  const stamps = packStamps(
    theirs,
    decisions.map(({ key, stamp }) => [key, stamp])
  )
  return { version: { data, editedBy, editedAt, stamps }, lost }
}

function newestFirst(ours: Version, theirs: Version): [Version, Version] {
  return ours.editedAt >= theirs.editedAt ? [ours, theirs] : [theirs, ours]
}

/** The base of two first writes. Versions that go back to one first write have a history, which their stamps tell. */
function blankBase(type: ItemType, ours: Version, theirs: Version): Version | undefined {
  const data = rulesOf(type).blank?.(ours.data)
  return data && !shareFirstWrite(ours, theirs) ? { data, editedBy: theirs.editedBy, editedAt: 0 } : undefined
}

/**
 * Merges two versions of a record, group by group. A group that one side changed takes that change. If both changed it,
 * the newer change wins and the other is lost. If the result would be invalid or too large, the newer version is kept
 * whole and the other is lost whole.
 *
 * `base` must be a version that both were made from. Where that is in doubt, leave it out, and the stamps decide.
 */
export function merge(type: ItemType, base: Version | undefined, ours: Version, theirs: Version): Merged {
  const merged = mergeGroups(type, { base: base ?? blankBase(type, ours, theirs), ours, theirs })
  const { isSound = () => true } = rulesOf(type)
  const breaksRule = (): boolean => !isSound(merged.version.data) && isSound(ours.data) && isSound(theirs.data)
  if ([merged.version, ...merged.lost].every((version) => canBeStored(type, version)) && !breaksRule()) return merged
  const [newer, older] = newestFirst(ours, theirs)
  return { version: versionOf(newer), lost: [versionOf(older)] }
}

/** Stamps do not count, since they are left out of a record that has no room for them. */
function canBeStored(type: ItemType, version: Version): boolean {
  return dataSchemas[type].safeParse(version.data).success && fitsInRecord(type, { ...version, stamps: undefined })
}
