const RIGHT_TO_LEFT = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/

/** Wraps Arabic or Hebrew text in Unicode isolates. Without them it would reverse the words and numbers around it. */
export function isolate(words: string): string {
  return RIGHT_TO_LEFT.test(words) ? `\u200E\u2068${words}\u2069` : words
}
