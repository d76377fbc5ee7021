import type { ReactElement } from 'react'
import { Text } from '../ui'
import { spellLookAlikes } from './lookAlikes'

/** Goes under a revealed secret. A fixed-width typeface is not enough, since some draw O and 0 nearly alike. */
export function Spelling({ secret }: { secret: string }): ReactElement | null {
  const words = spellLookAlikes(secret)
  return words === '' ? null : <Text variant="caption">{words}</Text>
}
