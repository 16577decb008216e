import { useState, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { useSharedValue } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useWords } from '../i18n'
import { makeStyles, space } from '../theme'
import { Row } from './Layout'
import { Overlay } from './Overlay'
import { Photo, type Shown } from './Photo'
import { RoundButton } from './RoundButton'
import { Text } from './Text'
import { toggleZoom, Zoomable } from './Zoomable'

interface ViewerProps {
  pictures: Shown[]
  first: number
  /** The width that the opener drew them at. That size is cached, so it shows at once, and offline. */
  seenWidth: number
  /** Given the picture that was seen last. */
  onClose: (index: number) => void
}

/** Pictures at full screen. */
export function Viewer({ pictures, first, seenWidth, onClose }: ViewerProps): ReactNode {
  const styles = useStyles()
  const { photos, close } = useWords('common')
  const insets = useSafeAreaInsets()
  const [index, setIndex] = useState(first)
  const [aspectRatio, setAspectRatio] = useState(1)
  const scale = useSharedValue(1)
  const place = photos.nth(index + 1, pictures.length)

  const leave = (): void => onClose(index)

  function step(by: number): void {
    scale.set(1)
    setIndex((now) => (now + by + pictures.length) % pictures.length)
  }

  return (
    <Overlay label={place} onDismiss={leave}>
      <GestureHandlerRootView
        style={[styles.viewer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
      >
        <Row between style={styles.controls}>
          <RoundButton variant="onPhoto" icon="close" label={close} onPress={leave} />
          <RoundButton
            variant="onPhoto"
            icon="search-outline"
            label={photos.zoom}
            onPress={() => toggleZoom(scale)}
          />
        </Row>
        <Zoomable key={index} scale={scale} aspectRatio={aspectRatio} onSwipe={step}>
          <Photo
            picture={pictures[index]}
            width={seenWidth}
            onLoad={({ source }) => setAspectRatio(source.width / source.height)}
            fit="contain"
            style={StyleSheet.absoluteFill}
          />
          <Photo
            picture={{ ...pictures[index], thumbhash: null }}
            width={Infinity}
            fit="contain"
            label={place}
            style={StyleSheet.absoluteFill}
          />
        </Zoomable>
        <Row between style={styles.controls}>
          <RoundButton
            variant="onPhoto"
            icon="chevron-back"
            label={photos.previous}
            disabled={pictures.length < 2}
            onPress={() => step(-1)}
          />
          <Text color="onHero">{place}</Text>
          <RoundButton
            variant="onPhoto"
            icon="chevron-forward"
            label={photos.next}
            disabled={pictures.length < 2}
            onPress={() => step(1)}
          />
        </Row>
      </GestureHandlerRootView>
    </Overlay>
  )
}

const useStyles = makeStyles(({ colors }) => ({
  viewer: { flex: 1, width: '100%', backgroundColor: colors.night },
  controls: { padding: space.md },
}))
