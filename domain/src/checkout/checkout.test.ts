import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import { sumExact, toBaht } from '../common'
import {
  cardBrandOf,
  CardForm,
  cardHasExpired,
  groupCardNumber,
  groupExpiry,
  isCardNumber,
} from './card'
import { earliestDeliveryDay, zoneOfPostcode, type DeliveryRule } from './delivery'
import { mostPointsUsable, pointsEarnedBy, purseAfter } from './points'
import { formatPlace } from './postalAddress'
import { isThaiTaxId, splitVat } from './tax'
import { basketTotals } from './totals'

const SEEDED = { seed: 5 }
const RULE: DeliveryRule = {
  zone: 'bangkok',
  baseFeeTHB: '300.00',
  includedKg: 110,
  per100KgTHB: '50.00',
  freeFromTHB: null,
  leadDays: 2,
}

describe('cards', () => {
  test.each([
    ['4242-4242-4242-4242', '4242 4242 4242 4242', 'Visa'],
    ['๕๕๕๕๕๕๕๕๕๕๕๕๔๔๔๔99', '5555 5555 5555 4444', 'Mastercard'],
    ['378282246310005', '3782 822463 10005', 'Amex'],
    ['35301', '3530 1', 'JCB'],
  ])('%s is grouped as %s', (typed, grouped, brand) => {
    expect([groupCardNumber(typed), cardBrandOf(typed)]).toEqual([grouped, brand])
  })

  test('any one wrong digit is caught', () => {
    const property = fc.property(fc.nat(15), fc.integer({ min: 1, max: 9 }), (place, slip) => {
      const digits = [...'4242424242424242']
      digits[place] = String((Number(digits[place]) + slip) % 10)
      return !isCardNumber(digits.join(''))
    })
    fc.assert(property, SEEDED)
  })

  test.each(['0829', '829', '8/29', '08/2029', '082029', '๐๘/๒๙'])(
    '%s, typed or pasted, is 08/29',
    (typed) => {
      expect(groupExpiry(typed)).toBe('08/29')
      expect([...typed].reduce((shown, key) => groupExpiry(shown + key), '')).toBe('08/29')
    },
  )

  test('a card is good until its month ends in Bangkok', () => {
    expect(cardHasExpired(2, 2028, new Date('2028-02-29T16:59:00Z'))).toBe(false)
    expect(cardHasExpired(2, 2028, new Date('2028-02-29T17:00:00Z'))).toBe(true)
  })

  test('the sheet names every field that is wrong', () => {
    const { error } = CardForm.safeParse({ number: '4242', expiry: '13/40', cvc: '1', name: ' ' })
    expect(error?.issues.map(({ path }) => path[0]).sort()).toEqual([
      'cvc',
      'expiry',
      'name',
      'number',
    ])
  })
})

describe('tax', () => {
  test.each([
    ['30.00', '28.04', '1.96'],
    ['1000.00', '934.58', '65.42'],
  ])('%s is %s + VAT %s', (total, netTHB, vatTHB) => {
    expect(splitVat(total, 7)).toEqual({ netTHB, vatTHB })
  })

  test('the parts always add up to the total', () => {
    const property = fc.property(fc.nat(), (satang) => {
      const total = toBaht(`${satang}e-2`)
      return sumExact(Object.values(splitVat(total, 7))).eq(total)
    })
    fc.assert(property, SEEDED)
  })

  test('a tax id has a check digit', () => {
    expect(['0994000617721', '0994000617723', '099400061772'].map(isThaiTaxId)).toEqual([
      true,
      false,
      false,
    ])
  })
})

describe('points', () => {
  test('are earned and capped in whole numbers', () => {
    expect(['1000.00', '899.00', '24.99'].map(pointsEarnedBy)).toEqual([40, 35, 0])
    expect([mostPointsUsable(2000, '1001.99'), mostPointsUsable(30, '1000.00')]).toEqual([500, 30])
  })

  test('none is lost, and the balance is never below 0', () => {
    const property = fc.property(fc.array(fc.integer({ min: -500, max: 500 })), (deltas) => {
      const { balance, owed } = deltas.reduce(purseAfter, { balance: 0, owed: 0 })
      return Math.min(balance, owed) === 0 && sumExact(deltas).eq(balance - owed)
    })
    fc.assert(property, SEEDED)
  })
})

describe('delivery', () => {
  test('100 packs of 1.1 kg weigh 110 kg, and not a hair more', () => {
    const feeFor = (qty: number) =>
      basketTotals([{ qty, unitPrice: '1.00', weightKg: 1.1 }], RULE).deliveryTHB
    expect([feeFor(100), feeFor(101)]).toEqual(['300.00', '350.00'])
  })

  test('lead days count from the day in Bangkok', () => {
    expect(earliestDeliveryDay(RULE, new Date('2028-02-27T18:00:00Z'))).toBe('2028-03-01')
  })

  test('a postcode gives its zone', () => {
    const zones = ['10230', '73000', '13000', '20150', '40000', '50200', '83000'].map(
      zoneOfPostcode,
    )
    expect(zones).toEqual(['bangkok', 'bangkok', 'central', 'east', 'northeast', 'north', 'south'])
  })

  test.each([
    ['ลาดพร้าว', 'เขตลาดพร้าว', 'กรุงเทพมหานคร', 'แขวงลาดพร้าว เขตลาดพร้าว กรุงเทพมหานคร 10000'],
    ['หัวหิน', 'หัวหิน', 'ประจวบคีรีขันธ์', 'ต.หัวหิน อ.หัวหิน จ.ประจวบคีรีขันธ์ 10000'],
  ])('%s is written with its titles', (subdistrict, district, province, written) => {
    expect(formatPlace({ subdistrict, district, province, postcode: '10000' })).toBe(written)
  })
})
