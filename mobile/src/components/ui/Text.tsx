import { createContext, use, type ReactElement } from 'react'
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native'
import { typography, useColors, type InkName } from '../../constants/theme'

type Variant = keyof typeof typography

interface TextProps extends NativeTextProps {
  variant?: Variant
  ink?: InkName
  center?: boolean
}

/** How far the phone's text size setting may enlarge the text within. */
export const TextScaleLimit = createContext(2)

const USUAL_INK: Partial<Record<Variant, InkName>> = { body: 'body', caption: 'muted' }

/** A heading longer than this is set smaller, so that a long name does not fill the screen. */
const LONG_HEADING = 40

export function Text({ variant = 'body', ink, center, style, ...props }: TextProps): ReactElement {
  const color = useColors()[ink ?? USUAL_INK[variant] ?? 'title']
  const isHeading = variant === 'display' || variant === 'heading'
  const isLong = isHeading && typeof props.children === 'string' && props.children.length > LONG_HEADING
  return (
    <NativeText
      maxFontSizeMultiplier={use(TextScaleLimit)}
      {...props}
      style={[
        typography[variant],
        styles.fitted,
        isLong && styles.longHeading,
        { color, textAlign: center ? 'center' : 'left' },
        style,
      ]}
    />
  )
}

const styles = StyleSheet.create({
  fitted: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  longHeading: { fontSize: 19, lineHeight: 26 },
})
