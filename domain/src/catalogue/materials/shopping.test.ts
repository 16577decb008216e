import { expect, test } from 'vitest'
import { cartingOf, withProgress } from './shopping'

const line = (key, qty, productId = 'grout') => ({
  key,
  qty,
  productId,
  pack: '1 bag',
  included: true,
  unitPrice: '40.00',
})
const LINES = [line('floor', 2), line('wall', 6)]
const { additions, carted } = cartingOf(withProgress(LINES, { carted: {} }, {}, { grout: 3 }))
const toBuy = (lines, ordered, cart) =>
  withProgress(lines, { carted }, ordered, cart).map((one) => one.toBuy)

test('lines of one product go in as one, on top of what the cart holds for another job', () => {
  expect(additions).toEqual([{ productId: 'grout', qty: 8 }])
})

test('a second tap adds only what has left the cart unpaid', () => {
  expect(toBuy(LINES, {}, { grout: 11 })).toEqual([0, 0])
  expect(toBuy(LINES, { grout: 3 }, { grout: 1 })).toEqual([0, 4])
  expect(toBuy(LINES, {}, {})).toEqual([2, 6])
})

test('a line that was bought is not bought again as another product', () => {
  expect(toBuy([line('floor', 2, 'other')], { grout: 2 }, {})).toEqual([0])
})

test('a line that was bought only in part is still to buy as another product', () => {
  expect(toBuy([line('wall', 5, 'other')], { grout: 1 }, {})).toEqual([5])
})
