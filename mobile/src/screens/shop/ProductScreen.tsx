import { calculatorFor, groupDigits, type Product, type RelatedProducts } from '@saoek/domain'
import { useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { isRefusal } from '../../api/failure'
import { AfterFirstPaint } from '../../components/AfterFirstPaint'
import { Fetched } from '../../components/Fetched'
import { Gallery, useGallerySize, type GalleryShape } from '../../components/Gallery'
import { Column, Row } from '../../components/Layout'
import { Menu, MenuRow } from '../../components/Menu'
import { Page } from '../../components/Page'
import { RoundButton } from '../../components/RoundButton'
import { Section } from '../../components/Section'
import { Bone, Skeleton } from '../../components/Skeleton'
import { Tag } from '../../components/Tag'
import { Text } from '../../components/Text'
import { useAtDesk } from '../../components/useRoom'
import { useQtyInCart } from '../../hooks/cart'
import { useIdeasUsing } from '../../hooks/materials'
import { useProduct, useRelatedProducts } from '../../hooks/products'
import { useWords } from '../../i18n'
import { shareLink } from '../../lib/shareLink'
import type { RouteProps } from '../../navigation/routes'
import { useShop } from '../../store/shop'
import { space } from '../../theme'
import { IdeaRail } from '../ideas/IdeaRail'
import { BuyBar } from './BuyBar'
import { CartButton } from './CartButton'
import { CompareTick } from './CompareTick'
import { CompareTray } from './CompareTray'
import { JobSheet } from './JobSheet'
import { Price, StockTag } from './Price'
import { ProductRail } from './ProductCard'
import { FamilySwitch, Inclusions, Specifications } from './ProductFacts'
import { ProductRow } from './ProductRow'

/** A picture over a few lines, or at a desk beside them. */
function Lead({ picture, children }: { picture: ReactNode; children: ReactNode }): ReactNode {
  const atDesk = useAtDesk()
  return (
    <View style={atDesk ? styles.beside : styles.above}>
      {picture}
      <Column gap="xs" grow={atDesk}>
        {children}
      </Column>
    </View>
  )
}

function usePictureShape(): GalleryShape {
  return { aspectRatio: 1.05, width: useAtDesk() ? 340 : undefined }
}

function ProductSkeleton(): ReactNode {
  return (
    <Skeleton>
      <Lead picture={<Bone {...useGallerySize(usePictureShape())} />}>
        <Column>
          <Bone width="45%" />
          <Bone height={26} />
          <Bone width="60%" height={26} />
          <Bone width="35%" height={32} />
        </Column>
      </Lead>
      <Bone height={180} />
    </Skeleton>
  )
}

function Summary({ product }: { product: Product }): ReactNode {
  const words = useWords('shop').detail
  const shape = usePictureShape()
  const inCart = useQtyInCart(product.id)
  const isTicked = useShop(({ ticked }) => ticked.some(({ id }) => id === product.id))
  const { id, pictures } = product
  return (
    <Lead picture={pictures.length > 0 && <Gallery key={id} pictures={pictures} {...shape} />}>
      <Text variant="caption" color="second">
        {[product.brand, words.sku(product.sku)].filter(Boolean).join(' · ')}
      </Text>
      <Text variant="subtitle" role="heading" aria-level={2} maxFontSizeMultiplier={1.5}>
        {product.name}
      </Text>
      <Row between wrap>
        <Price large product={product} />
        <CompareTick product={product} />
      </Row>
      {product.kind === 'material' && (
        <Row wrap style={styles.tags}>
          <StockTag product={product} />
          {inCart > 0 && (
            <Tag tone="blue" icon="cart-outline" label={words.inCart(groupDigits(inCart))} />
          )}
        </Row>
      )}
      {isTicked && <CompareTray />}
    </Lead>
  )
}

function Related({ goesWith, installer, alternatives }: RelatedProducts): ReactNode {
  const words = useWords('shop').detail
  return (
    <>
      {goesWith.length > 0 && (
        <Section title={words.goesWith}>
          <ProductRail products={goesWith.map(({ product }) => product)} />
        </Section>
      )}
      {installer && (
        <Section title={words.installer}>
          <ProductRow product={installer} />
        </Section>
      )}
      {alternatives.length > 0 && (
        <Section title={words.alternatives}>
          <ProductRail products={alternatives} />
        </Section>
      )}
    </>
  )
}

function Designs({ product }: { product: Product }): ReactNode {
  const words = useWords('shop').detail
  const ideas = useIdeasUsing(product).data ?? []
  return (
    ideas.length > 0 && (
      <Section title={words.designs}>
        <IdeaRail ideas={ideas} />
      </Section>
    )
  )
}

function Particulars({ product }: { product: Product }): ReactNode {
  const words = useWords('shop').job
  const related = useRelatedProducts(product).data
  const [isCalculating, setCalculating] = useState(false)
  return (
    <>
      {related && <FamilySwitch product={product} family={related.family} />}
      {product.kind === 'material' && calculatorFor(product) && (
        <Menu>
          <MenuRow
            icon="calculator-outline"
            label={words.title}
            hint={words.hint}
            onPress={() => setCalculating(true)}
          />
        </Menu>
      )}
      <Inclusions product={product} />
      <Specifications product={product} />
      {related && (
        <AfterFirstPaint>
          <Related {...related} />
          <Designs product={product} />
        </AfterFirstPaint>
      )}
      {isCalculating && <JobSheet product={product} onClose={() => setCalculating(false)} />}
    </>
  )
}

export function ProductScreen({ route }: RouteProps<'Product'>): ReactNode {
  const words = useWords('shop')
  const { share } = useWords('common')
  const query = useProduct(route.params.id)
  const shown = isRefusal(query.error) ? undefined : query.data
  const actions = (
    <>
      {shown && (
        <RoundButton
          icon="share-outline"
          label={share}
          onPress={() => shareLink(`/products/${shown.id}`, shown.name)}
        />
      )}
      <CartButton />
    </>
  )
  return (
    <Page
      compact
      title={shown?.name ?? words.detail.title}
      actions={actions}
      footer={shown && <BuyBar product={shown} />}
    >
      <Fetched query={query} skeleton={<ProductSkeleton />}>
        {(product) => (
          <>
            <Summary product={product} />
            <AfterFirstPaint>
              <Particulars product={product} />
            </AfterFirstPaint>
          </>
        )}
      </Fetched>
    </Page>
  )
}

const styles = StyleSheet.create({
  above: { gap: space.md },
  beside: { flexDirection: 'row', alignItems: 'flex-start', gap: space.xl },
  tags: { paddingVertical: space.xs },
})
