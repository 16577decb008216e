import { Exact, sumExact, toBaht, type Language } from '../../common'
import { Tier } from '../../planning/budget'
import type {
  MaterialLine,
  MaterialOffers,
  MaterialSelection,
  PricedMaterials,
} from '../../wire/materials'
import { companionsOf } from '../companions'
import { NEEDS, type NeedId } from '../needs'
import type { Goods } from '../specs'
import {
  describeQuote,
  packOf,
  quoteFor,
  tierQuotes,
  type MaterialQuote,
  type Wanted,
} from './quotes'
import type { Requirement } from './requirements'

type Choice = MaterialSelection['chosen'][string]

interface Entry extends Pick<MaterialLine, 'key' | 'qty' | 'state' | 'included'> {
  wanted: Wanted
  quote: MaterialQuote | undefined
  cost: Exact
}

const BEDDING_NEEDS: NeedId[] = ['adhesive', 'strong_adhesive', 'large_adhesive', 'grout']
/** Stands in for a tile that the shop does not sell, so that its adhesive is still counted. */
const ANY_TILE: Goods = { category: 'tiles', unit: 'box', priceTHB: '0', weightKg: null, specs: {} }
const NOTHING = new Exact(0)

const isTile = ({ need }: Requirement): boolean => NEEDS[need].category === 'tiles'

export function freshSelection(tier: Tier = 'standard'): MaterialSelection {
  return { tier, chosen: {}, kept: {}, skipped: [], carted: {} }
}

/** The amount of each need to look for. Which adhesive is right depends on the tile chosen. */
export function needsToMatch(requirements: Requirement[]): Map<NeedId, number> {
  const tiled = requirements.filter(isTile).reduce((area, { amount }) => area + amount, 0)
  return new Map([
    ...requirements.map(({ need, amount }) => [need, amount] as const),
    ...(tiled ? BEDDING_NEEDS.map((need) => [need, tiled] as const) : []),
  ])
}

export function selectedProductIds({ chosen, kept }: MaterialSelection): string[] {
  return [
    ...new Set(
      [...Object.values(chosen), ...Object.values(kept)].map(({ productId }) => productId),
    ),
  ]
}

function changeSince({ productId, pack }: Choice, quote: MaterialQuote): Entry['state'] {
  if (productId !== quote.product.id) return 'replaced'
  return pack && pack !== packOf(quote) ? 'repacked' : null
}

/** Prices one design against one set of offers, for any number of selections. */
export class MaterialPricer {
  private readonly quotes = new Map<string, MaterialQuote[]>()

  constructor(
    private readonly requirements: Requirement[],
    private readonly offers: MaterialOffers,
  ) {}

  productOf(id: string | null | undefined): MaterialOffers['products'][number] | undefined {
    return id ? this.offers.products.find((product) => product.id === id) : undefined
  }

  totalOf(selection: MaterialSelection): Exact {
    return sumExact(
      this.entriesOf(selection)
        .filter(({ included }) => included)
        .map(({ cost }) => cost),
    )
  }

  price(selection: MaterialSelection, language: Language): PricedMaterials {
    const totalIn = (tier: Tier): string =>
      toBaht(this.totalOf(tier === selection.tier ? selection : { ...selection, tier, kept: {} }))
    const tierTotals = {
      basic: totalIn('basic'),
      standard: totalIn('standard'),
      premium: totalIn('premium'),
    }
    const lines = this.entriesOf(selection).map(
      ({ wanted, quote, cost, key, qty, state, included }): MaterialLine => {
        const { label, rule } = NEEDS[wanted.need]
        return {
          key,
          qty,
          state,
          included,
          group: wanted.stage,
          need: wanted.need,
          rooms: wanted.rooms,
          productId: quote?.product.id ?? null,
          name: quote?.product.name ?? label[language],
          unit: quote?.product.unit ?? (rule.measure === 'each' ? 'piece' : rule.measure),
          pack: quote ? packOf(quote) : '',
          unitPrice: quote?.product.priceTHB ?? null,
          totalTHB: toBaht(cost),
          basis: describeQuote(wanted, quote, language),
        }
      },
    )
    return { tier: selection.tier, lines, totalTHB: tierTotals[selection.tier], tierTotals }
  }

  private entriesOf(selection: MaterialSelection): Entry[] {
    return this.requirements.flatMap((requirement) => {
      const entry = this.entryFor(requirement.need, requirement, selection)
      if (!isTile(requirement)) return entry
      const bedding = companionsOf(entry.quote?.product ?? ANY_TILE).filter(({ need }) =>
        BEDDING_NEEDS.includes(need),
      )
      return [
        entry,
        ...bedding.map(({ need, usage }) =>
          this.entryFor(`${entry.key}/${need}`, { ...requirement, need, usage }, selection),
        ),
      ]
    })
  }

  private entryFor(
    key: string,
    wanted: Wanted,
    { tier, chosen, kept, skipped }: MaterialSelection,
  ): Entry {
    const choice: Choice | undefined = chosen[key] ?? kept[key]
    const product = this.productOf(choice?.productId)
    const quote = product
      ? quoteFor(product, wanted)
      : this.tierQuotesFor(key, wanted)[Tier.options.indexOf(tier)]
    const included = !skipped.includes(key)
    if (!quote)
      return { key, wanted, quote, included, qty: wanted.amount, cost: NOTHING, state: 'not_sold' }

    const change = choice ? changeSince(choice, quote) : null
    const typed = change ? undefined : choice?.qty
    const qty = typed ?? quote.working?.packs ?? 0
    const cost = typed ? new Exact(quote.product.priceTHB).times(typed) : quote.cost
    return { key, wanted, quote, included, qty, cost, state: qty ? change : 'no_coverage' }
  }

  private tierQuotesFor(key: string, wanted: Wanted): MaterialQuote[] {
    const asked = `${key} ${wanted.usage}`
    const quotes = this.quotes.get(asked) ?? tierQuotes(wanted, this.offers)
    this.quotes.set(asked, quotes)
    return quotes
  }
}
