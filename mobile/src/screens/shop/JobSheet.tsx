import {
  calculatorFor,
  describeJobPart,
  formatPrice,
  planJob,
  sumExact,
  type Calculator,
  type JobPart,
  type Product,
} from '@saoek/domain'
import { useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Banner } from '../../components/Banner'
import { Button } from '../../components/Button'
import { Checkbox } from '../../components/Checkbox'
import { Fetched } from '../../components/Fetched'
import { FieldRow } from '../../components/FieldRow'
import { Column, Divider, Row } from '../../components/Layout'
import { Segments } from '../../components/Segments'
import { Sheet } from '../../components/Sheet'
import { RowsSkeleton } from '../../components/Skeleton'
import { Text } from '../../components/Text'
import { TextField } from '../../components/TextField'
import { Toggle } from '../../components/Toggle'
import { useLargeText } from '../../components/useRoom'
import { useAddToCart } from '../../hooks/cart'
import { useRelatedProducts } from '../../hooks/products'
import { useLanguage, useWords } from '../../i18n'
import { space } from '../../theme'
import { StockTag } from './Price'
import { Thumb } from './Thumb'
import { useJobForm } from './useJobForm'

interface JobSheetProps {
  product: Product
  onClose: () => void
}

function PartRow({
  part,
  isWanted,
  onChange,
}: {
  part: JobPart
  isWanted: boolean
  onChange: (isWanted: boolean) => void
}): ReactNode {
  const language = useLanguage()
  const large = useLargeText()
  const [{ product: first }] = part.packs
  const cost = (
    <Text strong color={isWanted ? 'text' : 'faint'}>
      {formatPrice(part.costTHB)}
    </Text>
  )
  return (
    <>
      <Divider />
      <Row top style={styles.part} testID="job-part">
        <Checkbox label={first.name} checked={isWanted} onChange={onChange} />
        {!large && <Thumb of={first} size={44} />}
        <Column gap="none" grow>
          {part.packs.map(({ product, qty }) => (
            <View key={product.id}>
              <Text variant="caption" strong>
                {product.name}
              </Text>
              <StockTag product={product} below={qty} />
            </View>
          ))}
          <Text variant="caption" color="second">
            {describeJobPart(part, language)}
          </Text>
          {large && cost}
        </Column>
        {!large && cost}
      </Row>
    </>
  )
}

function Job({
  product,
  calculator,
  onClose,
}: JobSheetProps & { calculator: Calculator }): ReactNode {
  const { job: words, room } = useWords('shop')
  const addToCart = useAddToCart()
  const query = useRelatedProducts(product)
  const { draft, fields, input, change } = useJobForm(product, calculator)
  const [unwanted, setUnwanted] = useState<JobPart['need'][]>([])
  const parts = input ? planJob(product, input, query.data) : []
  const wanted = parts.filter(({ need }) => !unwanted.includes(need))
  const lines = wanted.flatMap(({ packs }) =>
    packs.map((pack) => ({ productId: pack.product.id, qty: pack.qty })),
  )
  const surfaces = Object.fromEntries(
    calculator.surfaces.map((surface) => [surface, words.surfaces[surface]]),
  ) as typeof words.surfaces
  return (
    <Sheet
      title={words.title}
      onClose={onClose}
      footer={
        <Button
          icon="cart-outline"
          label={words.addAll(formatPrice(sumExact(wanted.map(({ costTHB }) => costTHB))))}
          disabled={lines.length === 0 || !query.data}
          busy={addToCart.isPending}
          onPress={() => addToCart.mutate(lines, { onSuccess: onClose })}
        />
      }
    >
      {calculator.surfaces.length > 1 && (
        <Segments
          options={surfaces}
          value={draft.surface}
          onChange={(surface) => change({ surface })}
        />
      )}
      <FieldRow>
        {fields.map(({ name, error }) => (
          <TextField
            key={name}
            label={words.figures[name]}
            suffix={words.units[name]}
            error={error}
            inputMode="decimal"
            selectTextOnFocus
            value={String(draft[name])}
            onChangeText={(text) => change({ [name]: text })}
          />
        ))}
      </FieldRow>
      {product.category === 'tiles' && (
        <Toggle
          label={room.wet}
          hint={room.wetHint}
          value={draft.isWet}
          onChange={(isWet) => change({ isWet })}
        />
      )}
      {parts.length === 0 ? (
        <Banner
          tone={input ? 'amber' : 'grey'}
          message={input ? words.nothingToCover : words.waiting}
        />
      ) : (
        parts.map((part) => (
          <PartRow
            key={part.need ?? product.id}
            part={part}
            isWanted={wanted.includes(part)}
            onChange={(isWanted) =>
              setUnwanted(
                isWanted ? unwanted.filter((need) => need !== part.need) : [...unwanted, part.need],
              )
            }
          />
        ))
      )}
      <Fetched query={query} skeleton={<RowsSkeleton rows={2} />}>
        {() => null}
      </Fetched>
    </Sheet>
  )
}

/** Works out the packs for a surface, with all that goes with them, and adds them in one tap. */
export function JobSheet(props: JobSheetProps): ReactNode {
  const calculator = calculatorFor(props.product)
  return calculator && <Job {...props} calculator={calculator} />
}

const styles = StyleSheet.create({
  part: { marginLeft: -space.md },
})
