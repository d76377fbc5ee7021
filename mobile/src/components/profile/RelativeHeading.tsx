import { wallClockAt, yearsBetween } from '@tendfold/core/time'
import type { Relative } from '@tendfold/core/vault'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { space } from '../../constants/theme'
import { useNow } from '../../hooks/useNow'
import { t } from '../../i18n'
import { formatDay } from '../../i18n/format'
import { Text } from '../ui'
import { RelativeAvatar } from './RelativeAvatar'

const LONG_NAME = 18

export function RelativeHeading({ relative }: { relative: Relative }): ReactElement {
  const { displayName, photo, birthDate, timeZone } = relative
  const today = wallClockAt(useNow(), timeZone).day
  return (
    <View style={styles.heading}>
      <RelativeAvatar profileId={relative.id} name={displayName} photo={photo} size={64} />
      <View style={styles.words}>
        <Text role="heading" variant={displayName.length > LONG_NAME ? 'heading' : 'display'}>
          {displayName}
        </Text>
        {!!birthDate && (
          <Text variant="caption">
            {t('hub.born', { age: yearsBetween(birthDate, today), date: formatDay(birthDate) })}
          </Text>
        )}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingHorizontal: space.xs },
  words: { flex: 1 },
})
