import type { Picture } from '@saoek/domain'
import type { ReactNode } from 'react'
import { Photo } from '../../components/Photo'
import { radius } from '../../theme'

export function Thumb({
  of,
  size = 52,
}: {
  of: { pictures: Picture[] }
  size?: number
}): ReactNode {
  return (
    <Photo
      picture={of.pictures[0]}
      width={size}
      style={{ width: size, height: size, borderRadius: radius.tile }}
    />
  )
}
