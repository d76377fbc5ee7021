import { foldText } from '@tendfold/core/items'
import { isTimeZone } from '@tendfold/core/time'
import { rawTimeZones } from '@vvo/tzdb'
import { joinParts } from '../../i18n/format'

type Place = (typeof rawTimeZones)[number]

/** "America/New_York" gives "New York". */
export const cityOf = (zone: string): string => zone.replace(/.*\//, '').replaceAll('_', ' ')

function placeOf(zone: string): Place | undefined {
  return rawTimeZones.find(({ name }) => name === zone) ?? rawTimeZones.find(({ group }) => group.includes(zone))
}

/** "New York · Eastern Time", in "United States". */
export function describeZone(zone: string): { name: string; country?: string } {
  const place = placeOf(zone)
  return { name: joinParts(cityOf(zone), place?.alternativeName), country: place?.countryName }
}

let searchable: { place: Place; text: string }[] | undefined

/**
 * Zones that this phone knows, found by city, country or the name of their time. Those in `near` come first, and then
 * the others of their countries.
 */
export function findZones(query: string, near: string[], most: number): string[] {
  searchable ??= rawTimeZones.map((place) => ({
    place,
    text: foldText(
      [
        place.alternativeName,
        place.countryName,
        place.abbreviation,
        ...place.mainCities,
        ...place.group.map(cityOf),
      ].join(' ')
    ),
  }))
  const words = foldText(query)
    .split(/[\s,]+/)
    .filter(Boolean)
  const matches = searchable.filter(({ text }) => words.every((word) => text.includes(word))).map(({ place }) => place)
  const nearPlaces = near.map(placeOf)
  const isNear = ({ countryCode }: Place): boolean => nearPlaces.some((place) => place?.countryCode === countryCode)
  const others = matches.filter((place) => !nearPlaces.includes(place))
  const ordered = new Set([
    ...near.filter((_, index) => words.length === 0 || matches.some((place) => place === nearPlaces[index])),
    ...[...others.filter(isNear).reverse(), ...(words.length > 0 ? others : [])].map(({ name }) => name),
  ])
  const found: string[] = []
  // Asking the phone about a zone is slow, so only those that will be shown are checked.
  for (const zone of ordered) if (isTimeZone(zone) && found.push(zone) === most) break
  return found
}
