import { randomUUID } from 'node:crypto'
import {
  cartingOf,
  createProduct,
  freshSelection,
  getIdeaMaterials,
  getMaterialList,
  keepingProducts,
  MaterialPricer,
  requirementsOf,
  withProgress,
} from '@saoek/domain'
import { beforeAll, describe, expect, test } from 'vitest'
import { shopForTests } from '../../test/catalogue'
import { buyGoods } from '../../test/shop'
import { SMALL_DESIGNS, SMALL_RANGE } from '../../test/smallDesigns'
import { idOfSlug, syncLibrary } from '../services/ideaLibrary'

const shop = shopForTests()
const BATHROOM = idOfSlug('bathroom')

const sell = ([sku, category, unit, priceTHB, specs], stock = 5000) =>
  shop.ops.call(createProduct, {
    body: { sku, nameEn: sku, kind: 'material', category, unit, priceTHB, specs, stock },
  })
const listFor = (slug: string, tier = 'standard') =>
  shop.buyer.call(getIdeaMaterials, { params: { id: idOfSlug(slug) }, query: { tier } })
const packsOf = ({ lines }) =>
  lines.filter(({ productId }) => productId).map(({ qty, name }) => `${qty} ${name}`)

beforeAll(() => {
  const words = { en: 'Small', th: 'เล็ก' }
  const ideas = Object.entries(SMALL_DESIGNS).map(([slug, model]) => ({
    slug,
    category: slug,
    style: 'modern',
    title: words,
    description: words,
    pictures: [],
    model,
  }))
  return syncLibrary(shop.server.db, ideas)
})

describe('with nothing on sale', () => {
  test('each need stays on the list with its quantity', async () => {
    const { lines, totalTHB } = await listFor('garden')
    expect(totalTHB).toBe('0.00')
    expect(lines).toMatchObject([
      { name: 'Paving', productId: null, qty: 15, unit: 'm2', state: 'not_sold' },
      { name: 'Decking', productId: null, qty: 6, unit: 'm2', state: 'not_sold' },
    ])
  })

  test('an idea with only photos has no lines', async () => {
    const { rows } = await shop.server.db.query(
      'UPDATE idea_contents SET model = NULL WHERE id = (SELECT id FROM ideas WHERE place = 9) RETURNING id',
    )
    expect((await shop.buyer.get(`/ideas/${rows[0].id}/materials`)).body).toMatchObject({
      lines: [],
      totalTHB: '0.00',
    })
  })
})

