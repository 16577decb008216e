import {
  Exact,
  formatPrice,
  formatQuantity,
  isCounted,
  markBest,
  MOST_COMPARED,
  NEEDS,
  unitLabel,
  type ComparisonRow,
  type MaterialSelection,
  type MaterialSheet,
  type NeedId,
  type Product,
} from '@saoek/domain'
import { useState, type ReactNode } from 'react'
import { Button } from '../../components/Button'
import { Fetched } from '../../components/Fetched'
import { FetchedScreen } from '../../components/FetchedScreen'
import { Row } from '../../components/Layout'
import { Menu, MenuRow } from '../../components/Menu'
import { PageFrame } from '../../components/PageFrame'
import { Sheet } from '../../components/Sheet'
import { RowsSkeleton } from '../../components/Skeleton'
import { Text } from '../../components/Text'
import {
  offerProduct,
  useMaterialChoices,
  useMaterials,
  useMaterialSheet,
  type SheetSource,
} from '../../hooks/materials'
import { useLanguage, useWords } from '../../i18n'
import { useStack } from '../../navigation/hooks'
import type { RouteProps } from '../../navigation/routes'
import { MissingScreen } from '../home/MissingScreen'
import { ComparisonTable, TableSkeleton } from '../shop/ComparisonTable'
import { ProductRow } from '../shop/ProductRow'

interface ChoicesSheetProps {
  need: NeedId
  shown: Product[]
  onPick: (product: Product) => void
  onClose: () => void
}

function ChoicesSheet({ need, shown, onPick, onClose }: ChoicesSheetProps): ReactNode {
  const words = useWords('materials').swap
  return (
    <Sheet title={words.more} onClose={onClose}>
      <Fetched query={useMaterialChoices(need)} skeleton={<RowsSkeleton />}>
        {(choices) => {
          const others = choices.filter(({ id }) => !shown.some((product) => product.id === id))
          if (others.length === 0) return <Text color="second">{words.none}</Text>
          return others.map((product) => (
            <ProductRow
              key={product.id}
              product={product}
              icon="add-circle-outline"
              onPress={() => onPick(product)}
            />
          ))
        }}
      </Fetched>
    </Sheet>
  )
}

function Swap({
  source,
  sheet,
  lineKey,
}: {
  source: SheetSource
  sheet: MaterialSheet
  lineKey: string
}): ReactNode {
  const words = useWords('materials').swap
  const language = useLanguage()
  const stack = useStack()
  const [added, setAdded] = useState<Product[]>([])
  const [isPicking, setPicking] = useState(false)
  const { pricer, priced, selection, reselect } = useMaterials(source, sheet, added)
  const line = priced.lines.find(({ key }) => key === lineKey)
  if (!line) return <MissingScreen />

  const ids = new Set([
    line.productId,
    ...added.map(({ id }) => id),
    ...(sheet.offers.picks[line.need] ?? []),
  ])
  const products = [...ids].flatMap((id) => pricer.productOf(id) ?? []).slice(0, MOST_COMPARED)
  const using = ({ id }: Product): MaterialSelection =>
    id === line.productId
      ? selection
      : { ...selection, chosen: { ...selection.chosen, [lineKey]: { productId: id } } }
  const outcomes = products.map((product) => pricer.price(using(product), language))
  const ownLines = outcomes.map(({ lines }) =>
    lines.filter(isCounted).find(({ key }) => key === lineKey),
  )
  const best = markBest(
    outcomes.map(({ totalTHB }, index) => ownLines[index] && Number(totalTHB)),
    'lower',
  )
  const row = (key: 'wholeTotal' | 'thisLine', cells: ComparisonRow['cells']): ComparisonRow => ({
    key,
    label: words[key],
    help: null,
    differs: true,
    cells,
  })
  const rows = [
    row(
      'wholeTotal',
      outcomes.map(({ totalTHB }, index) => {
        const change = new Exact(totalTHB).minus(priced.totalTHB)
        return {
          text: `${formatPrice(totalTHB)}\n${index === 0 ? words.current : (change.gte(0) ? '+' : '') + formatPrice(change)}`,
          isBest: best[index],
        }
      }),
    ),
    row(
      'thisLine',
      ownLines.map((own) => {
        return {
          text: own
            ? `${formatPrice(own.totalTHB)}\n${formatQuantity(own.qty)} ${unitLabel(own.unit, language, own.qty)}`
            : null,
          isBest: false,
        }
      }),
    ),
  ]

  function choose(product: Product): void {
    offerProduct(source, product)
    reselect(() => using(product))
    stack.goBack()
  }

  function pick(product: Product): void {
    setAdded([product, ...added])
    setPicking(false)
  }

  const buttons = products.map((product, index) => (
    <Button
      key={product.id}
      tight
      variant={index ? 'filled' : 'outlined'}
      label={index ? words.choose : words.current}
      spoken={index ? words.chooseNamed(product.name) : undefined}
      onPress={() => choose(product)}
    />
  ))
  return (
    <PageFrame compact title={NEEDS[line.need].label[language]} footer={<Row>{buttons}</Row>}>
      <ComparisonTable products={products} leadingRows={rows}>
        <Menu>
          <MenuRow
            icon="add"
            label={words.more}
            hint={words.moreHint}
            onPress={() => setPicking(true)}
          />
        </Menu>
      </ComparisonTable>
      {isPicking && (
        <ChoicesSheet
          need={line.need}
          shown={products}
          onPick={pick}
          onClose={() => setPicking(false)}
        />
      )}
    </PageFrame>
  )
}

export function SwapScreen({ route }: RouteProps<'MaterialSwap'>): ReactNode {
  const { line, ...source } = route.params
  return (
    <FetchedScreen
      compact
      skeleton={<TableSkeleton count={3} />}
      title={useWords('materials').swap.action}
      query={useMaterialSheet(source)}
    >
      {(sheet) => <Swap source={source} sheet={sheet} lineKey={line} />}
    </FetchedScreen>
  )
}
