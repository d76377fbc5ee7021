import { formatInvitationLink, parseInvitationLink } from '@tendfold/core/sharing'
import fc from 'fast-check'
import { expect, test } from 'vitest'

const invitations = fc.record(
  {
    serverName: fc.oneof(fc.domain(), fc.constantFrom('127.0.0.1:3000', '[::1]:8443')),
    secret: fc.uint8Array({ minLength: 20, maxLength: 20 }),
    several: fc.boolean(),
  },
  { noNullPrototype: true }
)

const brokenBy = (filler: string) => (link: string, width: number) =>
  link.replace(new RegExp(`.{${width}}`, 'g'), `$&${filler}`)

const MANGLINGS: ((link: string, width: number) => string)[] = [
  (link) => link,
  (link) => `<${link}>.`,
  (link) => `“${link}”`,
  (link) => `[${link}](${link})`,
  (link) => `${link.slice(0, 30)}… <${link}>`,
  (link) => link.toUpperCase(),
  (link) => link.replace('t', 'T').replace('#', '/#'),
  (link) => link.replace('#', '%23'),
  (link) => link.replace('#', ' \u2068#'),
  (link) => `https://redirect.invalid/?u=${encodeURIComponent(encodeURIComponent(link))}&h=AT0`,
  ...['\n', '\r\n> > ', '=\r\n', '-\n', ' ', '\u200b', '\u00ad'].map(brokenBy),
]

function outcomeOf(text: string) {
  try {
    return parseInvitationLink(text)
  } catch (error) {
    return (error as { code?: string }).code ?? error
  }
}

test('a link is found in any message, however a messenger has wrapped, quoted or escaped it', () => {
  const words = fc.string({ unit: 'grapheme' })
  const widths = fc.integer({ min: 18, max: 78 })
  const property = fc.property(
    invitations,
    fc.constantFrom(...MANGLINGS),
    widths,
    words,
    fc.oneof(words, fc.lorem()),
    (invitation, mangle, width, before, after) => {
      expect(outcomeOf(before + mangle(formatInvitationLink(invitation), width) + after)).toEqual(invitation)
    }
  )
  fc.assert(property, { seed: 7101, numRuns: 1000 })
})

test('a link with a character changed or dropped, or cut short, is damaged', () => {
  const property = fc.property(invitations, fc.nat(), fc.constantFrom(...'2579abkuz'), (invitation, place, typo) => {
    const link = formatInvitationLink(invitation)
    const at = link.length - 1 - (place % link.split('#')[1]!.length)
    const [head, tail] = [link.slice(0, at), link.slice(at + 1)]
    fc.pre(link[at] !== typo)
    for (const text of [head + typo + tail, head + tail, head]) expect(outcomeOf(text)).toBe('invitationDamaged')
  })
  fc.assert(property, { seed: 7102, numRuns: 500 })
})

test('any other text is damaged, and never a crash', () => {
  const rest = fc.oneof(fc.string({ unit: 'binary' }), fc.base64String({ minLength: 40, maxLength: 600 }))
  const property = fc.property(
    fc.constantFrom('', '%', 'tendfold://invite#', 'tendfold://invite#04'),
    rest,
    (start, text) => {
      expect(outcomeOf(start + text)).toBe('invitationDamaged')
    }
  )
  fc.assert(property, { seed: 7103, numRuns: 500 })
})

test('a link has nothing that reads as a web address, and two in one paste are not guessed between', () => {
  const links = fc.sample(invitations, { seed: 7104, numRuns: 2 }).map(formatInvitationLink)
  expect(links[0]).toMatch(/^tendfold:\/\/invite#[0-9a-z]+$/)
  expect(outcomeOf(links.join('\n'))).toBe('invitationSeveral')
})
