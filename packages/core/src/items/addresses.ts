import { dialAddress } from './dialing'
import { bareEmail, looksLikeEmail, looksLikeWebsite, withoutInvisible } from './formats'

/** The `sms:` address for a phone number. Undefined for one with an extension, which is a desk phone. */
export function textAddress(phone: string): string | undefined {
  const address = dialAddress(phone)
  return address?.includes(',') ? undefined : address?.replace('tel:', 'sms:')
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
