/** Like `Map.groupBy`, which Hermes and Node 20 lack, but it leaves out values that have no key. */
export function groupBy<Value>(
  values: Iterable<Value>,
  keyOf: (value: Value) => string | null | undefined
): Map<string, Value[]> {
  const groups = new Map<string, Value[]>()
  for (const value of values) {
    const key = keyOf(value)
    if (!key) continue
    const group = groups.get(key)
    if (group) group.push(value)
    else groups.set(key, [value])
  }
  return groups
}
