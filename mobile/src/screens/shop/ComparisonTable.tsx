import { comparisonRows, type ComparisonRow, type Product } from '@saoek/domain'
import { memo, useDeferredValue, useState, type ReactNode } from 'react'
import { ScrollView, View } from 'react-native'
import { Card } from '../../components/Card'
import { Icon } from '../../components/Icon'
import { Column, Row } from '../../components/Layout'
import { RoundButton } from '../../components/RoundButton'
import { Tap } from '../../components/Tap'
import { Text } from '../../components/Text'
import { Toggle } from '../../components/Toggle'
import { useLanguage, useWords } from '../../i18n'
import { makeStyles, space, useContentBox } from '../../theme'
import { useOpenProduct } from './ProductCard'
import { Thumb } from './Thumb'

interface ComparisonTableProps {
  products: Product[]
  /** Stand first, and stay when only differences are shown. A cell's second line is a note. */
  leadingRows: ComparisonRow[]
  onRemove?: (product: Product) => void
  /** Scrolls with the rows, above them. */
  children?: ReactNode
}

interface RowProps {
  row: ComparisonRow
  products: Product[]
}

/** Sentences are too long for a column, so each product's stand under its name. */
function Lists({ row, products }: RowProps): ReactNode {
  const styles = useStyles()
  return row.cells.map(({ text }, index) => (
    <View key={products[index].id} style={styles.list}>
      <Text variant="caption" strong>
        {products[index].name}
      </Text>
      <Text variant="caption" color="second">
        {text?.replace(/^/gm, '• ') ?? '–'}
      </Text>
    </View>
  ))
}

/** Its label spans the columns, so that four of them fit a small phone with nothing off the side. */
function TableRow({ row, products }: RowProps): ReactNode {
  const styles = useStyles()
  const { best } = useWords('shop').compare
  return (
    <View testID={`compare-${row.key}`}>
      <View style={styles.label}>
        <Text variant="caption" strong role="heading" aria-level={3}>
          {row.label}
        </Text>
        {row.cells.some(({ isBest }) => isBest) && !!row.help && (
          <Text variant="caption" color="second">
            {row.help}
          </Text>
        )}
      </View>
      {row.key === 'includes' ? (
        <Lists row={row} products={products} />
      ) : (
        <View style={styles.columns}>
          {row.cells.map(({ text, isBest }, index) => {
            const [value, ...notes] = (text ?? '–').split('\n')
            return (
              <View
                key={products[index].id}
                accessible
                role="group"
                aria-label={[products[index].name, text ?? '–', isBest ? best : ''].join(', ')}
                style={[styles.cell, index > 0 && styles.divided, isBest && styles.best]}
              >
                <Text
                  variant="caption"
                  strong={isBest}
                  align="center"
                  color={isBest ? 'green' : 'text'}
                >
                  {value}
                </Text>
                {notes.map((note) => (
                  <Text key={note} variant="caption" color="second" align="center">
                    {note}
                  </Text>
                ))}
                {isBest && (
                  <Row gap="xs" style={styles.mark}>
                    <Icon name="checkmark-circle" size={14} color="green" />
                    <Text variant="tag" color="green">
                      {best}
                    </Text>
                  </Row>
                )}
              </View>
            )
          })}
        </View>
      )}
    </View>
  )
}

const TableRows = memo(function TableRows({
  products,
  leadingRows,
  onlyDifferences,
}: ComparisonTableProps & { onlyDifferences: boolean }): ReactNode {
  const rows = comparisonRows(products, useLanguage()).filter(
    ({ differs }) => differs || !onlyDifferences,
  )
  return (
    <Card flush>
      {[...leadingRows, ...rows].map((row) => (
        <TableRow key={row.key} row={row} products={products} />
      ))}
    </Card>
  )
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
      <View style={[styles.columns, styles.heads, sides]} testID="compare-heads">
        {products.map((product) => (
          <Column key={product.id} grow>
            <Tap onPress={() => open(product)} style={styles.head}>
              <Thumb of={product} size={products.length > 3 ? 56 : 68} />
              <Text variant="tag" align="center" numberOfLines={3} maxFontSizeMultiplier={1.3}>
                {product.name}
              </Text>
            </Tap>
            {onRemove && (
              <RoundButton
                variant="bare"
                icon="close-circle"
                label={removeNamed(product.name)}
                onPress={() => onRemove(product)}
                style={styles.remove}
              />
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
  columns: { flexDirection: 'row' },
  heads: { paddingVertical: space.sm, borderBottomWidth: 1, borderColor: colors.outline },
  head: { alignItems: 'center', gap: space.xs, paddingHorizontal: space.xs, paddingTop: space.xs },
  remove: { position: 'absolute', top: -14, left: '50%', marginLeft: 8 },
  scroll: { paddingVertical: space.md, gap: space.sm },
  label: { paddingHorizontal: space.md, paddingVertical: 6, backgroundColor: colors.inset },
  cell: { flex: 1, justifyContent: 'center', paddingHorizontal: 2, paddingVertical: 10 },
  list: { paddingHorizontal: space.md, paddingVertical: space.sm },
  divided: { borderLeftWidth: 1, borderColor: colors.outline },
  best: { backgroundColor: colors.greenTint },
  mark: { justifyContent: 'center' },
}))
