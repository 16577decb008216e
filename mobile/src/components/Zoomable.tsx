import type { ReactNode } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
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
  /** A swipe while not zoomed: 1 for the next picture, −1 for the one before. */
  onSwipe: (step: number) => void
  children: ReactNode
}

const MOST_ZOOM = 5
const SWIPE_POINTS = 60

export function toggleZoom(scale: SharedValue<number>): void {
  'worklet'
  scale.set(withTiming(scale.get() > 1 ? 1 : 2.5))
}

/** Pinch, double tap and drag. */
export function Zoomable({ scale, onSwipe, children }: ZoomableProps): ReactNode {
  const { width, height } = useWindowDimensions()
  // From −1 to 1 across what the zoom hides, so that zooming out centres the picture again.
  const across = useSharedValue(0)
  const down = useSharedValue(0)

  const pinch = Gesture.Pinch().onChange((event) => {
    scale.set(clamp(scale.get() * event.scaleChange, 1, MOST_ZOOM))
  })
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(() => toggleZoom(scale))
  const drag = Gesture.Pan()
    .onChange((event) => {
      const hidden = (scale.get() - 1) / 2
      if (hidden === 0) return
      across.set(clamp(across.get() + event.changeX / (width * hidden), -1, 1))
      down.set(clamp(down.get() + event.changeY / (height * hidden), -1, 1))
    })
    .onEnd(({ translationX }) => {
      if (scale.get() === 1 && Math.abs(translationX) > SWIPE_POINTS)
        scheduleOnRN(onSwipe, -Math.sign(translationX))
    })

  const moved = useAnimatedStyle(() => {
    const hidden = (scale.get() - 1) / 2
    return {
      transform: [
        { translateX: across.get() * width * hidden },
        { translateY: down.get() * height * hidden },
        { scale: scale.get() },
      ],
    }
  })

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, drag, doubleTap)}>
      <View collapsable={false} style={styles.window}>
        <Animated.View style={[styles.window, moved]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  )
}

const styles = StyleSheet.create({ window: { flex: 1, overflow: 'hidden' } })
