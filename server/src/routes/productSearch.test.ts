import { ProductSort } from '@saoek/domain'
import fc from 'fast-check'
import { beforeAll, describe, expect, test } from 'vitest'
import { shopForTests } from '../../test/catalogue'
import { orderGoods } from '../../test/shop'
import { rebuildStaleIndex } from '../services/productWrites'

const shop = shopForTests()

beforeAll(() =>
  shop.load(`sku,category,name_th,name_en,unit,price,stock,brand,spec:slip,spec:colour
PIPE,plumbing,ท่อ PVC สีฟ้า,,length,45,5
PLASTER,cement,ปูนฉาบ,,bag,98,5
GUN,adhesive,ปืนยิงกาว,,piece,120,5
PLAIN,other,แผ่นรองซิงก์,,piece,10,5
TWO-E,other,เเผ่นปิดมุม,,piece,10,5
HIDDEN-GAP,other,แผ่\u200Bนกันรอย,,piece,10,5
BRICK,blocks,อิฐมอญ,,block,2,5
ODD,other,,"50% off_cut ""best"" 🧱",piece,10,5
VENT,Ventilation,ลูกหมุนระบายอากาศ,Turbine ventilator,piece,900,5
T1,tiles,,Carrara 60x60,box,100,5,"Alpha, Ltd",R10,white
T2,tiles,,Nero 30x60,box,299.99,0,"Alpha, Ltd",R9,black
T3,tiles,,Pietra 30x30,box,300,1,Beta,R10,black`),
)

describe('search', () => {
  test.each([
    [['ท่อpvc', 'ท่อ PVC', 'pvc', 'ท่อพีวีซี', 'blue pipes'], ['PIPE']],
    [['ปูน', 'render', 'x^o'], ['PLASTER']],
    [
      ['แผ่น', 'เเผ่น', 'แ\u200Bผ่น', 'แผ่่น'],
      ['HIDDEN-GAP', 'PLAIN', 'TWO-E'],
    ],
    [['60x60', '60×60', '60*60', '๖๐x๖๐', '60 X 60', '24x24', ' t1 '], ['T1']],
    [['60x30', 'กระเบื้องสีดำ 30x60'], ['T2']],
    [
      ['กระเบื้องห้องน้ำ', 'non-slip tile'],
      ['T1', 'T3'],
    ],
    [['ระบายอากาศ', 'ลูกหมุน', 'ระบายอากาส', 'ventilater', 'turb', 'ะีพิรืำ'], ['VENT']],
    [['50%', 'off_cut', '"best"'], ['ODD']],
    [['%', '_', "'", '\\', '🧱', '!&|:*', 'qqqqq'], []],
  ])('%j find %j', async (queries, skus) => {
    for (const q of queries) expect((await shop.skus({ q })).sort(), q).toEqual(skus)
  })

  test('a product with no English name shows its Thai one in English', async () => {
    const [brick] = (await shop.list({ q: 'อิฐมอญ' })).items
    const order = await orderGoods(await shop.server.signIn(), { [brick.id]: 1 })
    expect([brick.name, order.items[0].name]).toEqual(['อิฐมอญ', 'อิฐมอญ'])
  })

  test('says when it changed the words or dropped some', async () => {
    expect((await shop.list({ q: 'ventilater' })).searchedFor).toBe('ventilator')
    expect(await shop.list({ q: 'purple pipe' })).toMatchObject({ isPartial: true, total: 1 })
  })

  test('any text is answered, and one past the limit is refused', async () => {
    const text = fc.string({
      unit: fc.oneof(
        fc.constantFrom(..."เแำ่้ั็ก'\\*:x.1 "),
        fc.string({ unit: 'grapheme', maxLength: 1 }),
      ),
    })
    for (const q of fc.sample(text, { seed: 4, numRuns: 80 }))
      expect((await shop.buyer.get('/products', { q })).status, q).toBe(
        q.includes('\0') ? 422 : 200,
      )
    expect((await shop.buyer.get('/products', { q: 'a'.repeat(201) })).status).toBe(422)
  })

  test('listings are rebuilt when the way of indexing has changed', async () => {
    await shop.server.db.query(
      `UPDATE product_index SET version = 'old'; UPDATE product_listings SET terms = ''`,
    )
    await rebuildStaleIndex(shop.server.backend)
    expect(await shop.skus({ q: 'pvc' })).toEqual(['PIPE'])
  })
})

describe('browsing', () => {
  const countsOf = ({ facets }) =>
    Object.fromEntries(
      facets.map(({ key, values }) => [
        key,
        Object.fromEntries(values.map(({ value, count }) => [value, count])),
      ]),
    )

  test('a facet is narrowed by every choice but its own', async () => {
    const page = await shop.list({ category: 'tiles', filter: 'slip:R10', facets: true })
    expect(page.total).toBe(2)
    expect(countsOf(page)).toMatchObject({
      slip: { R9: 1, R10: 2 },
      colour: { white: 1, black: 1 },
      brand: { 'Alpha, Ltd': 1, Beta: 1 },
      price: { '100-300': 1, '300-600': 1 },
    })
  })

  test('every count equals the list that its choice gives', async () => {
    const { facets } = await shop.list({ category: 'tiles', facets: true })
    for (const { key, values } of facets!)
      for (const { value, count } of values)
        expect(
          await shop.skus({ category: 'tiles', filter: `${key}:${value.replace(',', '%2C')}` }),
          value,
        ).toHaveLength(count)
  })

  test('the last unit, once ordered, is no longer in stock', async () => {
    await orderGoods(await shop.server.signIn(), { [(await shop.stocked('T3')).id]: 1 })
    expect(await shop.skus({ category: 'tiles', filter: 'stock:in' })).toEqual(['T1'])
    expect((await shop.list({ q: 'pietra' })).items[0].stock).toBe(0)
  })

  test('30 products at one price page by 7, each once, in every order', async () => {
    await shop.load(
      `sku,category,name_en,unit,price\n${Array.from({ length: 30 }, (_, n) => `N${n},nails,Nail,piece,99.00`).join('\n')}`,
    )
    for (const scope of [{ category: 'nails' }, { q: 'nail' }, { q: 'nial' }])
      for (const sort of ProductSort.options) {
        const pages = [await shop.list({ ...scope, sort, limit: 7 })]
        while (pages.at(-1)!.nextCursor)
          pages.push(
            await shop.list({ ...scope, sort, limit: 7, cursor: pages.at(-1)!.nextCursor }),
          )
        expect(pages.map(({ items, total }) => [items.length, total])).toEqual(
          [7, 7, 7, 7, 2].map((length) => [length, 30]),
        )
        expect(new Set(pages.flatMap(({ items }) => items.map(({ id }) => id))).size).toBe(30)
      }
  })
})
