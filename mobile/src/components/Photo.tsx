import { pictureAt, type Picture } from '@saoek/domain'
import { Image, type ImageProps, type ImageStyle } from 'expo-image'
import { memo, type ReactNode } from 'react'
import { PixelRatio, View, type StyleProp } from 'react-native'
import { ORIGIN } from '../lib/origin'
import { usePhotoBlur } from '../lib/photoBlur'
import { usePhotoSource } from '../lib/photoCache'
import { makeStyles } from '../theme'
import { Icon } from './Icon'

/** A public picture, or an upload, which has an id. */
export type Shown = Picture & { id?: string }

interface PhotoProps {
  picture: Shown | null | undefined
  /** About how many points wide it is drawn, which picks the size to fetch. */
  width: number
  /** Left out, the picture is decoration beside its own text. */
  label?: string
  fit?: 'cover' | 'contain'
  style?: StyleProp<ImageStyle>
  onLoad?: ImageProps['onLoad']
}

// Past this a photo looks no sharper, and costs a slow connection dearly.
const MOST_DENSITY = 2

export const Photo = memo(function Photo({
  picture,
  width,
  label = '',
  fit = 'cover',
  style,
  onLoad,
}: PhotoProps): ReactNode {
  const styles = useStyles()
  const pixels = width * Math.min(PixelRatio.get(), MOST_DENSITY)
  const { url = '', id } = picture ?? {}
  const isPrivate = id && url.startsWith('/files/')
  const source = usePhotoSource(
    ORIGIN + pictureAt(url, pixels),
    isPrivate ? pictureAt(id, pixels) : undefined,
  )
  const { style: blurStyle, ...blur } = usePhotoBlur(picture?.thumbhash, fit)
  if (!picture)
    return (
      <View style={[styles.ground, styles.missing, style]}>
        <Icon name="image-outline" size={Math.min(32, width / 2)} color="faint" />
      </View>
    )
  return (
    <Image
      source={source}
      {...blur}
      contentFit={fit}
      recyclingKey={id ?? url}
      cachePolicy="memory-disk"
      draggable={false}
      onLoad={(event) => {
        blur.onLoad?.(event)
        onLoad?.(event)
      }}
      accessibilityLabel={label}
      style={[fit === 'cover' && styles.ground, blurStyle, style]}
    />
  )
})

const useStyles = makeStyles(({ colors }) => ({
  ground: { backgroundColor: colors.inset },
  missing: { alignItems: 'center', justifyContent: 'center' },
}))
