import { randomUUID } from 'node:crypto'
import { beforeAll, expect, test } from 'vitest'
import { shopForTests } from '../../test/catalogue'

const shop = shopForTests()

beforeAll(() =>
  shop.load(`sku,category,name_en,unit,price,spec:coverage_m2,spec:slip,spec:Origin
A,tiles,Tile A,box,289,1.44,R10,Lampang
B,tiles,Tile B,box,220,1
C,tiles,Tile C,box,500,1,R11
D,tiles,Tile D,box,600,1,R9
E,tiles,Tile E,box,700,1
S,repair,Leak repair,job,3500`),
)

async function compare(...skus: string[]) {
  const products = await Promise.all(skus.map(shop.stocked))
  return shop.buyer.get('/products/compare', { ids: products.map(({ id }) => id) })
}

async function cellsOf(key: string, ...skus: string[]) {
  const { rows } = (await compare(...skus)).body
  return rows
    .find((row) => row.key === key)
    .cells.map(({ text, isBest }) => (isBest ? `best ${text}` : text))
}

test('a specification that only one has is a row, in either order', async () => {
  expect(await cellsOf('spec:slip', 'A', 'B')).toEqual(['R10', null])
  expect(await cellsOf('spec:slip', 'B', 'A')).toEqual([null, 'R10'])
  expect(await cellsOf('spec:Origin', 'B', 'A')).toEqual([null, 'Lampang'])
})

test('the best value is the best for the money, not the cheapest box', async () => {
  expect(await cellsOf('price', 'A', 'B')).toEqual(['฿289', '฿220'])
  expect(await cellsOf('comparable', 'A', 'B')).toEqual(['best ฿200.69/m²', '฿220.00/m²'])
  expect(await cellsOf('spec:slip', 'D', 'C', 'A')).toEqual(['R9', 'best R11', 'R10'])
})

test('a new price by import reaches the card, the table and the sort', async () => {
  const cheapest = async () =>
    (await shop.list({ category: 'tiles', sort: 'comparable_asc', limit: 2 })).items.map(
      ({ sku, comparablePrice }) => [sku, comparablePrice?.amountTHB],
    )
  expect(await cheapest()).toEqual([
    ['A', '200.69'],
    ['B', '220.00'],
  ])
  await shop.load('sku,price\nA,349.00')
  expect(await cheapest()).toEqual([
    ['B', '220.00'],
    ['A', '242.36'],
  ])
  expect(await cellsOf('comparable', 'A', 'B')).toEqual(['฿242.36/m²', 'best ฿220.00/m²'])
})

test.each([
  [['A', 'B', 'C', 'D', 'E'], 'Compare up to 4 items'],
  [['A', 'A'], 'Choose at least 2 items to compare'],
  [['A', 'S'], 'Compare materials with materials, and services with services'],
])('%j is refused', async (skus, message) => {
  expect(await compare(...skus)).toMatchObject({ status: 422, body: { message } })
})

test('an unknown product is a 404', async () => {
  expect(
    (await shop.buyer.get('/products/compare', { ids: [randomUUID(), randomUUID()] })).status,
  ).toBe(404)
})

test('a hidden product leaves the comparison and the shop, and can come back', async () => {
  const { id } = await shop.stocked('D')
  await shop.ops.patch(`/ops/products/${id}`, { active: false })
  expect((await compare('A', 'B', 'C', 'D')).body.items.map(({ sku }) => sku)).toEqual([
    'A',
    'B',
    'C',
  ])
  expect((await shop.buyer.get(`/products/${id}`)).status).toBe(404)
  expect((await shop.list({ category: 'tiles' })).total).toBe(4)
  await shop.ops.patch(`/ops/products/${id}`, { active: true })
  expect(await shop.skus({ category: 'tiles' })).toContain('D')
})
