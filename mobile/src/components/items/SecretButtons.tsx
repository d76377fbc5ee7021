import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { t } from '../../i18n'
import { IconButton } from '../ui'
import type { Secret } from './useSecret'

interface SecretButtonsProps {
  label: string
  secret: Secret
  canCopy?: boolean
}

export function SecretButtons({ label, secret, canCopy = true }: SecretButtonsProps): ReactElement {
  const { revealed, toggle, copy } = secret
  return (
    <View style={styles.buttons}>
      {canCopy && <IconButton icon="copy" label={t('items.secret.copy', { label })} onPress={copy} />}
      <IconButton
        icon={revealed ? 'eye-off' : 'eye'}
        label={t(revealed ? 'items.secret.hide' : 'items.secret.show', { label })}
        onPress={toggle}
      />
    </View>
  )
}

const styles = StyleSheet.create({ buttons: { flexDirection: 'row' } })
