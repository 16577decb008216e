import type { ReactNode } from 'react'
import { Bone, Skeleton } from '../../components/Skeleton'

/** The design's name, the totals, the note on scope and the first stages. */
export function MaterialsSkeleton(): ReactNode {
  return (
    <Skeleton>
      <Bone width={140} height={12} />
      {[260, 110, 70, 70, 70].map((height, place) => (
        <Bone key={place} height={height} />
      ))}
    </Skeleton>
  )
}
