import {
  calculatorFor,
  costForRoom,
  formatPrice,
  formatQuantity,
  markBest,
  meetsNeed,
  unitLabel,
  type ComparisonRow,
  type Product,
} from '@saoek/domain'
import { useState, type ReactNode } from 'react'
import { Button } from '../../components/Button'
import { FetchedScreen } from '../../components/FetchedScreen'
import { Row } from '../../components/Layout'
import { Notice } from '../../components/Notice'
import { Page } from '../../components/Page'
import { PageFrame } from '../../components/PageFrame'
import { useAddToCart } from '../../hooks/cart'
import { useComparison } from '../../hooks/products'
import { useLanguage, useWords } from '../../i18n'
import { useStack } from '../../navigation/hooks'
import { untickProducts, useShop } from '../../store/shop'
import { CartButton } from './CartButton'
import { ComparisonTable, TableSkeleton } from './ComparisonTable'
import { JobSheet } from './JobSheet'
import { ROOM_SURFACES, RoomRow } from './RoomRow'

/** A row for each surface that is the usual place of any of the products. */
function useRoomRows(products: Product[]): ComparisonRow[] {
  const words = useWords('shop').room
  const language = useLanguage()
  const room = useShop((shop) => shop.room)
  const usual = products.map((product) => calculatorFor(product)?.surfaces[0])
  if (!room) return []
  return ROOM_SURFACES.filter((surface) => usual.includes(surface)).map((surface) => {
    const parts = products.map((product) => costForRoom(product, room, surface))
    const best = markBest(
      parts.map((part) => part && Number(part.costTHB)),
      'lower',
    )
    const cells = parts.map((part, index) => ({
      text: part
        ? `${formatPrice(part.costTHB)}\n${formatQuantity(part.working.packs)} ${unitLabel(products[index].unit, language, part.working.packs)}`
        : null,
      isBest: best[index],
    }))
    return { key: surface, label: words.cost[surface], help: null, cells, differs: true }
  })
}

function Comparison({ products }: { products: Product[] }): ReactNode {
  const { compare: words, detail } = useWords('shop')
  const stack = useStack()
  const addToCart = useAddToCart()
  const hasRoom = useShop((shop) => shop.room !== null)
  const [planned, setPlanned] = useState<Product>()

  function choose(product: Product): void {
    if (product.kind === 'service') stack.navigate('RequestQuote', { productId: product.id })
    else if (hasRoom && calculatorFor(product)) setPlanned(product)
    else addToCart.mutate([{ productId: product.id, qty: 1 }])
  }

  const buttons = products.map((product) => {
    const isService = product.kind === 'service'
    return (
      <Button
        key={product.id}
        tight
        icon={isService ? undefined : 'cart-outline'}
        label={isService ? words.quote : words.add}
        spoken={isService ? `${detail.quote}: ${product.name}` : words.addNamed(product.name)}
        disabled={!isService && product.stock === 0}
        onPress={() => choose(product)}
      />
    )
  })
  return (
    <PageFrame compact title={words.title} actions={<CartButton />} footer={<Row>{buttons}</Row>}>
      <ComparisonTable
        products={products}
        leadingRows={useRoomRows(products)}
        onRemove={({ id }) => untickProducts([id])}
      >
        {products.some(calculatorFor) && (
          <RoomRow
            isLikelyWet={products.every((product) => meetsNeed(product, 'wet_floor_tile'))}
          />
        )}
      </ComparisonTable>
      {planned && <JobSheet product={planned} onClose={() => setPlanned(undefined)} />}
    </PageFrame>
  )
}

export function CompareScreen(): ReactNode {
  const words = useWords('shop').compare
  const stack = useStack()
  const ids = useShop((shop) => shop.ticked).map(({ id }) => id)
  const query = useComparison(ids)
  if (ids.length < 2)
    return (
      <Page compact title={words.title}>
        <Notice
          icon="git-compare-outline"
          title={words.tooFewTitle}
          body={words.tooFewBody}
          action={{
            label: words.browse,
            onPress: () => stack.popTo('Products', undefined, { merge: true }),
          }}
        />
      </Page>
    )
  return (
    <FetchedScreen
      compact
      skeleton={<TableSkeleton count={ids.length} />}
      title={words.title}
      query={query}
    >
      {(products) => <Comparison products={products} />}
    </FetchedScreen>
  )
}
