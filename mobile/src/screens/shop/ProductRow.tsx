import type { Product } from '@saoek/domain'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Card } from '../../components/Card'
import { Icon, type IconName } from '../../components/Icon'
import { Column, Row } from '../../components/Layout'
import { Text } from '../../components/Text'
import { space } from '../../theme'
import { Price } from './Price'
import { useOpenProduct } from './ProductCard'
import { Thumb } from './Thumb'

interface ProductRowProps {
  product: Product
  icon?: IconName
  /** Opens the product, unless given. */
  onPress?: () => void
}

export function ProductRow({
  product,
  icon = 'chevron-forward',
  onPress,
}: ProductRowProps): ReactNode {
  const open = useOpenProduct()
  return (
    <Card onPress={onPress ?? (() => open(product))} style={styles.card}>
      <Row gap="md">
        <Thumb of={product} size={64} />
        <Column gap="none" grow>
          <Text variant="caption" strong numberOfLines={2}>
            {product.name}
          </Text>
          <Price product={product} />
        </Column>
        <Icon name={icon} color="faint" />
      </Row>
    </Card>
  )
}

const styles = StyleSheet.create({ card: { padding: space.md } })
