import {
  productCategoryLabel,
  specDefinition,
  specLabel,
  specText,
  type Language,
  type StockedProduct,
} from '@saoek/domain'
import {
  isFigure,
  isThai,
  Lexicon,
  remembering,
  runsOf,
  thaiWordsOf,
  tsqueryOf,
  type Clause,
} from '../search'
import { DESCRIPTIVE_WORDS, TRADE_WORDS } from './tradeWords'

export const productLexicon = new Lexicon([...TRADE_WORDS, ...DESCRIPTIVE_WORDS])

/** The concepts that say what a product is or is for, as a colour or a size does not. */
const THINGS = new Set(TRADE_WORDS.flatMap(([name]) => productLexicon.read(name).keywords))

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
  'type:primer': 'paint',
  'type:enamel': 'paint',
  'type:acrylic': 'roof leak',
  'type:polyurethane': 'roof leak',
  'diameter_mm:6': '2 หุน',
  'diameter_mm:9': '3 หุน',
  'diameter_mm:12': '4 หุน',
}

const read = remembering((text) => productLexicon.read(text))

const readSpec = remembering((entry) => {
  const [category, key, value] = entry.split('\0')
  if (value === 'no' || key === 'installs' || key.startsWith('includes_')) return []
  const isNumber = specDefinition(key)?.type === 'number'
  const texts = isNumber
    ? [value]
    : LANGUAGES.map((language) =>
        value === 'yes' ? specLabel(key, language) : specText(category, key, value, language),
      )
  return [
    ...new Set([...texts, IMPLIED[`${key}:${value}`] ?? ''].flatMap((text) => read(text).terms)),
  ]
})

const skuTerm = (text: string): string => `=${runsOf(text).join('').slice(0, 100).toWellFormed()}`

/**
 * A product as a `tsvector` literal. Weight A is for what both its category and its name or type
 * call it, B for its type and the head of its Thai name, and C for the rest of its names.
 * The words of its names and brand are added to `runsSeen`.
 */
export function productVector(product: StockedProduct, runsSeen: Set<string>): string {
  const { sku, kind, category, brand, specs } = product
  const [thai, english] = [product.nameTh, product.nameEn].map((name) =>
    productLexicon.read(name ?? ''),
  )
  const maker = read(`${brand ?? ''} ${kind === 'service' ? kind : ''}`)
  const shelf = read(
    LANGUAGES.map((language) => productCategoryLabel(category, language)).join(' '),
  )
  const typed = read(
    LANGUAGES.map((language) => specText(category, 'type', specs.type ?? '', language)).join(' '),
  ).keywords
  const named = thai.keywords.concat(english.keywords)
  // A category holds unlike things, so it only speaks for a product that says nothing of itself.
  const isVague = !specs.type && !named.some((word) => THINGS.has(word))

  const written = new Set<string>()
  let vector = ''
  function write(terms: string[], weight = ''): void {
    for (const term of terms)
      if (written.size < MOST_TERMS && !written.has(term)) {
        written.add(term)
        vector += `'${term}'${weight} `
      }
  }
  write(
    [
      skuTerm(sku),
      ...shelf.keywords.filter((word) => isVague || named.includes(word) || typed.includes(word)),
    ],
    ':1A',
  )
  write(typed.concat(thai.keywords.slice(0, 1)), ':1B')
  write(named, ':1C')
  for (const { terms, runs } of [thai, english, maker]) {
    write(terms)
    for (const run of runs) runsSeen.add(run)
  }
  write(productLexicon.termsOf(sku))
  for (const key in specs) write(readSpec(`${category}\0${key}\0${specs[key]}`))
  if (isVague || kind === 'service') write(shelf.terms)
  return vector
}

export function spellingsIn(runs: Set<string>): string[] {
  const words = [...runs].flatMap((run) => (isThai(run) ? [run, ...thaiWordsOf(run)] : run))
  return [...new Set(words)].filter(
    (word) => word.length > 1 && word.length <= 24 && !isFigure(word),
  )
}

export const SEARCH_MANNERS = ['whole', 'unfinished', 'head', 'partial'] as const

const thingsIn = (typed: string): Clause[] =>
  productLexicon.clausesOf(typed).filter(([[term]]) => THINGS.has(term))

/** What is wanted, as against what it is for: Thai names it first, and English last. */
function headOf(typed: string): Clause[] {
  const things = thingsIn(typed.split(/ (?:for|with) /)[0])
  return runsOf(typed).some(isThai) ? things.slice(0, 1) : things.slice(-1)
}

/** `match` finds the products and `rank` orders them. Both are `tsquery` literals. */
export function productSearch(
  typed: string,
  manner: (typeof SEARCH_MANNERS)[number],
): { match: string; rank: string } {
  const clauses = productLexicon.clausesOf(typed, manner === 'unfinished')
  const sku = [[skuTerm(typed)]]
  const words =
    manner === 'partial'
      ? tsqueryOf(thingsIn(typed), '|')
      : tsqueryOf(manner === 'head' ? headOf(typed) : clauses)
  return {
    match: [tsqueryOf([sku]), words].filter(Boolean).join('|'),
    rank: tsqueryOf([sku, ...clauses.map(([[term]]) => [[term]])], '|'),
  }
}
