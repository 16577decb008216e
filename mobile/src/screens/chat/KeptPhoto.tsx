import { Image } from 'expo-image'
import { useEffect, useState, type ReactNode } from 'react'
import { keptFileUri } from '../../lib/keptFiles'
import { radius, useTheme } from '../../theme'

interface KeptPhotoProps {
  fileKey: string
  label: string
  side: number
}

/** A photo that is still on the phone alone. */
export function KeptPhoto({ fileKey, label, side }: KeptPhotoProps): ReactNode {
  const backgroundColor = useTheme().colors.inset
  const [uri, setUri] = useState<string>()
  useEffect(() => {
    void keptFileUri(fileKey).then(setUri)
  }, [fileKey])
  return (
    <Image
      source={uri}
      cachePolicy="none"
      accessibilityLabel={label}
      style={{ width: side, height: side, borderRadius: radius.tile, backgroundColor }}
    />
  )
}
