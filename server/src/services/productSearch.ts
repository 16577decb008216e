import {
  readProductCategory,
  specText,
  type Language,
  type Product,
  type ProductKind,
  type ProductPage,
  type ProductQuery,
} from '@saoek/domain'
import { z } from 'zod'
import { countFacets } from '../lib/catalogue/facetCounts'
import { productLexicon, productSearch, SEARCH_MANNERS } from '../lib/catalogue/productTerms'
import type { Db } from '../lib/db'
import { readCursor, writeCursor } from '../lib/paging'
import { foldText, onOtherLayout, respell } from '../lib/search'
import {
  findListings,
  findSpellings,
  type ListingRequest,
  type Listings,
} from '../models/productListings'

/** One way to take what was typed. */
const Reading = z.object({ text: z.string(), manner: z.enum(SEARCH_MANNERS) })
type Reading = z.infer<typeof Reading>

const Position = z.object({
  after: z.tuple([z.string().regex(/^-?\d{1,15}(\.\d\d)?$/), z.string().regex(/^\d{1,15}$/)]),
  total: z.int(),
  reading: Reading.optional(),
})

const MOST_SUGGESTED = 4

async function* secondReadings(db: Db, text: string): AsyncGenerator<Reading> {
  yield { text, manner: 'unfinished' }
  const retyped = onOtherLayout(text)
  const mayBeRetyped = /[\p{L}\p{M}]{3}/u.test(retyped) && /\p{L}/u.test(text)
  if (mayBeRetyped) yield { text: retyped, manner: 'whole' }
  const known = new Set([...productLexicon.words, ...(await findSpellings(db))])
  const respelled = respell(text, known)
  yield { text: respelled, manner: 'whole' }
  if (mayBeRetyped) yield { text: respell(retyped, known), manner: 'whole' }
  yield { text: respelled, manner: 'head' }
  yield { text: respelled, manner: 'partial' }
}

/** Takes the words as typed, and only if no product at all has them tries other readings. */
async function searchListings(
  db: Db,
  request: ListingRequest,
  first: Reading,
): Promise<Listings & { reading: Reading }> {
  const run = async (
    reading: Reading,
    asked = request,
  ): Promise<Listings & { reading: Reading }> => ({
    ...(await findListings(db, { ...asked, search: productSearch(reading.text, reading.manner) })),
    reading,
  })
  const found = await run(first)
  if (found.total > 0) return found
  const isNarrowed = request.kind || request.category || request.filter.length > 0
  const everywhere = { ...request, kind: undefined, category: undefined, filter: [], facets: false }
  if (isNarrowed && (await run(first, everywhere)).total > 0) return found
  for await (const reading of secondReadings(db, first.text)) {
    const other = await run(reading)
    if (other.total > 0) return other
  }
  return found
}

/** A `ProductPage` as JSON text. */
export async function productPageJson(
  db: Db,
  { q, cursor, ...query }: ProductQuery,
  language: Language,
): Promise<string> {
  const scope = [q, query.kind, query.category, query.filter, query.sort]
  const position = cursor ? readCursor(cursor, scope, Position) : undefined
  const category = query.category && readProductCategory(query.category)
  const request = { ...query, category, language, after: position?.after }
  const carried = position?.reading
  const { cards, end, groups, reading, ...found } =
    q && !position
      ? await searchListings(db, request, { text: q, manner: 'whole' })
      : {
          ...(await findListings(db, {
            ...request,
            search: carried && productSearch(carried.text, carried.manner),
          })),
          reading: carried,
        }
  const total = position?.total ?? found.total
  const isPartial = reading?.manner === 'head' || reading?.manner === 'partial'
  const rest: Omit<ProductPage, 'items'> = {
    nextCursor: end && writeCursor({ after: end, total, reading }, scope),
    total,
    facets: query.facets ? countFacets(groups ?? [], category, query.filter, language) : undefined,
    searchedFor: reading?.text === q || isPartial ? undefined : reading?.text,
    isPartial: isPartial || undefined,
  }
  return `{"items":[${cards}],${JSON.stringify(rest).slice(1)}`
}

/** Phrases come from the matching products, so that each one leads somewhere. */
export async function suggest(
  db: Db,
  text: string,
  kind: ProductKind | undefined,
  language: Language,
): Promise<{ phrases: string[]; products: Product[] }> {
  const request: ListingRequest = {
    kind,
    language,
    filter: [],
    sort: 'relevance',
    facets: false,
    limit: 24,
  }
  const { cards } = await searchListings(db, request, { text, manner: 'unfinished' })
  const products: Product[] = JSON.parse(`[${cards}]`)
  const types = products.flatMap(({ category, specs }) =>
    specs.type ? specText(category, 'type', specs.type, language) : [],
  )
  const stems = products.map(({ name }) => name.split(/,| \d| สี/)[0])
  const phrases = new Set([
    ...types.filter((type) => foldText(type).includes(foldText(text))),
    ...stems,
  ])
  return {
    phrases: [...phrases].slice(0, MOST_SUGGESTED),
    products: products.slice(0, MOST_SUGGESTED),
  }
}
