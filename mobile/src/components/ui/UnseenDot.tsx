import type { ReactElement } from 'react'
import { View } from 'react-native'
import { radius, space, themedStyles } from '../../constants/theme'
import { t } from '../../i18n'

/** Marks something that another person has changed since the user last looked. */
export function UnseenDot(): ReactElement {
  return <View role="img" aria-label={t('news.unseen')} style={useStyles().dot} />
}

const useStyles = themedStyles((colors) => ({
  dot: { width: 12, height: 12, margin: space.xs, borderRadius: radius.pill, backgroundColor: colors.primary },
}))
