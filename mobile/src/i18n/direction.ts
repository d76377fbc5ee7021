const RIGHT_TO_LEFT = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/

/** Fences in Arabic or Hebrew words, which would otherwise turn the line around them, and its numbers, back to front. */
export function isolate(words: string): string {
  return RIGHT_TO_LEFT.test(words) ? `\u200E\u2068${words}\u2069` : words
}
