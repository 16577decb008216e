import { useEffect, useState, type ReactNode } from 'react'
import { Animated, Platform, View, type DimensionValue } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'
import { useWords } from '../i18n'
import { radius, space, useTheme } from '../theme'
import { Card } from './Card'
import { Column, Row } from './Layout'

const HALF_PULSE_MS = 750

/** Pulses the bones inside it, and tells a screen reader that the page is loading. */
export function Skeleton({ children }: { children: ReactNode }): ReactNode {
  const words = useWords('common')
  const still = useReducedMotion()
  const [opacity] = useState(() => new Animated.Value(1))
  useEffect(() => {
    if (still) return
    const fades = [0.5, 1].map((toValue) =>
      Animated.timing(opacity, {
        toValue,
        duration: HALF_PULSE_MS,
        useNativeDriver: Platform.OS !== 'web',
      }),
    )
    const pulse = Animated.loop(Animated.sequence(fades))
    pulse.start()
    return () => pulse.stop()
  }, [opacity, still])
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={words.loading}
      style={{ opacity, gap: space.md }}
    >
      {children}
    </Animated.View>
  )
}

interface BoneProps {
  width?: DimensionValue
  height?: number
  /** For a picture: its width over its height. */
  aspectRatio?: number
}

export function Bone({ width = '100%', height = 14, aspectRatio }: BoneProps): ReactNode {
  const backgroundColor = useTheme().colors.skeleton
  const size = aspectRatio ? { width, aspectRatio } : { width, height }
  return <View style={[size, { backgroundColor, borderRadius: radius.tile }]} />
}

/** Cards of a small square beside two lines, as most lists are. */
export function RowsSkeleton({
  rows = 4,
  square = 44,
}: {
  rows?: number
  square?: number
}): ReactNode {
  return (
    <Skeleton>
      {Array.from({ length: rows }, (_, row) => (
        <Card key={row}>
          <Row gap="md">
            <Bone width={square} height={square} />
            <Column gap="sm" grow>
              <Bone width="70%" />
              <Bone width="40%" />
            </Column>
          </Row>
        </Card>
      ))}
    </Skeleton>
  )
}

/** Cards of a heading over lines, as most details and forms are. */
export function DetailSkeleton(): ReactNode {
  return (
    <Skeleton>
      {[3, 5].map((lines) => (
        <Card key={lines}>
          <Bone width="45%" height={20} />
          {Array.from({ length: lines }, (_, line) => (
            <Bone key={line} width={line % 2 ? '70%' : '100%'} />
          ))}
        </Card>
      ))}
    </Skeleton>
  )
}
