import { existsSync } from 'node:fs'
import { LABELLED_QUERIES } from '@saoek/dev/catalogue/labelledQueries'
import { importSamples } from '@saoek/dev/catalogue/priceList'
import { SAMPLE_RANGE } from '@saoek/dev/catalogue/range/index'
import { PICTURE_FOLDER, pictureFile } from '@saoek/dev/catalogue/sample'
import {
  calculatorFor,
  Exact,
  familyAxes,
  getIdeaMaterials,
  getProduct,
  getRelatedProducts,
  listIdeasUsingProduct,
  listShelves,
  NEEDS,
  needsMetBy,
  planJob,
  suggestProducts,
  sumExact,
} from '@saoek/domain'
import { beforeAll, expect, test } from 'vitest'
import { shopForTests } from '../../test/catalogue'

const shop = shopForTests()
beforeAll(() => importSamples(shop.ops))

async function detailOf(sku: string) {
  const params = { id: (await shop.stocked(sku)).id }
  return {
    product: await shop.buyer.call(getProduct, { params }),
    ...(await shop.buyer.call(getRelatedProducts, { params })),
  }
}

test('the range is wide, and every product has its pictures', async () => {
  const { items } = await shop.buyer.call(listShelves)
  expect(items.filter(({ kind }) => kind === 'material').length).toBeGreaterThanOrEqual(16)
  expect((await shop.list({ kind: 'material' })).total).toBeGreaterThanOrEqual(600)
  expect((await shop.list({ kind: 'service' })).total).toBeGreaterThanOrEqual(24)
  const files = SAMPLE_RANGE.flatMap(({ looks }) => looks.map(pictureFile))
  expect(files.filter((file) => !existsSync(new URL(file, PICTURE_FOLDER)))).toEqual([])
})

test('95% of the labelled searches have a right product in the first three', async () => {
  const missed = []
  for (const [q, right] of LABELLED_QUERIES) {
    const skus = await shop.skus({ q, limit: 3 })
    if (!skus.some((sku) => right.test(sku))) missed.push(`${q}: ${skus}`)
  }
  expect(missed.length, missed.join('\n')).toBeLessThanOrEqual(LABELLED_QUERIES.length * 0.05)
})

test.each([
  ['เหล็ก 4 หุน', /DB12/],
  ['half inch pvc pipe', /pipe 1\/2 inch/],
  ['600x600 tile', /60×60/],
  ['leaking roof', /waterproofing/i],
  ['กาวติดกระเบื้อง', /tile adhesive/],
  ['สีกันสนิม', /Anti-rust/],
  ['อยากได้ชักโครกราคาถูก', /toilet/],
])('every word of "%s" is understood', async (q, name) => {
  const { items, isPartial } = await shop.list({ q, kind: 'material' })
  expect([items[0].name, isPartial]).toEqual([expect.stringMatching(name), undefined])
})

test.each([
  ['ประตูห้องน้ำเก๋ไก๋', /bathroom door/],
  ['squeaky bathroom door', /bathroom door/],
  ['grout for squeaky tiles', /grout/i],
])('a partial match for "%s" is the thing that it asks for', async (q, name) => {
  const { items, isPartial } = await shop.list({ q })
  expect([items[0].name, isPartial]).toEqual([expect.stringMatching(name), true])
})

test('a product is found by either of its names, and by its Thai name with no spaces', async () => {
  const lost = []
  for (const { sku, name } of SAMPLE_RANGE.filter(({ sku }) => sku.endsWith('-01')))
    for (const q of [...name, name[1].replace(/(?<=[ก-๙]) (?=[ก-๙])/g, '')]) {
      const { items, isPartial, searchedFor } = await shop.list({ q, limit: 10 })
      if (isPartial || searchedFor || !items.some((item) => item.sku === sku)) lost.push(q)
    }
  expect(lost).toEqual([])
})

