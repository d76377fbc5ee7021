/** Direction marks and the like, which come along unseen when a number or address is copied from another app. */
const INVISIBLE = /\p{Cf}/gu
const SHORTEST_PHONE = 3

/** Anything that can be dialled: short codes, extensions, "1-800-MEDICARE" and a remark after the number all pass. */
export function looksLikePhone(text: string): boolean {
  return (text.match(/\p{Nd}/gu)?.length ?? 0) >= SHORTEST_PHONE && !text.includes('@')
}

function looksLikeHost(host: string): boolean {
  const labels = host.split('.')
  return labels.length > 1 && labels.every((label) => /^[\p{L}\p{M}\p{N}_-]+$/u.test(label))
}

export function looksLikeEmail(text: string): boolean {
  const plain = text.replace(INVISIBLE, '')
  // Mail apps copy an address as "Dana Okafor <dana@clinic.example>".
  const address = plain.endsWith('>') ? plain.slice(plain.lastIndexOf('<') + 1, -1) : plain
  return looksLikeHost(/^[^\s@]+@(.+)$/.exec(address)?.[1] ?? '')
}

/** With `http://` or `https://` in front, or with nothing. */
export function looksLikeWebsite(text: string): boolean {
  const address = text.replace(INVISIBLE, '').replace(/^https?:\/\//i, '')
  return looksLikeHost(/^([^/?#:]+)(:\d+)?([/?#].*)?$/.exec(address)?.[1] ?? '')
}
