import { t } from '../../i18n'
import { joinParts } from '../../i18n/format'

const LOOK_ALIKES = [
  ['I', 'capitalI'],
  ['l', 'smallL'],
  ['1', 'one'],
  ['|', 'bar'],
  ['O', 'capitalO'],
  ['0', 'zero'],
  [' ', 'space'],
] as const

/** Names each character of a secret that could be misread, by its place. A plain number has none. */
export function spellLookAlikes(secret: string): string {
  if (/^\d([\d -]*\d)?$/.test(secret)) return ''
  const spelled = [...secret.replace(/\s/g, ' ')].flatMap((character, index) =>
    LOOK_ALIKES.filter(([each]) => each === character).map(([, name]) =>
      t('items.secret.characterIs', { place: index + 1, name: t(`items.secret.characters.${name}`) })
    )
  )
  return joinParts(...spelled)
}