test.each(['กระเบื้', 'waterpr', 'ปูนฉ'])(
  'each phrase suggested for "%s" finds products',
  async (q) => {
    const { phrases, products } = await shop.buyer
      .in(q < 'ก' ? 'en' : 'th')
      .call(suggestProducts, { query: { q } })
    expect(products[0].name.toLowerCase()).toContain(q)
    expect(phrases.length).toBeGreaterThan(1)
    for (const phrase of phrases) expect((await shop.list({ q: phrase })).total).toBeGreaterThan(0)
  },
)

test('a bathroom tile comes with its family, safe alternatives, an installer and its whole job', async () => {
  const { product, ...related } = await detailOf('TIL-SND-02')
  expect(familyAxes(product, related.family, 'en').map(({ label }) => label)).toEqual([
    'Size',
    'Colour',
  ])
  expect(related.alternatives.length).toBeGreaterThan(2)
  for (const { specs } of related.alternatives) expect(specs.slip).toMatch(/R1[01]/)
  expect(related.installer?.sku).toBe('SVC-TIL-01')

  const figures = { widthM: 2, depthM: 3, wastePct: 10 }
  const parts = planJob(product, { surface: 'floor', figures, isWet: true }, related)
  expect(parts.map(({ need }) => need)).toEqual([
    undefined,
    'adhesive',
    'grout',
    'wet_waterproofing',
  ])
  expect(parts.slice(0, 3).map(({ packs }) => packs[0].qty)).toEqual([7, 2, 2])
  expect(parts[2].packs[0].product.specs.colour).toBe('grey')
})

test('a large porcelain tile is offered an adhesive that can hold it', async () => {
  const { goesWith } = await detailOf('TIL-MRB-09')
  expect(goesWith[0].product.specs.bond).toBe('C2')
  expect(Number(goesWith[0].product.specs.max_tile_cm)).toBeGreaterThanOrEqual(120)
})

test('a calculator and a material list allow the same waste for a product', () => {
  for (const sample of SAMPLE_RANGE)
    for (const need of calculatorFor(sample) ? needsMetBy(sample) : [])
      expect(calculatorFor(sample).usual.wastePct, sample.sku).toBe(NEEDS[need].rule.wastePct)
})

test('an export of the whole range imports back unchanged', async () => {
  const { body } = await shop.send(
    (await shop.ops.get('/ops/products/export')).body,
    '?preview=true',
  )
  expect(body).toMatchObject({
    unchanged: SAMPLE_RANGE.length,
    changes: [],
    errors: [],
    ignoredColumns: [],
  })
})

test('every library idea has a list, 95% matched, whose tiers rise', async () => {
  const { rows } = await shop.server.db.query<{ id: string }>('SELECT id FROM ideas')
  expect(rows.length).toBeGreaterThan(200)
  for (const params of rows) {
    const { lines, totalTHB, tierTotals } = await shop.buyer.call(getIdeaMaterials, { params })
    const matched = lines.filter(({ productId }) => productId)
    expect(matched.length / lines.length, params.id).toBeGreaterThanOrEqual(0.95)
    expect(
      sumExact(matched.map(({ qty, unitPrice }) => new Exact(unitPrice!).times(qty))).toFixed(2),
    ).toBe(totalTHB)
    expect(Number(tierTotals.basic)).toBeGreaterThan(0)
    expect(Number(tierTotals.basic)).toBeLessThanOrEqual(Number(tierTotals.standard))
    expect(Number(tierTotals.standard)).toBeLessThanOrEqual(Number(tierTotals.premium))
  }
})

test('a toilet leads to designs that have one, and rebar to none', async () => {
  const ideasFor = async (sku: string) =>
    (await shop.buyer.call(listIdeasUsingProduct, { params: await shop.stocked(sku) })).items
  expect((await ideasFor('SAN-T1P-01')).map(({ category }) => category)).toEqual(
    Array(8).fill('bathroom'),
  )
  expect(await ideasFor('STL-DB-01')).toEqual([])
})
