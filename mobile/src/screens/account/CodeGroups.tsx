import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Grid } from '../../components/layout'
import { Text } from '../../components/ui'
import { fonts, radius, space, themedStyles } from '../../constants/theme'
import { t } from '../../i18n'

/** A recovery code laid out for copying by hand. A screen reader spells each group. */
export function CodeGroups({ code }: { code: string }): ReactElement {
  const styles = useStyles()
  return (
    <Grid columns={3}>
      {code.split('-').map((group, index) => (
        <View
          key={index}
          accessible
          role="img"
          aria-label={t('account.code.group', { number: index + 1, characters: [...group].join(' ') })}
          style={styles.group}
        >
          <Text variant="title" center style={styles.characters}>
            {group}
          </Text>
        </View>
      ))}
    </Grid>
  )
}

const useStyles = themedStyles((colors) => ({
  group: { paddingVertical: space.md, borderRadius: radius.sm, backgroundColor: colors.ground },
  characters: { fontFamily: fonts.code, fontSize: 21, lineHeight: 28, letterSpacing: 2 },
}))
