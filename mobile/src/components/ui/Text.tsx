import type { ReactElement } from 'react'
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native'
import { typography, useColors, type InkName } from '../../constants/theme'

type Variant = keyof typeof typography

export interface TextProps extends NativeTextProps {
  variant?: Variant
  ink?: InkName
  center?: boolean
}

const USUAL_INK: Partial<Record<Variant, InkName>> = { body: 'body', caption: 'muted' }

export function Text({ variant = 'body', ink, center, style, ...props }: TextProps): ReactElement {
  const color = useColors()[ink ?? USUAL_INK[variant] ?? 'title']
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...props}
      style={[typography[variant], { color, textAlign: center ? 'center' : 'left', flexShrink: 1 }, style]}
    />
  )
}
