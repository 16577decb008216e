import { useRef, useState, type ReactNode } from 'react'
import { Pressable, useWindowDimensions, View } from 'react-native'
import { Carousel, type CarouselPanGesture } from 'react-native-reanimated-carousel'
import { useWords } from '../i18n'
import { makeStyles, radius, space, useContentBox } from '../theme'
import { Photo, type Shown } from './Photo'
import { Viewer } from './Viewer'

interface GalleryProps {
  pictures: Shown[]
  /** Width over height. */
  aspectRatio?: number
}

// At a desk the name and price must still show below it. A phone always gets its full width.
const LEAST_HEIGHT_CAP = 400

/** Leaves upright drags to the page. */
function sidewaysOnly(gesture: CarouselPanGesture): void {
  gesture.activeOffsetX([-10, 10])
  gesture.config.touchAction = 'pan-y'
}

/** Pictures as wide as the page, to swipe through. A tap opens them at full screen. */
export function Gallery({ pictures, aspectRatio = 4 / 3 }: GalleryProps): ReactNode {
  const styles = useStyles()
  const { photos } = useWords('common')
  const tallest = Math.max(useWindowDimensions().height * 0.55, LEAST_HEIGHT_CAP)
  const width = Math.min(useContentBox().width, Math.round(tallest * aspectRatio))
  const size = { width, height: Math.round(width / aspectRatio) }
  const [shown, setShown] = useState(0)
  const [viewing, setViewing] = useState(false)
  // A mouse's drag ends in a click, which must not open the viewer.
  const swiping = useRef(false)
  if (pictures.length === 0)
    return <Photo picture={null} width={width} style={[styles.frame, size]} />
  return (
    <View style={[styles.frame, size]}>
      <Carousel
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
      {viewing && (
        <Viewer
          pictures={pictures}
          first={shown}
          seenWidth={width}
          onClose={() => setViewing(false)}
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
