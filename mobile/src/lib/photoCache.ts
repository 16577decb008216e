import { Image, type ImageSource } from 'expo-image'

/** An upload's link changes as it expires, so the phone keeps the picture under `cacheKey`. */
export function usePhotoSource(uri: string, cacheKey?: string): ImageSource | undefined {
  return { uri, cacheKey }
}

export async function emptyPhotoCache(): Promise<void> {
  await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()])
}
