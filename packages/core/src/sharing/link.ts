import { sha256 } from '@noble/hashes/sha2.js'
import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js'
import { base32crockford } from '@scure/base'
import { VaultError } from '../errors'

export const INVITATION_SECRET_BYTES = 20
/** The two versions have the same layout. They differ in how the shares' secrets derive from the link's. */
const VERSIONS = { oneSection: 1, severalSections: 2 }
const HEADER_BYTES = 2
const MIN_CHECK_BYTES = 4
/** Base32 writes five bytes as eight characters. */
const GROUP = { bytes: 5, chars: 8 }
/** Room for the longest link, wrapped and quoted. */
const MAX_LINK_CHARS = 1000
const LINK_START = /tendfold[^a-z0-9]{1,12}invite[^a-z0-9#]{0,12}#/gi

export interface InvitationLink {
  serverName: string
  secret: Uint8Array
  /** Whether it was made for more than one section. */
  several: boolean
}

function groupsFor(nameBytes: number): number {
  return Math.ceil((HEADER_BYTES + nameBytes + INVITATION_SECRET_BYTES + MIN_CHECK_BYTES) / GROUP.bytes)
}

/** The checksum fills up the last group. */
function withChecksum(body: Uint8Array, groups: number): string {
  return base32crockford.encode(concatBytes(body, sha256(body)).subarray(0, groups * GROUP.bytes))
}

/**
 * The version, the length of the server's name, that name, the secret and a checksum, all in letters and digits. A
 * messenger would turn a readable server name, and the secret after it, into a web address.
 */
export function formatInvitationLink({ serverName, secret, several }: InvitationLink): string {
  const name = utf8ToBytes(serverName)
  const version = several ? VERSIONS.severalSections : VERSIONS.oneSection
  const body = concatBytes(Uint8Array.of(version, name.length), name, secret)
  return `tendfold://invite#${withChecksum(body, groupsFor(name.length)).toLowerCase()}`
}

function decodeGroups(code: string, groups: number): Uint8Array | null {
  const chars = code.slice(0, groups * GROUP.chars)
  return chars.length < groups * GROUP.chars || /u/i.test(chars) ? null : base32crockford.decode(chars)
}

/** A code states its own length, so line breaks within it and words after it do no harm. */
function readCode(text: string): InvitationLink | null {
  const code = text.replace(/[^a-z0-9]/gi, '')
  const [version, nameBytes = 0] = decodeGroups(code, 1) ?? []
  const groups = groupsFor(nameBytes)
  const bytes = decodeGroups(code, groups)
  if (!bytes) return null
  const secretAt = HEADER_BYTES + nameBytes
  const body = bytes.subarray(0, secretAt + INVITATION_SECRET_BYTES)
  if (withChecksum(body, groups) !== base32crockford.encode(bytes)) return null
  const several = version === VERSIONS.severalSections
  if (!several && version !== VERSIONS.oneSection) throw new VaultError('newerFormat')
  const serverName = new TextDecoder().decode(body.subarray(HEADER_BYTES, secretAt))
  return { serverName, secret: body.slice(secretAt), several }
}

/** Finds the invitation in a link or in a pasted message. */
export function parseInvitationLink(pasted: string): InvitationLink {
  const text = pasted
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/%(?:25)*(3A|2F|23|20|0A|0D)/gi, (_escape, hex: string) => decodeURIComponent(`%${hex}`))
  const [first, ...others] = [...text.matchAll(LINK_START)].flatMap((match) => {
    const start = match.index + match[0].length
    return readCode(text.slice(start, start + MAX_LINK_CHARS)) ?? []
  })
  if (!first) throw new VaultError('invitationDamaged')
  if (others.some(({ secret }) => secret.join() !== first.secret.join())) throw new VaultError('invitationSeveral')
  return first
}
