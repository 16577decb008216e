import type { ReactNode } from 'react'
import { useGallerySize } from '../../components/Gallery'
import { Column, Row } from '../../components/Layout'
import { Bone, Skeleton } from '../../components/Skeleton'
import { useTileBasis } from '../../components/useRoom'

export function IdeaSkeleton({ withCover }: { withCover: boolean }): ReactNode {
  const cover = useGallerySize()
  const tile = { flexGrow: 1, flexBasis: useTileBasis() }
  return (
    <Skeleton>
      {withCover && (
        <>
          <Bone {...cover} />
          <Column gap="sm">
            <Bone width={110} />
            <Bone width={220} height={26} />
            <Bone width={140} height={22} />
          </Column>
        </>
      )}
      <Row wrap>
        {[0, 1, 2, 3, 4, 5].map((place) => (
          <Column key={place} style={tile}>
            <Bone height={96} />
          </Column>
        ))}
      </Row>
      <Bone />
      <Bone />
      <Bone width="60%" />
    </Skeleton>
  )
}
