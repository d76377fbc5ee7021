import { eachPaced, batchStarts } from '../pacing'
import { IcsError } from '../problems'

const [TAB, LF, CR, SPACE, EQUALS] = [9, 10, 13, 32, 61]
const HEAD_BYTES = 4096
const BATCH_BYTES = 16 * 1024
/** Enough for a line's name and parameters. */
const LINE_HEAD_BYTES = 120

function isQuotedPrintable(bytes: Uint8Array, lineStart: number): boolean {
  const head = String.fromCharCode(...bytes.subarray(lineStart, lineStart + LINE_HEAD_BYTES))
  return /^[^:]*;ENCODING="?QUOTED-PRINTABLE/i.test(head)
}

/**
 * Joins the long lines that the format breaks ("folds"). It works on bytes, because some programs break a line in the
 * middle of a character. Quoted-printable text has its own way: "=" ends the line, and no space starts the next.
 */
function unfold(bytes: Uint8Array, lineEnd: number): Uint8Array {
  const joined = new Uint8Array(bytes)
  let length = 0
  let from = 0
  let lineStart = 0
  for (let at = bytes.indexOf(lineEnd); at >= 0; at = bytes.indexOf(lineEnd, at + 1)) {
    let to = at
    while (to > from && bytes[to - 1] === CR) to--
    const endsInEquals = to > from && bytes[to - 1] === EQUALS && isQuotedPrintable(bytes, lineStart)
    if (!endsInEquals && bytes[at + 1] !== SPACE && bytes[at + 1] !== TAB) {
      lineStart = at + 1
      continue
    }
    if (endsInEquals) to--
    joined.copyWithin(length, from, to)
    length += to - from
    from = at + (endsInEquals ? 1 : 2)
  }
  return joined.copyWithin(length, from).subarray(0, length + bytes.length - from)
}

/** Runs before decoding, so that a PDF or a photo is refused as "not a calendar" and not as "not UTF-8". */
function checkIsCalendar(bytes: Uint8Array): void {
  const head = String.fromCharCode(...bytes.subarray(0, HEAD_BYTES).filter((byte) => byte > SPACE && byte < 127))
  if (!/BEGIN:VCALENDAR/i.test(head)) throw new IcsError(head || bytes.length > HEAD_BYTES ? 'notACalendar' : 'empty')
}

/** Visits the unfolded lines of a calendar file, whatever their line ends. */
export async function eachLine(file: Uint8Array, visit: (line: string) => void): Promise<void> {
  checkIsCalendar(file)
  const bytes = unfold(unfold(file, LF), CR)
  const decoder = new TextDecoder('utf-8', { fatal: true })

  function textFrom(start: number): string {
    try {
      return decoder.decode(bytes.subarray(start, start + BATCH_BYTES), { stream: start + BATCH_BYTES < bytes.length })
    } catch {
      throw new IcsError('notUtf8')
    }
  }

  let unfinished = ''
  await eachPaced(batchStarts(bytes.length, BATCH_BYTES), (start) => {
    const lines = textFrom(start).split(/[\r\n]+/)
    lines[0] = unfinished + lines[0]
    unfinished = lines.pop() ?? ''
    lines.forEach(visit)
  })
  visit(unfinished)
}
