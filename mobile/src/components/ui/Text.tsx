import { createContext, memo, use, type ReactElement, type Ref } from 'react'
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native'
import { themedStyles, typography, type InkName } from '../../constants/theme'

type Variant = keyof typeof typography

interface TextProps extends NativeTextProps {
  variant?: Variant
  ink?: InkName
  center?: boolean
  ref?: Ref<NativeText>
}

/** How far the phone's text size setting may enlarge the text within. */
export const TextScaleLimit = createContext(2)

const USUAL_INK: Partial<Record<Variant, InkName>> = { body: 'body', caption: 'muted' }

/** A heading longer than this is set smaller, so that a long name does not fill the screen. */
const LONG_HEADING = 40

export const Text = memo(function Text({ variant = 'body', ink, center, style, ...props }: TextProps): ReactElement {
  const inked = useInks()[ink ?? USUAL_INK[variant] ?? 'title']
  const isHeading = variant === 'display' || variant === 'heading'
  const isLong = isHeading && typeof props.children === 'string' && props.children.length > LONG_HEADING
  return (
    <NativeText
      maxFontSizeMultiplier={use(TextScaleLimit)}
      {...props}
      style={[styles[variant], styles.fitted, inked, isLong && styles.longHeading, center && styles.centered, style]}
    />
  )
})

const useInks = themedStyles((colors) => ({
  title: { color: colors.title },
  body: { color: colors.body },
  muted: { color: colors.muted },
  primary: { color: colors.primary },
  onPrimary: { color: colors.onPrimary },
  attention: { color: colors.attention },
  danger: { color: colors.danger },
}))

const styles = StyleSheet.create({
  ...typography,
  fitted: { flexShrink: 1, minWidth: 0, maxWidth: '100%', textAlign: 'left' },
  centered: { textAlign: 'center' },
  longHeading: { fontSize: 19, lineHeight: 26 },
})
