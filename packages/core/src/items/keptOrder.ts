type Compare<Value> = (first: Value, second: Value) => number

function indexFor<Value>(value: Value, sorted: readonly Value[], from: number, compare: Compare<Value>): number {
  let [low, high] = [from, sorted.length]
  while (low < high) {
    const middle = (low + high) >>> 1
    if (compare(sorted[middle] as Value, value) < 0) low = middle + 1
    else high = middle
  }
  return low
}

/** A sorted list with some values taken out and others put in. Only those put in are compared. */
export function exchange<Value>(
  sorted: readonly Value[],
  removed: readonly Value[],
  added: readonly Value[],
  compare: Compare<Value>
): readonly Value[] {
  if (removed.length + added.length === 0) return sorted
  const gone = new Set(removed)
  // A value that is both taken out and put in stays where it is.
  const arrivals = added.filter((value) => !gone.delete(value)).sort(compare)
  const kept = gone.size > 0 ? sorted.filter((value) => !gone.has(value)) : sorted
  const merged: Value[] = []
  let next = 0
  for (const value of arrivals) {
    const index = indexFor(value, kept, next, compare)
    while (next < index) merged.push(kept[next++] as Value)
    merged.push(value)
  }
  return merged.concat(kept.slice(next))
}

/** What is left of each list without the start and the end that they share. */
function middles<Value>(before: readonly Value[], after: readonly Value[]): [Value[], Value[]] {
  const shortest = Math.min(before.length, after.length)
  let [head, tail] = [0, 0]
  while (head < shortest && before[head] === after[head]) head++
  while (head + tail < shortest && before[before.length - 1 - tail] === after[after.length - 1 - tail]) tail++
  return [before.slice(head, before.length - tail), after.slice(head, after.length - tail)]
}

/** Makes a sort that starts from its last result when a list comes back with a few values changed. */
export function keptOrder<Value extends object>(
  compare: Compare<Value>
): (values: readonly Value[]) => readonly Value[] {
  // The last result is kept in a WeakMap under the list's first and last values, so it is freed along with them.
  const results = new WeakMap<Value, { values: readonly Value[]; sorted: readonly Value[] }>()
  return (values) => {
    const ends = [...values.slice(0, 1), ...values.slice(-1)]
    const result = ends.map((end) => results.get(end)).find(Boolean) ?? { values: [], sorted: [] }
    result.sorted = exchange(result.sorted, ...middles(result.values, values), compare)
    result.values = values
    for (const end of ends) results.set(end, result)
    return result.sorted
  }
}
