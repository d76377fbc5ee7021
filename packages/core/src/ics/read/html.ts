import { Parser } from 'htmlparser2'

const BLOCKS = 'p|div|ul|ol|li|table|tr|h[1-6]|hr|blockquote|pre|center'
const UNSEEN = 'head|title|style|script'
/** Tags such as `s` and `sup` are not listed, and so stay visible: without them, their text would mean something else. */
const OTHERS = 'br|a|b|i|u|em|strong|small|span|font|img|wbr|td|th|thead|tbody|html|html-blob|body|meta|o:p'
const TAGS = `${BLOCKS}|${UNSEEN}|${OTHERS}`

const SIGN_OF_HTML = new RegExp(`<(br ?/?|p|li|/(${TAGS}))>`, 'i')
/** A "<" that starts no tag, as in "pulse <50" or "Dana <dana@example.org>". */
const PLAIN_BRACKET = new RegExp(`<(?!/?(${TAGS})(\\s[^<>=]*=[^<>]*|\\s*/?)>|!--|!doctype)`, 'gi')
const isAmong = (names: string, name: string): boolean => new RegExp(`^(${names})$`).test(name)

/** Notes as readable lines, with each link's address after its words. Notes that are not HTML stay as they are. */
export function withoutMarkup(notes: string): string {
  if (!SIGN_OF_HTML.test(notes)) return notes
  const lines: string[] = []
  let line = ''
  let unseenDepth = 0
  let link = { address: '', words: '' }

  function endLine(): void {
    lines.push(line)
    line = ''
  }
  function endBlock(): void {
    if (/[^\s•]/.test(line)) endLine()
  }

  new Parser({
    onopentag(name, { href = '' }): void {
      if (name === 'br') endLine()
      if (isAmong(BLOCKS, name)) endBlock()
      if (isAmong(UNSEEN, name)) unseenDepth++
      if (name === 'li') line = '• '
      if (name === 'td' || name === 'th') line += ' '
      if (name === 'a') link = { address: /^(https?|tel|mailto):/i.test(href) ? href : '', words: '' }
    },
    ontext(text): void {
      if (unseenDepth > 0) return
      line += text
      link.words += text
    },
    onclosetag(name): void {
      if (isAmong(BLOCKS, name)) endBlock()
      if (isAmong(UNSEEN, name)) unseenDepth--
      const address = name === 'a' ? link.address.replace(/^(tel|mailto):/i, '') : ''
      if (address && !link.words.includes(address)) line += ` ${address} `
    },
  }).end(notes.replace(PLAIN_BRACKET, '&lt;'))

  // Google mixes tags with ordinary line ends, so those are kept, unlike in a web page.
  return [...lines, line]
    .flatMap((each) => each.trim().split('\n'))
    .map((each) => each.replace(/\s+/g, ' ').trim())
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim()
}
