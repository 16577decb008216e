import type { ImageSource } from 'expo-image'
import { useEffect, useState } from 'react'

const CACHE = 'saoek.photos'

async function readThroughCache(uri: string, key: string): Promise<string> {
  const cache = await caches.open(CACHE)
  if (!(await cache.match(`/${key}`))) {
    // Kept out of the browser's own cache, which a sign-out cannot empty.
    const reply = await fetch(uri, { cache: 'no-store' })
    if (reply.ok) await cache.put(`/${key}`, reply)
  }
  const kept = await cache.match(`/${key}`)
  return kept ? URL.createObjectURL(await kept.blob()) : uri
}

export function usePhotoSource(uri: string, cacheKey?: string): ImageSource | undefined {
  const [read, setRead] = useState<ImageSource>()
  useEffect(() => {
    if (!cacheKey) return
    const reading = readThroughCache(uri, cacheKey).catch(() => uri)
    let wanted = true
    void reading.then((address) => wanted && setRead({ uri: address, cacheKey }))
    return () => {
      wanted = false
      void reading.then(URL.revokeObjectURL)
    }
  }, [uri, cacheKey])
  if (!cacheKey) return { uri }
  return read?.cacheKey === cacheKey ? read : undefined
}

export async function emptyPhotoCache(): Promise<void> {
  await caches.delete(CACHE)
}
