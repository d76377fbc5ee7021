import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { radius, space, themedStyles } from '../../constants/theme'
import { Text } from '../ui'

interface NoteFrameProps {
  title: string
  message: string
  children: ReactNode
}

/** The frame of a note that asks the user to settle something after a sync, such as a conflict or a refused change. */
export function NoteFrame({ title, message, children }: NoteFrameProps): ReactElement {
  return (
    <View role="group" aria-label={title} style={useStyles().note}>
      <View>
        <Text role="heading" variant="title" ink="attention">
          {title}
        </Text>
        <Text variant="caption" ink="attention">
          {message}
        </Text>
      </View>
      {children}
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  note: { gap: space.md, padding: space.md, borderRadius: radius.lg, backgroundColor: colors.tones.attention.tint },
}))
