import type { Relative } from '@tendfold/core/vault'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { space } from '../../constants/theme'
import { t } from '../../i18n'
import { useAppNavigation } from '../../navigation/routes'
import { Avatar, Badge, Card, Icon, Text, Touchable } from '../ui'

export function RelativeCard({ relative }: { relative: Relative }): ReactElement {
  const navigation = useAppNavigation()
  return (
    <Card flush>
      <Touchable onPress={() => navigation.navigate('ProfileHub', { profileId: relative.id })} style={styles.card}>
        <Avatar name={relative.displayName} photo={relative.photo} size={56} />
        <View style={styles.words}>
          <Text variant="heading">{relative.displayName}</Text>
          {!relative.owned && <Badge label={t('home.sharedWithYou')} />}
        </View>
        <Icon name="chevron-right" ink="muted" />
      </Touchable>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  words: { flex: 1, gap: 2 },
})
