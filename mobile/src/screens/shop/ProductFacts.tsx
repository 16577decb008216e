import {
  familyAxes,
  serviceInclusions,
  shownSpecKeys,
  specDefinition,
  specLabel,
  specText,
  type Product,
} from '@saoek/domain'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Card } from '../../components/Card'
import { Choices } from '../../components/Choices'
import { Icon } from '../../components/Icon'
import { Row } from '../../components/Layout'
import { Line } from '../../components/Line'
import { Menu } from '../../components/Menu'
import { Section } from '../../components/Section'
import { Text } from '../../components/Text'
import { primeProduct } from '../../hooks/products'
import { useLanguage, useWords } from '../../i18n'
import { useStack } from '../../navigation/hooks'
import { space } from '../../theme'

const SELF_EVIDENT = [
  'type',
  'colour',
  'size_cm',
  'material',
  'pieces',
  'pack_kg',
  'thickness_mm',
  'warranty_years',
]

export function FamilySwitch({
  product,
  family,
}: {
  product: Product
  family: Product[]
}): ReactNode {
  const words = useWords('shop').detail
  const stack = useStack()

  function show(id: string): void {
    family.filter((member) => member.id === id).forEach(primeProduct)
    stack.setParams({ id })
  }

  return familyAxes(product, family, useLanguage()).map(({ label, options }) => (
    <Choices
      key={label}
      label={label ?? words.options}
      options={Object.fromEntries(options.map((option) => [option.product.id, option.label]))}
      value={product.id}
      onChange={show}
    />
  ))
}

export function Inclusions({ product }: { product: Product }): ReactNode {
  const words = useWords('shop').detail
  const items = serviceInclusions(product.specs, useLanguage())
  if (items.length === 0) return null
  return (
    <Section title={words.includes}>
      <Card>
        {items.map((item) => (
          <Row key={item}>
            <Icon name="checkmark-circle" color="green" />
            <Text grow>{item}</Text>
          </Row>
        ))}
      </Card>
    </Section>
  )
}

export function Specifications({ product }: { product: Product }): ReactNode {
  const words = useWords('shop').detail
  const language = useLanguage()
  const keys = shownSpecKeys([product])
  if (keys.length === 0) return null
  return (
    <Section title={words.specs}>
      <Menu>
        {keys.map((key) => {
          const help = SELF_EVIDENT.includes(key) ? undefined : specDefinition(key)?.help[language]
          return (
            <View key={key} style={styles.spec}>
              <Line
                label={specLabel(key, language)}
                value={specText(product.category, key, product.specs[key], language)}
              />
              {!!help && (
                <Text variant="caption" color="faint">
                  {help}
                </Text>
              )}
            </View>
          )
        })}
      </Menu>
    </Section>
  )
}

const styles = StyleSheet.create({ spec: { paddingHorizontal: space.lg, paddingVertical: 10 } })
