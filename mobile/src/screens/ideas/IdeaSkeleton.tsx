import type { ReactNode } from 'react'
import { useGallerySize } from '../../components/Gallery'
import { Column, Row } from '../../components/Layout'
import { Bone, Skeleton } from '../../components/Skeleton'

export function IdeaSkeleton({ withCover }: { withCover: boolean }): ReactNode {
  const cover = useGallerySize()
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
      {[0, 1].map((row) => (
        <Row key={row}>
          {[0, 1, 2].map((tile) => (
            <Column key={tile} grow>
              <Bone height={92} />
            </Column>
          ))}
        </Row>
      ))}
      <Bone />
      <Bone />
      <Bone width="60%" />
    </Skeleton>
  )
}
