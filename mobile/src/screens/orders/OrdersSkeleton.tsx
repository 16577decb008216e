import type { ReactNode } from 'react'
import { Card } from '../../components/Card'
import { Column, Divider, Row } from '../../components/Layout'
import { Bone, Skeleton } from '../../components/Skeleton'

export function OrdersSkeleton(): ReactNode {
  const ends = (
    <Row between>
      <Bone width={110} height={22} />
      <Bone width={72} height={22} />
    </Row>
  )
  return (
    <Skeleton>
      {[0, 1, 2].map((card) => (
        <Card key={card}>
          {ends}
          <Row gap="md">
            <Bone width={56} height={56} />
            <Column gap="sm" grow>
              <Bone width="80%" />
              <Bone width="35%" />
            </Column>
          </Row>
          <Divider />
          {ends}
        </Card>
      ))}
    </Skeleton>
  )
}
