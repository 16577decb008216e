import { calculatorFor, groupDigits, type Product, type RelatedProducts } from '@saoek/domain'
import { useState, type ReactNode } from 'react'
import { isRefusal } from '../../api/failure'
import { AfterFirstPaint } from '../../components/AfterFirstPaint'
import { Fetched } from '../../components/Fetched'
import { DetailSkeleton } from '../../components/Skeleton'
import { Gallery } from '../../components/Gallery'
import { Column, Row } from '../../components/Layout'
import { Menu, MenuRow } from '../../components/Menu'
import { Page } from '../../components/Page'
import { RoundButton } from '../../components/RoundButton'
import { Section } from '../../components/Section'
import { Tag } from '../../components/Tag'
import { Text } from '../../components/Text'
import { useQtyInCart } from '../../hooks/cart'
import { useIdeasUsing } from '../../hooks/materials'
import { useProduct, useRelatedProducts } from '../../hooks/products'
import { useWords } from '../../i18n'
import { shareLink } from '../../lib/shareLink'
import type { RouteProps } from '../../navigation/routes'
import { useShop } from '../../store/shop'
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

function Summary({ product }: { product: Product }): ReactNode {
  const words = useWords('shop').detail
  const inCart = useQtyInCart(product.id)
  const isTicked = useShop(({ ticked }) => ticked.some(({ id }) => id === product.id))
  return (
    <>
      {product.pictures.length > 0 && (
        <Gallery key={product.id} pictures={product.pictures} aspectRatio={1.05} />
      )}
      <Column gap="xs">
        <Text variant="caption" color="second">
          {[product.brand, words.sku(product.sku)].filter(Boolean).join(' · ')}
        </Text>
        <Text variant="subtitle" role="heading" aria-level={2}>
          {product.name}
        </Text>
        <Price large product={product} />
        <Row>
          <Row wrap grow>
            <StockTag product={product} />
            {inCart > 0 && (
              <Tag tone="blue" icon="cart-outline" label={words.inCart(groupDigits(inCart))} />
            )}
          </Row>
          <CompareTick product={product} />
        </Row>
        {isTicked && <CompareTray />}
      </Column>
    </>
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
      <Fetched query={query} skeleton={<DetailSkeleton pictureRatio={1.15} />}>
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
