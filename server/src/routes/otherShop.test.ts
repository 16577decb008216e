import { readFileSync } from 'node:fs'
import {
  changeProduct,
  costForRoom,
  getIdeaMaterials,
  getProduct,
  getRelatedProducts,
  listStockedProducts,
} from '@saoek/domain'
import { beforeAll, expect, test } from 'vitest'
import { shopForTests } from '../../test/catalogue'
import { uploadPhoto } from '../../test/planning'

// A price list with its own headings, categories and units, and every figure inside a name.
const shop = shopForTests()
beforeAll(async () => {
  await shop.load(readFileSync(new URL('../../test/otherShop.csv', import.meta.url)))
})

const onSale = async (sku) => shop.buyer.call(getProduct, { params: await shop.stocked(sku) })

async function skusByNeed(category) {
  const [params] = (await shop.buyer.get(`/ideas?category=${category}`)).body.items
  const { lines } = await shop.buyer.call(getIdeaMaterials, { params, query: { tier: 'basic' } })
  const { items } = await shop.list({ limit: 100 })
  return Object.fromEntries(
    lines.map(({ need, productId }) => [need, items.find(({ id }) => id === productId)?.sku]),
  )
}

test.each([
  ['1001', '2.70', 'kg'],
  ['2001', '200.00', 'm2'],
  ['2002', '169.00', 'm2'],
  ['2003', '259.00', 'm2'],
  ['3001', '100.00', 'litre'],
  ['3002', '80.00', 'litre'],
  ['3003', '200.00', 'litre'],
  ['5001', '200.00', 'm2'],
  ['5002', '75.00', 'm2'],
  ['6001', '450.00', 'm2'],
  ['7001', '12.00', 'metre'],
  ['7002', '550.00', 'm3'],
  ['7003', '45.00', 'kg'],
])('%s compares at %s a %s', async (sku, amountTHB, per) => {
  expect((await onSale(sku)).comparablePrice).toEqual({ amountTHB, per })
})

test.each([
  ['2004', 'a size that may be inches'],
  ['2104', 'a carton of bags'],
  ['5003', 'siding overlaps'],
  ['5004', 'mortar fills part of the wall'],
  ['4001', 'litres a flush'],
])('%s has no comparable price: %s', async (sku) => {
  expect((await onSale(sku)).comparablePrice).toBeNull()
})

test.each([
  ['toilet', '4001'],
  ['bathroom floor tile', '2001'],
  ['primer', '3002'],
  ['half inch pipe', '7001'],
  ['ตะปู', '7003'],
])('a search for %s finds %s first', async (q, sku) => {
  expect((await shop.skus({ q }))[0]).toBe(sku)
})

test('a category is found by the words that it was given in', async () => {
  for (const category of ['สีทาบ้าน', 'Paints', 'paint'])
    expect(await shop.skus({ category })).toEqual(['3001', '3002', '3003'])
  expect(await shop.skus({ category: 'ฮาร์ดแวร์' })).toEqual(['7003'])
})

test('ops finds a product by parts of its name in any case, and % and _ are text', async () => {
  const found = async (q) => (await shop.ops.call(listStockedProducts, { query: { q } })).total
  expect(await Promise.all(['SEAT toil', '%', '_', '\\', ''].map(found))).toEqual([1, 0, 0, 0, 29])
})

test('6 m² and 10% waste take 7 boxes of 0.99 m²', async () => {
  const part = costForRoom(await onSale('2001'), { widthM: 2, depthM: 3 }, 'floor')
  expect(part).toMatchObject({ packs: [{ qty: 7 }], costTHB: '1386.00' })
})

test('lists take the thing itself, and never its cheaper accessory', async () => {
  expect(await skusByNeed('house')).toMatchObject({
    wall_block: '5001',
    aac_mortar: '1003',
    wet_floor_tile: '2001',
    wall_tile: '2002',
    floor_tile: '2003',
    adhesive: '2101',
    grout: '2103',
    flooring: '6001',
    damp_ceiling_board: '5002',
    interior_paint: '3001',
    primer: '3002',
    toilet: '4001',
    basin: '4004',
    basin_tap: '4003',
  })
})

test('a figure follows the name, stays out of the record, and gives way to a typed one', async () => {
  const params = await shop.stocked('1001')
  expect(params.specs).toEqual({})
  await shop.ops.call(changeProduct, { params, body: { nameTh: 'ปูนซีเมนต์ผสม 45 กก.' } })
  expect((await onSale('1001')).comparablePrice.amountTHB).toBe('3.00')
  await shop.ops.call(changeProduct, { params, body: { specs: { pack_kg: '27' } } })
  expect((await onSale('1001')).comparablePrice.amountTHB).toBe('5.00')
})

test('a model name used in two categories makes two families', async () => {
  await shop.load('รหัส,รุ่น\n3001,Eco\n3002,Eco\n4001,Eco')
  const { family } = await shop.buyer.call(getRelatedProducts, { params: await onSale('3001') })
  expect(family.map(({ sku }) => sku)).toEqual(['3001', '3002'])
})

test("a product's first photo shows on its category's tile at once", async () => {
  const { id, category } = await shop.stocked('3001')
  const pictureId = await uploadPhoto(shop.ops, 'public')
  await shop.ops.patch(`/ops/products/${id}`, { pictureIds: [pictureId] })
  const { items } = (await shop.buyer.get('/products/categories')).body
  expect(items.find((shelf) => shelf.category === category).picture.url).toContain(pictureId)
})
