import type { Language } from '../common'
import type { Product } from '../wire/products'
import { shownSpecKeys, specLabel, specText } from './specs'

export interface FamilyAxis {
  /** Null where only their names tell the members apart. */
  label: string | null
  /** The product to switch to for each value. One of them is the product shown. */
  options: { label: string; product: Product }[]
}

/** The fewest specifications, such as size and colour, by which to switch within a family. */
export function familyAxes(shown: Product, family: Product[], language: Language): FamilyAxis[] {
  const variety = (keys: string[]): number =>
    new Set(family.map(({ specs }) => keys.map((key) => specs[key]).join('\n'))).size
  const keys: string[] = []
  for (const key of shownSpecKeys(family))
    if (
      family.every(({ specs }) => Object.hasOwn(specs, key)) &&
      variety([...keys, key]) > variety(keys)
    )
      keys.push(key)
  if (variety(keys) < family.length)
    return [{ label: null, options: family.map((product) => ({ label: product.name, product })) }]

  const likeness = ({ specs }: Product): number =>
    keys.filter((key) => specs[key] === shown.specs[key]).length
  return keys.map((key) => ({
    label: specLabel(key, language),
    options: [...new Set(family.map(({ specs }) => specs[key]))]
      .sort((a, b) => Number(a) - Number(b) || 0)
      .map((value) => ({
        label: specText(shown.category, key, value, language),
        product: family
          .filter(({ specs }) => specs[key] === value)
          .sort((a, b) => likeness(b) - likeness(a))[0],
      })),
  }))
}
