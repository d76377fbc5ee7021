import { firstStampOf, stampIdOf, type Authorship, type Stamp, type Version } from '../items'

function stampsIn({ stamps, editedBy, editedAt }: Authorship): Stamp[] {
  return stamps ? Object.values(stamps) : [{ by: editedBy, at: editedAt }]
}

/** Corrects the times of the changes that one account has made since `base`. */
export function retimed(
  version: Version,
  base: Version | undefined,
  accountId: string,
  correct: (at: number) => number
): Version {
  const sentStamps = base ? stampsIn(base).flatMap((stamp) => [stamp, ...(stamp.replaced ?? [])]) : []
  const sentTimes = new Set([base?.editedAt, ...sentStamps.map(({ at }) => at)])
  const isUnsent = ({ by, at }: Stamp): boolean => by.accountId === accountId && !sentTimes.has(at)
  const editedAt = isUnsent({ by: version.editedBy, at: version.editedAt })
    ? correct(version.editedAt)
    : version.editedAt

  // An item's first stamp has an id made from its time. If that time is corrected, so is the id in every later stamp.
  const first = firstStampOf(version)
  const renamed = (id: string): string =>
    isUnsent(first) && id === stampIdOf(first) ? stampIdOf({ ...first, at: correct(first.at) }) : id

  function retime(stamp: Stamp): Stamp {
    if (!isUnsent(stamp)) return stamp
    if (!stamp.replaced?.[0]) return { ...stamp, at: correct(stamp.at) }
    const replaced = stamp.replaced.map(({ id, at }) => ({ id: renamed(id), at: sentTimes.has(at) ? at : correct(at) }))
    // Under a slow clock, a stamp is put just after the one that it replaces. Only the last save's time is then known.
    const at = stamp.at === stamp.replaced[0].at + 1 ? editedAt : correct(stamp.at)
    return { ...stamp, at: Math.max(at, ...replaced.map((earlier) => earlier.at + 1)), replaced }
  }

  const stamps = version.stamps && Object.entries(version.stamps).map(([key, stamp]) => [key, retime(stamp)])
  return { ...version, editedAt, ...(stamps && { stamps: Object.fromEntries(stamps) }) }
}
