/**
 * Splits "Clinic, 4 Main St" into name and address at the first comma or line break. A comma after a number, as in "12,
 * rue Cler", does not split.
 */
export function splitPlace(place: string): { name: string; address: string } {
  const end = place.search(/\D,|.\n/) + 1 || place.length
  return { name: place.slice(0, end).trim(), address: place.slice(end + 1).trim() }
}
