import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { fonts, space } from '../../constants/theme'
import { useIsCramped } from '../../hooks/useWidth'
import { t } from '../../i18n'
import { LinkedText } from '../links/LinkedText'
import { Text } from '../ui'
import type { ItemLine } from './describe'
import { SecretButtons } from './SecretButtons'
import { Spelling } from './Spelling'
import { useSecret } from './useSecret'

/** The mask has a fixed length, so that it does not give away the secret's. */
const MASK = '••••••••'

interface ItemLineRowProps {
  line: ItemLine
  /** An icon. */
  leading?: ReactNode
  /** Whether web addresses and phone numbers in the value can be tapped. */
  hasLinks?: boolean
}

function SecretRow({ line: { label, value }, leading }: ItemLineRowProps): ReactElement {
  const secret = useSecret(value)
  const stacked = useIsCramped()
  return (
    <View style={[styles.row, styles.beforeButtons, stacked && styles.stacked]}>
      {leading}
      <View style={!stacked && styles.words}>
        <Text variant="caption">{label}</Text>
        {/* Not selectable: the system's own Copy would never clear the clipboard. */}
        <Text
          variant="title"
          style={secret.revealed && styles.code}
          aria-label={secret.revealed ? undefined : t('items.secret.hidden')}
        >
          {secret.revealed ? value : MASK}
        </Text>
        {secret.revealed && <Spelling secret={value} />}
      </View>
      <SecretButtons label={label} secret={secret} />
    </View>
  )
}

/** A label over its value. A secret is masked, with buttons to reveal and copy it. */
export function ItemLineRow({ line, leading: icon, hasLinks }: ItemLineRowProps): ReactElement {
  const leading = useIsCramped() ? undefined : icon
  const Value = hasLinks ? LinkedText : Text
  if (line.secret && line.value !== '') return <SecretRow line={line} leading={leading} />
  return (
    <View style={styles.row}>
      {leading}
      <View style={styles.words}>
        <Text variant="caption">{line.label}</Text>
        <Value selectable ink={line.value ? 'title' : 'muted'} style={styles.value}>
          {line.value || t('items.notSet')}
        </Value>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  beforeButtons: { paddingEnd: space.xs },
  stacked: { flexDirection: 'column', gap: 0 },
  words: { flex: 1 },
  code: { fontFamily: fonts.code },
  value: { fontFamily: fonts.semibold },
})
