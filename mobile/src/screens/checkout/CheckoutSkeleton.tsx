import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Column } from '../../components/Layout'
import { Bone, Skeleton } from '../../components/Skeleton'
import { space } from '../../theme'

/** The address, the days and the summary, each under its heading. */
export function CheckoutSkeleton(): ReactNode {
  return (
    <Skeleton>
      {[126, 82, 194].map((height) => (
        <Column key={height} style={styles.section}>
          <Bone width={130} height={18} />
          <Bone height={height} />
        </Column>
      ))}
    </Skeleton>
  )
}

const styles = StyleSheet.create({ section: { marginTop: space.md } })
