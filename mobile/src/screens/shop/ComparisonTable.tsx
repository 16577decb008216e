import { comparisonRows, type ComparisonRow, type Product } from '@saoek/domain'
import { memo, useDeferredValue, useState, type ReactNode } from 'react'
import { ScrollView, View } from 'react-native'
import { ComparisonGrid, ComparisonSkeleton } from '../../components/ComparisonGrid'
import { Icon } from '../../components/Icon'
import { Column } from '../../components/Layout'
import { Bone } from '../../components/Skeleton'
import { Tap } from '../../components/Tap'
import { Text } from '../../components/Text'
import { Toggle } from '../../components/Toggle'
import { useLanguage, useWords } from '../../i18n'
import { makeStyles, radius, space, useContentBox } from '../../theme'
import { useOpenProduct } from './ProductCard'
import { Thumb } from './Thumb'

interface ComparisonTableProps {
  products: Product[]
  /** Stand first, and stay when only differences are shown. */
  leadingRows: ComparisonRow[]
  onRemove?: (product: Product) => void
  /** Scrolls with the rows, above them. */
  children?: ReactNode
}

const thumbSizeAmong = (count: number): number => (count > 3 ? 56 : 68)

export function TableSkeleton({ count }: { count: number }): ReactNode {
  const size = thumbSizeAmong(count)
  return <ComparisonSkeleton count={count} head={<Bone width={size} height={size} />} />
}

const TableRows = memo(function TableRows({
  products,
  leadingRows,
  onlyDifferences,
}: ComparisonTableProps & { onlyDifferences: boolean }): ReactNode {
  const rows = comparisonRows(products, useLanguage()).filter(
    ({ differs }) => differs || !onlyDifferences,
  )
  return <ComparisonGrid columns={products} rows={[...leadingRows, ...rows]} />
})

export function ComparisonTable({
  products,
  leadingRows,
  onRemove,
  children,
}: ComparisonTableProps): ReactNode {
  const styles = useStyles()
  const words = useWords('shop').compare
  const { removeNamed } = useWords('common')
  const open = useOpenProduct()
  const sides = { paddingHorizontal: useContentBox().margin }
  const [onlyDifferences, setOnlyDifferences] = useState(false)
  const narrowed = useDeferredValue(onlyDifferences)
  return (
    <>
      <View style={[styles.heads, sides]} testID="compare-heads">
        {products.map((product) => (
          <Column key={product.id} grow>
            <Tap onPress={() => open(product)} style={styles.head}>
              <Thumb of={product} size={thumbSizeAmong(products.length)} />
              <Text variant="tag" align="center" numberOfLines={3} maxFontSizeMultiplier={1.3}>
                {product.name}
              </Text>
            </Tap>
            {onRemove && (
              <Tap
                label={removeNamed(product.name)}
                onPress={() => onRemove(product)}
                style={styles.remove}
              >
                <View style={styles.cross}>
                  <Icon name="close" size={14} color="page" />
                </View>
              </Tap>
            )}
          </Column>
        ))}
      </View>
      <ScrollView tabIndex={0} contentContainerStyle={[styles.scroll, sides]}>
        {children}
        <Toggle label={words.differences} value={onlyDifferences} onChange={setOnlyDifferences} />
        <TableRows products={products} leadingRows={leadingRows} onlyDifferences={narrowed} />
      </ScrollView>
    </>
  )
}

const useStyles = makeStyles(({ colors }) => ({
  heads: {
    flexDirection: 'row',
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderColor: colors.outline,
  },
  head: { alignItems: 'center', gap: space.xs, paddingHorizontal: space.xs, paddingTop: space.xs },
  remove: {
    position: 'absolute',
    top: -14,
    left: '50%',
    marginLeft: 8,
    alignItems: 'center',
    justifyContent: 'center',
  },
  cross: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.capsule,
    borderWidth: 2,
    borderColor: colors.page,
    backgroundColor: colors.second,
  },
  scroll: { paddingVertical: space.md, gap: space.sm },
}))
