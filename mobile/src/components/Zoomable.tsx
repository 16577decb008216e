import { useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

interface ZoomableProps {
  scale: SharedValue<number>
  /** The picture's width over its height. */
  aspectRatio: number
  /** A swipe while not zoomed: 1 for the next picture, −1 for the one before. */
  onSwipe: (step: number) => void
  children: ReactNode
}

const MOST_ZOOM = 5
const SWIPE_POINTS = 60
const TAP_POINTS = 12

export function toggleZoom(scale: SharedValue<number>): void {
  'worklet'
  scale.set(withTiming(scale.get() > 1 ? 1 : 2.5))
}

/** A shift along one side, kept to what the zoom hides, so that no edge is pulled into view. */
function held(shift: number, drawn: number, window: number): number {
  'worklet'
  const hidden = Math.max(0, (drawn - window) / 2)
  return clamp(shift, -hidden, hidden)
}

/** Pinch, double tap and drag. */
export function Zoomable({ scale, aspectRatio, onSwipe, children }: ZoomableProps): ReactNode {
  const [{ width, height }, setWindow] = useState({ width: 0, height: 0 })
  const fitWidth = Math.min(width, height * aspectRatio)
  // In points of the picture before zoom: how far its centre stands from the window's.
  const shift = useSharedValue({ x: 0, y: 0 })

  function moveBy(x: number, y: number): void {
    'worklet'
    const [zoom, from] = [scale.get(), shift.get()]
    shift.set({
      x: held(from.x + x, fitWidth, width / zoom),
      y: held(from.y + y, fitWidth / aspectRatio, height / zoom),
    })
  }

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    const before = scale.get()
    const after = clamp(before * scaleChange, 1, MOST_ZOOM)
    // What is between the fingers stays there.
    const slip = 1 / after - 1 / before
    scale.set(after)
    moveBy((focalX - width / 2) * slip, (focalY - height / 2) * slip)
  })
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(TAP_POINTS)
    .onEnd(({ x, y }) => {
      if (scale.get() === 1) shift.set({ x: width / 2 - x, y: height / 2 - y })
      toggleZoom(scale)
    })
  const drag = Gesture.Pan()
    .maxPointers(1)
    .onChange(({ changeX, changeY }) => moveBy(changeX / scale.get(), changeY / scale.get()))
    .onEnd(({ translationX }, finished) => {
      if (finished && scale.get() === 1 && Math.abs(translationX) > SWIPE_POINTS)
        scheduleOnRN(onSwipe, -Math.sign(translationX))
    })

  const moved = useAnimatedStyle(() => {
    const [zoom, { x, y }] = [scale.get(), shift.get()]
    return {
      transform: [
        { scale: zoom },
        { translateX: held(x, fitWidth, width / zoom) },
        { translateY: held(y, fitWidth / aspectRatio, height / zoom) },
      ],
    }
  })

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, drag, doubleTap)}>
      <View
        collapsable={false}
        onLayout={({ nativeEvent: { layout } }) =>
          setWindow({ width: layout.width, height: layout.height })
        }
        style={styles.window}
      >
        <Animated.View style={[styles.window, moved]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  )
}

const styles = StyleSheet.create({ window: { flex: 1, overflow: 'hidden' } })
