import { LABELLED_QUERIES } from '@saoek/dev/catalogue/labelledQueries'
import { importSamples } from '@saoek/dev/catalogue/priceList'
import { listProducts } from '@saoek/domain'
import { beforeAll, expect, test } from 'vitest'
import { serverForTests, type Person } from '../../test/server'

const server = serverForTests()
let buyer: Person

beforeAll(async () => {
  await importSamples(await server.signIn('ops'))
  buyer = await server.signIn('homeowner')
})

test('95% of the labelled searches have a right product in the first three', async () => {
  const missed = []
  for (const [q, right] of LABELLED_QUERIES) {
    const { items } = await buyer.call(listProducts, { query: { q, limit: 3 } })
    if (!items.some(({ sku }) => right.test(sku)))
      missed.push(`${q}: ${items.map(({ sku }) => sku)}`)
  }
  console.log(LABELLED_QUERIES.length, missed)
  expect(missed.length, missed.join('\n')).toBeLessThanOrEqual(LABELLED_QUERIES.length * 0.05)
})
