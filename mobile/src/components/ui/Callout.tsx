import { Children, type ReactElement, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { radius, space, useColors, type ToneName } from '../../constants/theme'
import { useAnnounce } from './announcements'
import { Wrap } from './Chip'
import { Icon, type IconName } from './Icon'
import { Text } from './Text'

interface CalloutProps {
  title?: string
  message: string
  tone?: ToneName
  icon?: IconName
  /** Buttons for what to do next. */
  children?: ReactNode
}

/** An inline notice, which a screen reader speaks when it appears. */
export function Callout({
  title,
  message,
  tone = 'attention',
  icon = 'alert-circle',
  children,
}: CalloutProps): ReactElement {
  const { ink, tint } = useColors().tones[tone]
  useAnnounce(title ? `${title}. ${message}` : message)
  return (
    <View role={tone === 'danger' ? 'alert' : 'status'} style={[styles.callout, { backgroundColor: tint }]}>
      <Icon name={icon} tone={tone} />
      <View style={styles.body}>
        <View>
          {title !== undefined && (
            <Text variant="label" style={{ color: ink }}>
              {title}
            </Text>
          )}
          <Text variant="caption" style={{ color: ink }}>
            {message}
          </Text>
        </View>
        {Children.toArray(children).length > 0 && <Wrap>{children}</Wrap>}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  callout: { flexDirection: 'row', gap: space.md, padding: space.md, borderRadius: radius.md },
  body: { flex: 1, gap: space.sm },
})