describe('with a small range', () => {
  beforeAll(async () => {
    for (const product of SMALL_RANGE) await sell(product)
  })

  test('a 2 × 3 m bathroom', async () => {
    const list = await listFor('bathroom')
    expect(packsOf(list)).toEqual([
      '7 T30', // floor 6 × 1.1 ÷ 0.99 = 6.67
      '2 AD1', // 6 × 5.25 = 31.5 kg
      '2 GRT', // 6 × 0.256 × 1.1 = 1.69 kg
      '26 W25', // walls 10 × 2.5 − 1.4 = 23.6; × 1.1 = 25.96
      '4 AD1', // 23.6 × 3 = 70.8 kg
      '6 GRT', // 23.6 × 0.218 × 1.1 = 5.66 kg
      '4 WPF', // 29.6 × 2 × 1.1 = 65.12 kg
      '3 GYP', // 6 × 1.05 ÷ 2.88 = 2.19
      '4 FRM', // 6 × 2.5 × 1.05 = 15.75 m
      '1 CEI', // 6 × 2 × 1.1 ÷ 9 = 1.47 L
      '1 WC1',
    ])
    expect(list.totalTHB).toBe('15520.00')
    expect(list.lines.find(({ name }) => name === 'T30')?.basis).toBe(
      '6 m² + 10% waste, at 0.99 m² a box: 7 boxes',
    )
  })

  test('a 4 × 3 m room under a 60° gable', async () => {
    expect(packsOf(await listFor('other'))).toEqual([
      '308 AAC', // 14 × 2.8 − 4 = 35.2; × 1.05 ÷ 0.12 = 308 exactly
      '2 MOR', // 35.2 × 2 = 70.4 kg
      '27 REN', // 70.4 × 1.05 ÷ 2.8 = 26.4
      '19 MET', // 5 × 4 ÷ cos 60° = 40; × 1.05 ÷ 2.28 = 18.42
      '2 RDG', // 5 × 1.05 ÷ 3 = 1.75
      '1 WIN',
      '10 T60', // 12 × 1.1 ÷ 1.44 = 9.17
      '4 AD2', // 12 × 5.25 = 63 kg
      '2 GRT', // 12 × 0.144 × 1.1 = 1.9 kg
      '5 GYP', // 12 × 1.05 ÷ 2.88 = 4.38
      '8 FRM', // 12 × 2.5 × 1.05 = 31.5 m
      '1 PRM', // (38.7 + 32.4) × 1.1 ÷ 9 = 8.69 L
      '2 PNT', // outside 14 × 3.05 − 4 = 38.7; × 2 × 1.1 ÷ 9 = 9.46 L
      '1 PNT', // inside 14 × 2.6 − 4 = 32.4; × 2 × 1.1 ÷ 9 = 7.92 L
      '1 CEI', // 12 × 2 × 1.1 ÷ 9 = 2.93 L
    ])
  })

  test('a paved yard with a deck', async () => {
    expect(packsOf(await listFor('garden'))).toEqual([
      '788 PAV', // 15 × 1.05 ÷ 0.02 = 787.5
      '15 DCK', // 6 × 1.07 ÷ 0.45 = 14.27
    ])
  })

  test('a tier passes over a product with too little in stock', async () => {
    const paver = { type: 'paver', size_cm: '10x20' }
    const { id } = await sell(['PAV-CHEAP', 'garden', 'block', 5, paver], 787)
    await sell(['PAV-DEAR', 'garden', 'block', 20, paver])
    expect(packsOf(await listFor('garden', 'basic'))[0]).toBe('788 PAV')
    expect(packsOf(await listFor('garden', 'premium'))[0]).toBe('788 PAV-DEAR')
    await shop.ops.patch(`/ops/products/${id}`, { stock: 788 })
    expect(packsOf(await listFor('garden', 'basic'))[0]).toBe('788 PAV-CHEAP')
  })

  test('the files follow the selection, and say what is left out', async () => {
    const selection = JSON.stringify({ tier: 'basic', skipped: ['toilet'] })
    const fileIn = async (format) =>
      String(
        (await shop.buyer.get(`/ideas/${BATHROOM}/materials/file`, { format, selection })).body,
      )
    const csv = await fileIn('csv')
    expect(csv).toContain('Floors and tiling,T30,T30,7,box,200.00,1400.00')
    expect(csv).toMatch(/Materials total,,,,12520.00,.*labour are left out/)
    expect(csv).not.toContain('WC1')
    expect(await fileIn('pdf')).toMatch(/^%PDF/)
  })

  describe('a saved list', () => {
    async function saveWith(specs, choice = {}) {
      const product = await sell([randomUUID(), 'tiles', 'box', 100, specs])
      const [id, owner] = [randomUUID(), await shop.server.signIn()]
      const save = (selection) =>
        owner.put(`/material-lists/${id}`, { name: 'Upstairs', ideaId: BATHROOM, selection })
      await save({
        ...freshSelection(),
        chosen: { wet_floor_tile: { productId: product.id, ...choice } },
      })

      async function open() {
        const { model, offers, selection, ordered } = await owner.call(getMaterialList, {
          params: { id },
        })
        const { lines, totalTHB } = new MaterialPricer(requirementsOf(model!), offers).price(
          selection,
          'en',
        )
        return {
          selection,
          lines,
          totalTHB,
          tile: withProgress(lines, selection, ordered, {}).find(
            ({ key }) => key === 'wet_floor_tile',
          )!,
        }
      }
      const { selection, lines } = await open()
      await save(keepingProducts(selection, lines))
      return {
        id,
        owner,
        product,
        open,
        save,
        edit: (change) => shop.ops.patch(`/ops/products/${product.id}`, change),
      }
    }

    test('is repriced, and forgets a typed quantity once the pack changes', async () => {
      const { open, edit } = await saveWith({ coverage_m2: '1' }, { qty: 9, pack: '1 box' })
      await edit({ priceTHB: '120' })
      expect((await open()).tile).toMatchObject({ qty: 9, totalTHB: '1080.00', state: null })
      await edit({ specs: { coverage_m2: '2' } })
      expect((await open()).tile).toMatchObject({ qty: 4, totalTHB: '480.00', state: 'repacked' })
    })

    test('replaces a hidden product, and says so', async () => {
      const { open, edit } = await saveWith({ coverage_m2: '1' }, { qty: 99 })
      await edit({ active: false })
      expect(await open()).toMatchObject({
        totalTHB: '15520.00',
        tile: { name: 'T30', qty: 7, state: 'replaced' },
      })
    })

    test('leaves a product with no coverage figure out of the total', async () => {
      const { open } = await saveWith({})
      expect(await open()).toMatchObject({
        totalTHB: '14120.00',
        tile: { qty: 0, toBuy: 0, basis: '6 m²', state: 'no_coverage' },
      })
    })

    test('remembers what was bought from it, until that order is cancelled', async () => {
      const { open, save, owner, product } = await saveWith({ coverage_m2: '1' })
      const { selection, tile } = await open()
      await save({ ...selection, carted: cartingOf([tile]).carted })
      const order = await buyGoods(owner, { [product.id]: 5 })
      expect((await open()).tile).toMatchObject({ qty: 7, bought: 5, toBuy: 2 })
      await owner.post(`/orders/${order.id}/cancel`)
      expect((await open()).tile).toMatchObject({ bought: 0, toBuy: 7 })
    })

    test('is its owner’s alone', async () => {
      const { id, owner } = await saveWith({})
      const path = `/material-lists/${id}`
      const body = { name: 'Mine', ideaId: BATHROOM, selection: freshSelection() }
      const answers = [
        shop.buyer.get(path),
        shop.buyer.get(`${path}/file?format=csv`),
        shop.buyer.put(path, body),
        shop.buyer.delete(path),
      ]
      expect((await Promise.all(answers)).map(({ status }) => status)).toEqual([404, 404, 404, 404])
      expect((await owner.get('/material-lists')).body.items).toMatchObject([
        { id, name: 'Upstairs' },
      ])
      await owner.delete(path)
      expect((await owner.get('/material-lists')).body.total).toBe(0)
    })
  })
})
