const isObject = (value: unknown): value is Record<string, unknown> => typeof value === 'object' && value !== null

/** Whether two values would be stored alike. The order of fields does not count, nor does a field that is undefined. */
export function sameValue(first: unknown, second: unknown): boolean {
  if (first === second) return true
  if (!isObject(first) || !isObject(second) || Array.isArray(first) !== Array.isArray(second)) return false
  return Object.keys({ ...first, ...second }).every((name) => sameValue(first[name], second[name]))
}
