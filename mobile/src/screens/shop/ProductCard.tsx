import { calculatorFor, costForRoom, formatPrice, type Product } from '@saoek/domain'
import { memo, type ReactNode } from 'react'
import { View } from 'react-native'
import { Card } from '../../components/Card'
import { Column } from '../../components/Layout'
import { Photo } from '../../components/Photo'
import { Rail } from '../../components/Rail'
import { Tap } from '../../components/Tap'
import { Text } from '../../components/Text'
import { useRailSlot } from '../../components/useRoom'
import { primeProduct } from '../../hooks/products'
import { useWords } from '../../i18n'
import { useStack } from '../../navigation/hooks'
import { useShop } from '../../store/shop'
import { makeStyles, space } from '../../theme'
import { CompareTick } from './CompareTick'
import { Price, StockTag } from './Price'
import { ROOM_SURFACES } from './RoomRow'

const CARD_WIDTH = 160
// Narrow enough that a third card peeks in on a small phone.
const RAIL_CARD_WIDTH = 150

export function useOpenProduct(): (product: Product) => void {
  const stack = useStack()
  return (product) => {
    primeProduct(product)
    stack.push('Product', { id: product.id })
  }
}

function RoomCost({ product }: { product: Product }): ReactNode {
  const words = useWords('shop').room
  const room = useShop((shop) => shop.room)
  const surface =
    room && calculatorFor(product)?.surfaces.find((offered) => ROOM_SURFACES.includes(offered))
  const part = surface && costForRoom(product, room, surface)
  return (
    part && (
      <Text
        variant="caption"
        color="second"
      >{`${words.cost[surface]} ${formatPrice(part.costTHB)}`}</Text>
    )
  )
}

export const ProductCard = memo(function ProductCard({ product }: { product: Product }): ReactNode {
  const styles = useStyles()
  const open = useOpenProduct()
  return (
    <Card flush style={styles.fill} testID="product-card">
      <Tap onPress={() => open(product)} style={styles.fill}>
        <Photo picture={product.pictures[0]} width={CARD_WIDTH} style={styles.photo} />
        <Column gap="xs" style={styles.body}>
          <Text variant="caption" strong numberOfLines={3}>
            {product.name}
          </Text>
          <View style={styles.fill}>
            {!!product.brand && (
              <Text variant="caption" color="faint" numberOfLines={1}>
                {product.brand}
              </Text>
            )}
          </View>
          <View>
            <Price product={product} />
            <RoomCost product={product} />
          </View>
        </Column>
        <View style={styles.stock}>
          <StockTag product={product} below={10} />
        </View>
      </Tap>
      <View style={styles.foot}>
        <CompareTick product={product} />
      </View>
    </Card>
  )
})

export function ProductRail({ products }: { products: Product[] }): ReactNode {
  const slot = { width: useRailSlot(RAIL_CARD_WIDTH), paddingBottom: space.xs }
  return (
    <Rail gap="md">
      {products.map((product) => (
        <View key={product.id} style={slot}>
          <ProductCard product={product} />
        </View>
      ))}
    </Rail>
  )
}

const useStyles = makeStyles(({ colors }) => ({
  fill: { flexGrow: 1 },
  photo: { width: '100%', aspectRatio: 1.05 },
  body: { flexGrow: 1, padding: space.md, paddingBottom: space.sm },
  stock: { position: 'absolute', top: space.sm, left: space.sm },
  foot: { paddingHorizontal: space.md - 2, borderTopWidth: 1, borderColor: colors.outline },
}))
