import {
  byStage,
  cartingOf,
  CATALOGUE_WORDS,
  Exact,
  formatPrice,
  isCounted,
  sumExact,
  withProgress,
  type DesignModel,
  type DesignRoom,
  type MaterialSheet,
  type ShoppingLine,
} from '@saoek/domain'
import { useState, type ReactNode } from 'react'
import { AfterFirstPaint } from '../../components/AfterFirstPaint'
import { Banner } from '../../components/Banner'
import { Button } from '../../components/Button'
import { FetchedScreen } from '../../components/FetchedScreen'
import { Notice } from '../../components/Notice'
import { Page } from '../../components/Page'
import { RoundButton } from '../../components/RoundButton'
import { useAddToCart, useCart } from '../../hooks/cart'
import { useMaterials, useMaterialSheet, type SheetSource } from '../../hooks/materials'
import { useLanguage, useWords } from '../../i18n'
import { useOnline } from '../../lib/connection'
import { useStack } from '../../navigation/hooks'
import type { RouteProps } from '../../navigation/routes'
import { CartButton } from '../shop/CartButton'
import { ListActions } from './ListActions'
import { MaterialsSkeleton } from './MaterialsSkeleton'
import { NameSheet } from './NameSheet'
import { RoomPicker } from './RoomPicker'
import { StageCard } from './StageCard'
import { TotalsCard } from './TotalsCard'

/** A longer list opens as its stages alone. */
const MOST_LINES_OPEN = 26

function MaterialsPage({
  source,
  sheet,
  model,
}: {
  source: SheetSource
  sheet: MaterialSheet
  model: DesignModel
}): ReactNode {
  const words = useWords('materials')
  const { retry, save } = useWords('common')
  const { scopeTitle, scope } = CATALOGUE_WORDS[useLanguage()]
  const stack = useStack()
  const online = useOnline()
  const materials = useMaterials(source, sheet)
  const { priced, selection, reselect } = materials
  const addToCart = useAddToCart()
  const [room, setRoom] = useState<DesignRoom>()
  const [isNaming, setNaming] = useState(false)

  const cart = Object.fromEntries(
    useCart().data?.items.map(({ productId, qty }) => [productId, qty]) ?? [],
  )
  const lines = withProgress(priced.lines, selection, sheet.ordered, cart)
  const shown = room ? lines.filter(({ rooms }) => rooms[room.id]) : lines
  const unpriced = lines.filter((line) => line.included && !isCounted(line)).length
  const toPay = sumExact(
    lines.map(({ unitPrice, toBuy }) => new Exact(unitPrice ?? 0).times(toBuy)),
  )
  const hasInCart = lines.some(({ inCart }) => inCart > 0)
  const openCart = (): void => stack.navigate('Cart')

  function add(some: ShoppingLine[], onSuccess?: () => void): void {
    const { additions, carted } = cartingOf(some)
    if (addToCart.isPending) return
    // Noted first: if the answer is lost, the cart itself shows whether the lines arrived.
    reselect((now) => ({ carted: { ...now.carted, ...carted } }))
    addToCart.mutate(additions, { onSuccess })
  }

  const footer = toPay.gt(0) ? (
    <Button
      icon="cart-outline"
      label={words.addAll(formatPrice(toPay))}
      busy={addToCart.isPending}
      disabled={!online}
      onPress={() => add(lines, openCart)}
    />
  ) : (
    <Button
      label={hasInCart ? words.goToCart : words.nothingLeft}
      disabled={!hasInCart}
      onPress={openCart}
    />
  )
  const actions = (
    <>
      {source.kind === 'list' ? (
        <RoundButton icon="create-outline" label={words.rename} onPress={() => setNaming(true)} />
      ) : (
        <Button
          small
          variant="outlined"
          icon="bookmark-outline"
          label={save}
          spoken={words.save}
          onPress={() => setNaming(true)}
        />
      )}
      <CartButton />
    </>
  )
  return (
    <Page
      title={words.title}
      caption={sheet.name}
      captionIcon={source.kind === 'list' ? 'bookmark' : 'home-outline'}
      actions={actions}
      footer={footer}
    >
      {materials.hasUnsentEdits && (
        <Banner
          tone="amber"
          message={words.unsaved}
          action={{ label: retry, onPress: () => reselect(() => ({})) }}
        />
      )}
      {lines.some(({ productId }) => productId) && (
        <TotalsCard priced={priced} onTier={(tier) => reselect(() => ({ tier, kept: {} }))} />
      )}
      {unpriced > 0 && <Banner tone="amber" message={words.unpriced(unpriced)} />}
      {!room && <Banner tone="grey" title={scopeTitle} message={scope} />}
      <RoomPicker model={model} room={room} onChange={setRoom} />
      <AfterFirstPaint>
        {byStage(shown).map((stage) => (
          <StageCard
            key={`${stage.stage} ${room?.id}`}
            {...stage}
            materials={materials}
            roomId={room?.id}
            startsOpen={!!room || lines.length <= MOST_LINES_OPEN}
            onAdd={add}
          />
        ))}
        {shown.length === 0 && (
          <Notice icon="leaf-outline" tone="grey" title={words.nothingCounted} />
        )}
        <ListActions materials={materials} />
      </AfterFirstPaint>
      {isNaming && <NameSheet materials={materials} onClose={() => setNaming(false)} />}
    </Page>
  )
}

function MaterialsScreen(source: SheetSource): ReactNode {
  const words = useWords('materials')
  const stack = useStack()
  return (
    <FetchedScreen
      skeleton={<MaterialsSkeleton />}
      title={words.title}
      query={useMaterialSheet(source)}
    >
      {(sheet) =>
        sheet.model ? (
          <MaterialsPage source={source} sheet={sheet} model={sheet.model} />
        ) : (
          <Page title={words.title} caption={sheet.name}>
            <Notice
              icon="images-outline"
              tone="grey"
              {...words.unmeasured}
              action={{
                label: words.openShop,
                onPress: () => stack.navigate('Products', { kind: 'material' }),
              }}
            />
          </Page>
        )
      }
    </FetchedScreen>
  )
}

export function IdeaMaterialsScreen({ route }: RouteProps<'IdeaMaterials'>): ReactNode {
  return <MaterialsScreen kind="idea" id={route.params.id} />
}

export function MaterialListScreen({ route }: RouteProps<'MaterialList'>): ReactNode {
  return <MaterialsScreen kind="list" id={route.params.id} />
}
