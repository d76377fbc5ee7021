/** Direction marks and the like, which come along unseen when a number or address is copied from another app. */
export const withoutInvisible = (text: string): string => text.replace(/[\p{Cf}\p{Cs}]/gu, '')

const SHORTEST_PHONE = 3

/** Anything that can be dialed: short codes, extensions, "1-800-MEDICARE" and a remark after the number all pass. */
export function looksLikePhone(text: string): boolean {
  return (text.match(/\p{Nd}/gu)?.length ?? 0) >= SHORTEST_PHONE && !text.includes('@')
}

function looksLikeHost(host: string): boolean {
  const labels = host.split('.')
  return labels.length > 1 && labels.every((label) => /^[\p{L}\p{M}\p{N}_-]+$/u.test(label))
}

/** Mail apps copy an address as "Dana Okafor <dana@clinic.example>", and web pages with "mailto:" in front. */
export function bareEmail(text: string): string {
  const plain = withoutInvisible(text)
  return (plain.endsWith('>') ? plain.slice(plain.lastIndexOf('<') + 1, -1) : plain).replace(/^mailto:/i, '')
}

export function looksLikeEmail(text: string): boolean {
  return looksLikeHost(/^[^\s@]+@(.+)$/.exec(bareEmail(text))?.[1] ?? '')
}

/** With `http://` or `https://` in front, or with nothing. */
export function looksLikeWebsite(text: string): boolean {
  const address = withoutInvisible(text).replace(/^https?:\/\//i, '')
  return looksLikeHost(/^([^/?#:]+)(:\d+)?([/?#].*)?$/.exec(address)?.[1] ?? '')
}
