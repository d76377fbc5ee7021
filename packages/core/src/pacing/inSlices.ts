/** Half a frame. */
const SLICE_MS = 8

/** Visits each item, and lets the screen draw and answer taps between slices of the work. */
export async function inSlices<Item>(
  items: Iterable<Item>,
  visit: (item: Item) => void,
  sliceMs = SLICE_MS
): Promise<void> {
  let sliceStart = performance.now()
  for (const item of items) {
    visit(item)
    if (performance.now() - sliceStart < sliceMs) continue
    await new Promise<void>((resolve) => setTimeout(resolve, 0))
    sliceStart = performance.now()
  }
}
