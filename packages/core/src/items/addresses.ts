import { dialableNumbers, type DialableNumber } from './dialing'
import { bareEmail, looksLikeEmail, looksLikeWebsite, withoutInvisible } from './formats'
import { isFax } from './labelledNumbers'

/** The numbers that may take a text message, with `sms:` addresses. A fax cannot, nor can a desk phone's extension. */
export function textableNumbers(phone: string): DialableNumber[] {
  return dialableNumbers(phone)
    .filter(({ address, written }) => !/[,;]/.test(address) && !isFax(written))
    .map(({ address, written }) => ({ address: address.replace('tel:', 'sms:'), written }))
}

/** The `mailto:` address. A typed "?" or "," stays part of the name, and adds no header or recipient. */
export function mailAddress(email: string): string | undefined {
  return looksLikeEmail(email) ? `mailto:${bareEmail(email).split('@').map(encodeURIComponent).join('@')}` : undefined
}

/** The `http:` or `https:` address of a site, and undefined for anything else. A bare name gets `https:`. */
export function siteAddress(website: string): string | undefined {
  const plain = withoutInvisible(website).trim()
  if (!looksLikeWebsite(plain)) return undefined
  const scheme = /^http:\/\//i.test(plain) ? 'http' : 'https'
  return `${scheme}://${plain.replace(/^https?:\/\//i, '').replace(/[\s"<>\\]/g, encodeURIComponent)}`
}
