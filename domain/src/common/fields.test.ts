import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import {
  Day,
  formatBaht,
  formatForField,
  formatPrice,
  messagesIn,
  Phone,
  requiredText,
  toBaht,
  typedBaht,
  typedNumber,
  wholeNumber,
} from '.'

const complaint = (schema, typed, language = 'en') =>
  schema.safeParse(typed, messagesIn(language)).error?.issues[0].message

describe('numbers as people type them', () => {
  it.each([
    ['1,500,000', '1500000.00'],
    ['฿1,250.00', '1250.00'],
    ['๑๒๐', '120.00'],
    ['12,50', '12.50'],
    ['12,5', '12.50'],
    ['1.250,75', '1250.75'],
    ['1 250', '1250.00'],
    ['890.-', '890.00'],
    ['45 บาท', '45.00'],
    [19.99, '19.99'],
  ])('reads %s as %s', (typed, baht) => expect(typedBaht().parse(typed)).toBe(baht))

  it.each(['1.250', '1,2,3', '12,5000', '1e3', 'abc', '', '-1', '1 2', null])(
    'refuses %s',
    (typed) => {
      expect(typedBaht().safeParse(typed).success).toBe(false)
    },
  )

  it('reads back every amount that it formats', () => {
    const amounts = fc.bigInt(0n, 10n ** 14n - 1n).map((satang) => toBaht(`${satang}e-2`))
    fc.assert(
      fc.property(amounts, (baht) =>
        [formatBaht, formatPrice, formatForField].every(
          (format) => typedBaht().parse(format(baht)) === baht,
        ),
      ),
      { seed: 1 },
    )
  })

  it('names the bound that was broken, in either language', () => {
    expect(complaint(typedNumber({ above: 0, max: 5000 }), '0')).toBe('Must be more than 0')
    expect(complaint(typedNumber({ above: 0, max: 5000 }), '5000.01', 'th')).toBe('ต้องไม่เกิน 5,000')
    expect(complaint(wholeNumber({ min: 1, max: 9 }), 0.5)).toBe('Enter a whole number')
    expect(complaint(wholeNumber({ min: 1, max: 9 }), undefined)).toBe('Fill this in')
  })
})

it.each(['081-234-5678', '+66 81 234 5678', '๐๘๑๒๓๔๕๖๗๘', ' (081) 234 5678 '])(
  'reads the phone number %s',
  (typed) => {
    expect(Phone.parse(typed)).toBe('0812345678')
  },
)

it('refuses text that PostgreSQL cannot store, and keeps emoji', () => {
  expect(
    ['a\0b', 'a\ud800', 'บ้าน 🏠'].map((typed) => requiredText(10).safeParse(typed).success),
  ).toEqual([false, false, true])
})

it('takes only real days', () => {
  expect(
    ['2028-02-29', '2027-02-29', '2570-03-01'].map((day) => Day.safeParse(day).success),
  ).toEqual([true, false, false])
})
