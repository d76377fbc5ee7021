import { foldText } from '@tendfold/core/items'
import { isTimeZone } from '@tendfold/core/time'
import { rawTimeZones } from '@vvo/tzdb'
import { joinParts } from '../../i18n/format'

type ZoneInfo = (typeof rawTimeZones)[number]

/** "America/New_York" gives "New York". */
export const cityOf = (zone: string): string => zone.replace(/.*\//, '').replaceAll('_', ' ')

function infoOf(zone: string): ZoneInfo | undefined {
  return rawTimeZones.find(({ name }) => name === zone) ?? rawTimeZones.find(({ group }) => group.includes(zone))
}

/** "New York · Eastern Time", in "United States". */
export function describeZone(zone: string): { name: string; country?: string } {
  const info = infoOf(zone)
  return { name: joinParts(cityOf(zone), info?.alternativeName), country: info?.countryName }
}

let searchable: { info: ZoneInfo; text: string }[] | undefined

/**
 * Zones that this phone knows, found by city, country or the name of their time. Those in `near` come first, and then
 * the others of their countries.
 */
export function findZones(query: string, near: string[], most: number): string[] {
  searchable ??= rawTimeZones.map((info) => ({
    info,
    text: foldText(
      [info.alternativeName, info.countryName, info.abbreviation, ...info.mainCities, ...info.group.map(cityOf)].join(
        ' '
      )
    ),
  }))
  const words = foldText(query)
    .split(/[\s,]+/)
    .filter(Boolean)
  const matches = searchable.filter(({ text }) => words.every((word) => text.includes(word))).map(({ info }) => info)
  const nearInfos = near.map(infoOf)
  const isNear = ({ countryCode }: ZoneInfo): boolean => nearInfos.some((info) => info?.countryCode === countryCode)
  const others = matches.filter((info) => !nearInfos.includes(info))
  const ordered = new Set([
    ...near.filter((_, index) => words.length === 0 || matches.some((info) => info === nearInfos[index])),
    ...[...others.filter(isNear).reverse(), ...(words.length > 0 ? others : [])].map(({ name }) => name),
  ])
  const found: string[] = []
  // Asking the phone about a zone is slow, so only those that will be shown are checked.
  for (const zone of ordered) if (isTimeZone(zone) && found.push(zone) === most) break
  return found
}
