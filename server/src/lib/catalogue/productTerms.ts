import {
  productCategoryLabel,
  specDefinition,
  specLabel,
  specText,
  type Language,
  type StockedProduct,
} from '@saoek/domain'
import { isFigure, isThai, Lexicon, remembering, runsOf, thaiWordsOf, tsqueryOf } from '../search'
import { DESCRIPTIVE_WORDS, TRADE_WORDS } from './tradeWords'

export const productLexicon = new Lexicon([...TRADE_WORDS, ...DESCRIPTIVE_WORDS])

/** The concepts that say what a product is or is for, as a colour or a size does not. */
const THINGS = new Set(TRADE_WORDS.flatMap(([name]) => productLexicon.keywordsOf(name)))

const LANGUAGES: Language[] = ['en', 'th']
const MOST_TERMS = 1500

/** What a specification says about a product's use, in words that buyers search by. */
const IMPLIED: Record<string, string> = {
  'slip:R10': 'anti-slip bathroom floor',
  'slip:R11': 'anti-slip bathroom outdoor carport floor',
  'slip:R12': 'anti-slip outdoor carport floor',
  'slip:R13': 'anti-slip outdoor carport floor',
  'surface:wall': 'bathroom kitchen',
  'type:gypsum': 'ceiling',
  'type:cementitious': 'bathroom',
  'type:metal_sheet': 'roof',
}

const read = remembering((text) => ({
  terms: productLexicon.termsOf(text),
  keywords: productLexicon.keywordsOf(text),
}))

const readSpec = remembering((entry) => {
  const [category, key, value] = entry.split('\0')
  if (value === 'no' || key === 'installs' || key.startsWith('includes_')) return []
  const isNumber = specDefinition(key)?.type === 'number'
  const texts = isNumber
    ? [value]
    : LANGUAGES.map((language) =>
        value === 'yes' ? specLabel(key, language) : specText(category, key, value, language),
      )
  return [...texts, IMPLIED[`${key}:${value}`] ?? ''].flatMap((text) => read(text).terms)
})

const skuTerm = (text: string): string => `=${runsOf(text).join('').slice(0, 100).toWellFormed()}`

/**
 * A product as a `tsvector` literal. Weight A is for what both its category and its name or type
 * call it, B for its type and the head of its Thai name, and C for the rest of its names.
 */
export function productVector({
  sku,
  kind,
  category,
  nameEn,
  nameTh,
  brand,
  specs,
}: StockedProduct): string {
  const names = [nameTh ?? '', nameEn ?? '']
  const [thaiWords, englishWords] = names.map((name) => productLexicon.keywordsOf(name))
  const named = [...thaiWords, ...englishWords]
  const typed = specs.type
    ? LANGUAGES.flatMap(
        (language) => read(specText(category, 'type', specs.type, language)).keywords,
      )
    : []
  const shelf = LANGUAGES.map((language) => read(productCategoryLabel(category, language)))
  // A category holds unlike things, so it only speaks for a product that says nothing of itself.
  const isVague = !specs.type && !named.some((word) => THINGS.has(word))
  const shelfWords = shelf.flatMap(({ keywords }) => keywords)

  const weights = new Map<string, string>()
  const weigh = (weight: string, terms: string[]): void =>
    terms.forEach((term) => weights.has(term) || weights.set(term, weight))
  weigh(':1A', [
    skuTerm(sku),
    ...shelfWords.filter((word) => isVague || named.includes(word) || typed.includes(word)),
  ])
  weigh(':1B', [...typed, ...thaiWords.slice(0, 1)])
  weigh(':1C', named)
  for (const text of [...names, sku]) weigh('', productLexicon.termsOf(text))
  for (const [key, value] of Object.entries(specs))
    weigh('', readSpec(`${category}\0${key}\0${value}`))
  weigh('', read(`${brand ?? ''} ${kind === 'service' ? kind : ''}`).terms)
  if (isVague || kind === 'service')
    weigh(
      '',
      shelf.flatMap(({ terms }) => terms),
    )
  return [...weights]
    .slice(0, MOST_TERMS)
    .map(([term, weight]) => `'${term}'${weight}`)
    .join(' ')
}

export function spellingsIn({ nameEn, nameTh, brand }: StockedProduct): string[] {
  return runsOf([nameEn, nameTh, brand].join(' '))
    .flatMap((run) => (isThai(run) ? [run, ...thaiWordsOf(run)] : run))
    .filter((word) => word.length > 1 && word.length <= 24 && !isFigure(word))
}

export type SearchManner = 'whole' | 'unfinished' | 'partial'

/** `match` finds the products and `rank` orders them. Both are `tsquery` literals. */
export function productSearch(
  typed: string,
  manner: SearchManner,
): { match: string; rank: string } {
  const clauses = productLexicon.clausesOf(typed, manner === 'unfinished')
  const sku = [[skuTerm(typed)]]
  const words =
    manner === 'partial'
      ? tsqueryOf(
          clauses.filter(([[term]]) => THINGS.has(term)),
          '|',
        )
      : tsqueryOf(clauses)
  return {
    match: [tsqueryOf([sku]), words].filter(Boolean).join('|'),
    rank: tsqueryOf([sku, ...clauses.map(([[term]]) => [[term]])], '|'),
  }
}
