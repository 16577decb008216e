import type { ImageProps } from 'expo-image'

export type PhotoBlur = Pick<
  ImageProps,
  'placeholder' | 'placeholderContentFit' | 'onLoad' | 'style'
>

/** The props that make an image show its blurred likeness until it has loaded. */
export function usePhotoBlur(
  thumbhash: string | null | undefined,
  fit: 'cover' | 'contain',
): PhotoBlur {
  return { placeholder: thumbhash ? { thumbhash } : undefined, placeholderContentFit: fit }
}
