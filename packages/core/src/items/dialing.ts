const KEYPAD = '22233344455566677778889999'
const REMARK = /\((?!x|ext)[^()\p{L}]*\p{L}[^()]*\)/giu
/** Digits with their punctuation, the capitals of "1-800-MEDICARE", and an extension. */
const NUMBER =
  /(\+?\(?\d(?:[ ().-]{0,3}\d)*(?:-[A-Z\d]+\b)*)(?:[ ,(]{0,3}(?:[xX#]|(?:ext|Ext|EXT)(?:ension|\.)?):? ?(\d+))?/g

/** The `tel:` address for a phone number as people write one. Undefined if there is no number in the text. */
export function dialAddress(text: string): string | undefined {
  const plain = text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/\p{Pd}/gu, '-')
    .replace(REMARK, ';')
    // "+44 (0)20" drops its zero, and the slash of "030/123456" only ends the area code.
    .replace(/\+ ?(\d+) ?(?:\(0\))?/, '+$1')
    .replace(/^(\D*\d[\d ]{1,6})\//, '$1')
  const numbers = [...plain.matchAll(NUMBER)].map(([, written = '', extension]) => ({
    digits: written.replace(/[A-Z]/g, (letter) => KEYPAD.charAt(letter.charCodeAt(0) - 65)).replace(/[^\d+]/g, ''),
    extension,
  }))
  // A full number comes before a short code, which could also be a room.
  const found = numbers.find(({ digits }) => digits.length >= 7) ?? numbers.find(({ digits }) => digits.length >= 3)
  return found && `tel:${found.digits}${found.extension ? `,${found.extension}` : ''}`
}
