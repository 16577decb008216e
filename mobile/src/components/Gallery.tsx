import { useRef, useState, type ReactNode } from 'react'
import { Pressable, useWindowDimensions, View } from 'react-native'
import {
  Carousel,
  type CarouselPanGesture,
  type CarouselRef,
} from 'react-native-reanimated-carousel'
import { useWords } from '../i18n'
import { makeStyles, radius, space, useContentBox } from '../theme'
import { Photo, type Shown } from './Photo'
import { RoundButton } from './RoundButton'
import { useAtDesk } from './useRoom'
import { Viewer } from './Viewer'

export interface GalleryShape {
  /** Width over height. */
  aspectRatio?: number
  /** The page's, unless given. */
  width?: number
}

// At a desk the name and price must still show below it. A phone always gets its full height.
const LEAST_HEIGHT_CAP = 400

export function useGallerySize(shape: GalleryShape = {}): { width: number; height: number } {
  const page = useContentBox()
  const tallest = Math.max(useWindowDimensions().height * 0.58, LEAST_HEIGHT_CAP)
  const { aspectRatio = 4 / 3, width = page.width } = shape
  return { width, height: Math.round(Math.min(width / aspectRatio, tallest)) }
}

/** Leaves upright drags to the page. */
function sidewaysOnly(gesture: CarouselPanGesture): void {
  gesture.activeOffsetX([-10, 10])
  gesture.config.touchAction = 'pan-y'
}

/** Pictures as wide as the page, to swipe through. A tap opens them at full screen. */
export function Gallery({ pictures, ...shape }: GalleryShape & { pictures: Shown[] }): ReactNode {
  const styles = useStyles()
  const { photos } = useWords('common')
  const size = useGallerySize(shape)
  const { width } = size
  const atDesk = useAtDesk()
  const carousel = useRef<CarouselRef>(null)
  const [shown, setShown] = useState(0)
  const [viewing, setViewing] = useState(false)
  // A mouse's drag ends in a click, which must not open the viewer.
  const swiping = useRef(false)

  function show(index: number, animated: boolean): void {
    carousel.current?.scrollTo({ index, animated })
    setShown(index)
  }

  if (pictures.length === 0)
    return <Photo picture={null} width={width} style={[styles.frame, size]} />
  return (
    <View style={[styles.frame, size]}>
      <Carousel
        ref={carousel}
        data={pictures}
        loop={false}
        style={size}
        itemSize={width}
        onConfigurePanGesture={sidewaysOnly}
        onScrollStart={() => (swiping.current = true)}
        onSnapToItem={(index) => {
          swiping.current = false
          setShown(index)
        }}
        renderItem={({ item, index }) => (
          <Pressable
            role="button"
            aria-label={photos.nth(index + 1, pictures.length)}
            tabIndex={index === shown ? 0 : -1}
            onPress={() => setViewing(!swiping.current)}
          >
            <Photo picture={item} width={width} style={size} />
          </Pressable>
        )}
      />
      {pictures.length > 1 && (
        <View style={styles.dots}>
          {pictures.map((_, index) => (
            <View key={index} style={[styles.dot, index === shown && styles.current]} />
          ))}
        </View>
      )}
      {atDesk && pictures.length > 1 && (
        <View style={styles.arrows}>
          <RoundButton
            variant="onPhoto"
            icon="chevron-back"
            label={photos.previous}
            disabled={shown === 0}
            onPress={() => show(shown - 1, true)}
          />
          <RoundButton
            variant="onPhoto"
            icon="chevron-forward"
            label={photos.next}
            disabled={shown === pictures.length - 1}
            onPress={() => show(shown + 1, true)}
          />
        </View>
      )}
      {viewing && (
        <Viewer
          pictures={pictures}
          first={shown}
          seenWidth={width}
          onClose={(last) => {
            if (last !== shown) show(last, false)
            setViewing(false)
          }}
        />
      )}
    </View>
  )
}

const useStyles = makeStyles(({ colors }) => ({
  frame: {
    alignSelf: 'center',
    borderRadius: radius.card,
    overflow: 'hidden',
    backgroundColor: colors.inset,
  },
  arrows: {
    position: 'absolute',
    right: space.sm,
    bottom: space.sm,
    flexDirection: 'row',
    gap: space.xs,
  },
  dots: {
    position: 'absolute',
    bottom: space.md,
    alignSelf: 'center',
    flexDirection: 'row',
    gap: 5,
    padding: 6,
    borderRadius: radius.capsule,
    backgroundColor: colors.overPhoto,
    pointerEvents: 'none',
  },
  dot: { width: 6, height: 6, borderRadius: 3, backgroundColor: colors.onHeroSoft },
  current: { width: 16, backgroundColor: colors.lime },
}))
