import { listProducts, listStockedProducts } from '@saoek/domain'
import { beforeAll, expect } from 'vitest'
import { serverForTests, type Person } from './server'

/** A server with ops and a buyer signed in, and short ways to stock and read its shop. */
export function shopForTests() {
  const server = serverForTests()
  const shop = {
    server,
    ops: undefined as unknown as Person,
    buyer: undefined as unknown as Person,
    send: (content: string | Uint8Array, query = '') =>
      shop.ops.upload(`/ops/products/import${query}`, content, 'prices.csv'),
    async load(content: string | Uint8Array) {
      const { status, body } = await shop.send(content)
      expect(status, body.message).toBe(200)
      return body
    },
    async stocked(sku: string) {
      const { items } = await shop.ops.call(listStockedProducts, { query: { q: sku, limit: 100 } })
      return items.find((item) => item.sku === sku)!
    },
    list: (query: object) => shop.buyer.call(listProducts, { query }),
    skus: async (query: object) => (await shop.list(query)).items.map(({ sku }) => sku),
  }
  beforeAll(async () => {
    shop.ops = await server.signIn('ops')
    shop.buyer = await server.signIn('homeowner')
  })
  return shop
}
