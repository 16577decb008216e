import type { ImageStyle } from 'expo-image'
import { useEffect, useRef, useState } from 'react'
import { thumbHashToDataURL } from 'thumbhash'
import type { PhotoBlur } from './photoBlur'

const PATIENCE_MS = 120

function decode(thumbhash: string): string {
  return thumbHashToDataURL(Uint8Array.from(atob(thumbhash), (letter) => letter.charCodeAt(0)))
}

/** A browser decodes the blur on the thread that scrolls, so only a picture that is late gets one. */
export function usePhotoBlur(
  thumbhash: string | null | undefined,
  fit: 'cover' | 'contain',
): PhotoBlur {
  const [late, setLate] = useState<{ thumbhash: string; address: string }>()
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined)
  useEffect(() => {
    if (!thumbhash) return
    timer.current = setTimeout(
      () => setLate({ thumbhash, address: decode(thumbhash) }),
      PATIENCE_MS,
    )
    return () => clearTimeout(timer.current)
  }, [thumbhash])

  function onLoad(): void {
    clearTimeout(timer.current)
    setLate(undefined)
  }

  if (!late || late.thumbhash !== thumbhash) return { onLoad }
  const style = {
    backgroundImage: `url(${late.address})`,
    backgroundSize: fit,
    backgroundPosition: 'center',
    backgroundRepeat: 'no-repeat',
  }
  return { onLoad, style: style as ImageStyle }
}
