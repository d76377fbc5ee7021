import { Image } from 'expo-image'
import { useRef, useState, type ReactElement, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { fitContainer, ResumableZoom, type ResumableZoomRefType, type Size } from 'react-native-zoom-toolkit'
import { space } from '../../../constants/theme'
import { t } from '../../../i18n'
import { stepTo, ViewerButton, type Paging } from './ViewerFrame'

const LEAST_MAX_SCALE = 4
const PIXELS_PER_POINT = 2
const BUTTON_FACTOR = 2
/** How far each button moves the picture, in screens across and down. */
const MOVES = { left: [0.5, 0], up: [0, 0.5], down: [0, -0.5], right: [-0.5, 0] } as const

interface ZoomablePictureProps {
  uri: string
  label: string
  /** Where a swipe leads while the whole picture is in view. */
  paging?: Paging
}

/** Pinch, drag and double tap, with a button for each. */
export function ZoomablePicture({ uri, label, paging }: ZoomablePictureProps): ReactElement {
  const zoom = useRef<ResumableZoomRefType>(null)
  const [stage, setStage] = useState<Size<number>>()
  const [pixels, setPixels] = useState<Size<number>>()
  const [scale, setScale] = useState(1)
  const fitted = stage && pixels ? fitContainer(pixels.width / pixels.height, stage) : stage
  const maxScale = Math.max(LEAST_MAX_SCALE, fitted && pixels ? pixels.width / fitted.width / PIXELS_PER_POINT : 0)

  function resize({ width, height }: Size<number>): void {
    if (width === 0 || (width === stage?.width && height === stage.height)) return
    setStage({ width, height })
    zoom.current?.reset(false)
    setScale(1)
  }

  function zoomTo(next: number): void {
    zoom.current?.zoom(next)
    setScale(next)
  }

  function move(side: keyof typeof MOVES): void {
    if (!zoom.current) return
    const [across, down] = MOVES[side]
    const {
      translateX: x,
      translateY: y,
      containerSize: { width, height },
    } = zoom.current.getState()
    zoom.current.setTransformState({ scale, translateX: x + across * width, translateY: y + down * height })
  }

  function swipe(direction: string): void {
    if (paging && scale <= 1 && (direction === 'left' || direction === 'right'))
      stepTo(paging, direction === 'left' ? 1 : -1)?.()
  }

  const moveButton = (side: keyof typeof MOVES): ReactNode =>
    scale > 1 && (
      <ViewerButton icon={`arrow-${side}`} label={t(`attachments.viewer.move.${side}`)} onPress={() => move(side)} />
    )

  return (
    <>
      {/* The app has no other gestures. At its root, this view would load Reanimated at every launch. */}
      <GestureHandlerRootView style={styles.stage} onLayout={({ nativeEvent }) => resize(nativeEvent.layout)}>
        {fitted && (
          <ResumableZoom
            ref={zoom}
            extendGestures
            maxScale={maxScale}
            onSwipe={swipe}
            onGestureEnd={() => setScale(zoom.current?.getState().scale ?? 1)}
          >
            <Image
              accessible
              accessibilityLabel={label}
              source={uri}
              cachePolicy="none"
              // Otherwise it is decoded at the size of the screen, and blurs when enlarged.
              allowDownscaling={false}
              pointerEvents="none"
              onLoad={({ source: { width, height } }) => setPixels({ width, height })}
              style={fitted}
            />
          </ResumableZoom>
        )}
      </GestureHandlerRootView>
      {/* The arrows appear on both sides, so that the zoom buttons stay under the finger. */}
      <View style={styles.buttons}>
        {moveButton('left')}
        {moveButton('up')}
        <ViewerButton
          icon="zoom-out"
          label={t('attachments.viewer.zoomOut')}
          onPress={scale > 1 ? () => zoomTo(Math.max(1, scale / BUTTON_FACTOR)) : undefined}
        />
        <ViewerButton
          icon="zoom-in"
          label={t('attachments.viewer.zoomIn')}
          onPress={scale < maxScale ? () => zoomTo(Math.min(maxScale, scale * BUTTON_FACTOR)) : undefined}
        />
        {moveButton('down')}
        {moveButton('right')}
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden' },
  buttons: { flexDirection: 'row', justifyContent: 'center', gap: space.sm, padding: space.sm },
})
