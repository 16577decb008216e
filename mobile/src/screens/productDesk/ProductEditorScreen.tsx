'use no memo'
import {
  formatForField,
  groupDigits,
  measureLabel,
  PRODUCT_CATEGORIES,
  productCategoryLabel,
  ProductFields,
  SELLING_UNITS,
  unitLabel,
  type StockedProduct,
} from '@saoek/domain'
import { useState, type ReactNode } from 'react'
import { useController, useFormState, useWatch } from 'react-hook-form'
import { z } from 'zod'
import { Card } from '../../components/Card'
import { FetchedForm } from '../../components/FetchedForm'
import { FieldRow } from '../../components/FieldRow'
import { FormChoices, FormText, FormToggle } from '../../components/FormFields'
import { FormPage } from '../../components/FormPage'
import { FormUploads } from '../../components/FormUploads'
import { Section } from '../../components/Section'
import { useCheckedForm } from '../../hooks/forms'
import { useSaveProduct, useStockedProduct } from '../../hooks/productDesk'
import { useShelves } from '../../hooks/products'
import { useLanguage, useWords } from '../../i18n'
import type { RouteProps } from '../../navigation/routes'
import { SpecFields } from './SpecFields'

const EditorFields = ProductFields.extend({
  weightKg: z.preprocess((typed: string) => typed.trim() || null, ProductFields.shape.weightKg),
})

function valuesOf(product: StockedProduct | undefined): z.input<typeof EditorFields> {
  const text = (field: keyof StockedProduct): string => String(product?.[field] ?? '')
  return {
    sku: text('sku'),
    nameTh: text('nameTh'),
    nameEn: text('nameEn'),
    brand: text('brand'),
    family: text('family'),
    category: text('category'),
    priceTHB: product ? formatForField(product.priceTHB) : '',
    weightKg: text('weightKg'),
    stock: text('stock') || '0',
    unit: product?.unit ?? 'piece',
    kind: product?.kind ?? 'material',
    active: product?.active ?? true,
    specs: product?.specs ?? {},
    pictureIds: product?.pictures.map(({ id }) => id) ?? [],
  }
}

function Editor({ product }: { product?: StockedProduct }): ReactNode {
  const words = useWords('productDesk')
  const { kinds } = useWords('shop')
  const language = useLanguage()
  const [isUploading, setUploading] = useState(false)
  const form = useCheckedForm(EditorFields, valuesOf(product))
  const { control } = form
  const { dirtyFields, errors } = useFormState({ control })
  const [kind, category] = useWatch({ control, name: ['kind', 'category'] })
  const { value: specs = {}, onChange: setSpecs } = useController({ control, name: 'specs' }).field
  const save = useSaveProduct(product?.id, Object.keys(dirtyFields))

  const known = Object.entries(PRODUCT_CATEGORIES).map(([id, definition]) => ({
    kind: definition.kind,
    category: id,
  }))
  const shelves = [...known, ...(useShelves().data ?? []), ...(product ? [product] : [])].filter(
    (shelf) => shelf.kind === kind,
  )
  const categories = Object.fromEntries(
    shelves.map((shelf) => [shelf.category, productCategoryLabel(shelf.category, language)]),
  )
  const units = Object.fromEntries(
    [...Object.keys(SELLING_UNITS), product?.unit ?? 'piece'].map((unit) => [
      unit,
      unitLabel(unit, language),
    ]),
  )
  const bound = <Name extends keyof typeof words.fields>(
    name: Name,
  ): { control: typeof control; name: Name; label: string } => ({
    control,
    name,
    label: words.fields[name],
  })
  return (
    <FormPage
      title={product ? words.edit : words.add}
      form={form}
      change={save}
      waiting={isUploading}
    >
      <Card>
        <FormText {...bound('sku')} autoCapitalize="characters" autoCorrect={false} />
        <FormText {...bound('nameTh')} />
        <FormText {...bound('nameEn')} />
        <FormText {...bound('priceTHB')} inputMode="decimal" suffix="฿" />
        {kind === 'material' && (
          <FieldRow>
            <FormText
              {...bound('stock')}
              inputMode="numeric"
              hint={product?.held ? words.held(groupDigits(product.held)) : undefined}
            />
            <FormText
              {...bound('weightKg')}
              inputMode="decimal"
              suffix={measureLabel('kg', language)}
            />
          </FieldRow>
        )}
        <FormToggle {...bound('active')} />
        <FormUploads
          {...bound('pictureIds')}
          purpose="public"
          onBusyChange={setUploading}
          initial={product?.pictures.map((picture) => ({
            ...picture,
            name: product.sku,
            contentType: 'image/jpeg',
          }))}
        />
      </Card>
      <Card>
        <FormChoices {...bound('kind')} options={kinds} />
        <FormChoices {...bound('category')} options={categories} />
        <FormChoices {...bound('unit')} options={units} />
        <FormText {...bound('brand')} optional />
        <FormText {...bound('family')} optional hint={words.familyHint} />
      </Card>
      <Section title={words.specs}>
        <Card>
          <SpecFields
            category={category}
            specs={specs}
            errorOf={(key) => errors.specs?.[key]?.message}
            onChange={setSpecs}
          />
        </Card>
      </Section>
    </FormPage>
  )
}

function StoredEditor({ id }: { id: string }): ReactNode {
  return (
    <FetchedForm title={useWords('productDesk').edit} query={useStockedProduct(id)}>
      {(product) => <Editor product={product} />}
    </FetchedForm>
  )
}

export function ProductEditorScreen({ route }: RouteProps<'OpsProduct'>): ReactNode {
  return route.params?.id ? <StoredEditor id={route.params.id} /> : <Editor />
}
