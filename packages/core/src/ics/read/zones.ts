import { findIana } from 'windows-iana'
import { fromWallMs, instantOf, isTimeZone, toWallMs, type WallClock } from '../../time'
import { Refusal } from '../problems'
import { valueOf, type Component } from './components'
import { readZoneBlock, type ZoneRules } from './zoneBlocks'

export interface ZonedTime extends WallClock {
  timeZone: string
  /**
   * Set when no known time zone is exactly the file's. This instant is still right, but repeats might not be. `close`:
   * `timeZone` changes its clocks on slightly different dates. `unlike`: nothing fits, and `timeZone` is UTC.
   */
  fit?: 'close' | 'unlike'
}

/** Puts a wall time in the IANA zone that a file's TZID stands for. Throws a `Refusal` if there is no telling. */
export type PlaceInZone = (wall: WallClock, tzid: string) => ZonedTime

/** JavaScript engines take "BST" for Bangladesh, and "EST" for a zone with no summer time. */
const AMBIGUOUS_NAME = /^(?!UTC|GMT|[CEW]ET)[A-Z]{3}$/i

function zoneNamed(tzid: string): string | undefined {
  if (/^(Etc\/)?(UTC|GMT|Z)$|^tzone:\/\/Microsoft\/Utc$/i.test(tzid)) return 'UTC'
  // Thunderbird and others put a path of their own before the name.
  const steps = tzid.split('/')
  const names = [...findIana(tzid, '001'), steps.slice(-3).join('/'), steps.slice(-2).join('/')]
  return names.find((name) => !AMBIGUOUS_NAME.test(name) && isTimeZone(name))
}

export function zonesOfFile(zoneBlocks: Component[], relativeZone: string): PlaceInZone {
  const blocks = new Map(zoneBlocks.map((block) => [valueOf(block, 'TZID'), block]))
  const named = new Map<string, string | undefined>()
  const knownRules = new Map<string, ZoneRules>()

  function placeByBlock(wall: WallClock, tzid: string): ZonedTime {
    const block = blocks.get(tzid)
    if (!block) throw new Refusal('unknownZone')
    const year = wall.day.slice(0, 4)
    const rules = knownRules.get(year + tzid) ?? readZoneBlock(block, Number(year), relativeZone)
    knownRules.set(year + tzid, rules)
    const { match } = rules
    const instant = rules.instantOf(toWallMs(wall))
    return match && instantOf(wall.day, wall.time, match.zone) === instant
      ? { ...wall, timeZone: match.zone, ...(!match.isExact && { fit: 'close' }) }
      : { ...fromWallMs(instant), timeZone: 'UTC', fit: 'unlike' }
  }

  return (wall, tzid) => {
    if (!named.has(tzid)) named.set(tzid, zoneNamed(tzid))
    const timeZone = named.get(tzid)
    return timeZone ? { ...wall, timeZone } : placeByBlock(wall, tzid)
  }
}
