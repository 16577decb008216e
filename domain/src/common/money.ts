import { Decimal } from 'decimal.js'
import { z } from 'zod'

/** Wide enough that no product of prices and quantities is rounded before its total is. */
export const Exact = Decimal.clone({ precision: 40, rounding: Decimal.ROUND_HALF_UP })
export type Exact = Decimal
export type Amount = Decimal.Value

export const Baht = z.string().regex(/^-?\d+\.\d{2}$/)
export type Baht = string

/** The most that a `numeric(14,2)` column holds. */
export const MOST_BAHT: Baht = '999999999999.99'

export function toBaht(amount: Amount): Baht {
  return new Exact(amount).toFixed(2)
}

export function sumExact(amounts: Amount[]): Exact {
  return amounts.reduce<Exact>((sum, amount) => sum.plus(amount), new Exact(0))
}

/** Grouped by hand, because Hermes' NumberFormat turns a decimal string into a float. */
export function groupDigits(value: string | number): string {
  const [whole, fraction] = String(value).split('.')
  const grouped = whole.replace(/\B(?=(\d{3})+$)/g, ',')
  return fraction === undefined ? grouped : `${grouped}.${fraction}`
}

/** "฿1,250.00" */
export function formatBaht(amount: Amount): string {
  return `฿${groupDigits(toBaht(amount))}`.replace('฿-', '−฿')
}

/** "฿1,250" or "฿12.50": satang only where there are any. */
export function formatPrice(amount: Amount): string {
  return formatBaht(amount).replace(/\.00$/, '')
}

/** "1250" or "12.50", to be edited. A comma would be left misplaced by a digit added or removed. */
export function formatForField(amount: Amount): string {
  return toBaht(amount).replace(/\.00$/, '')
}

/** "1,200" or "86.4" */
export function formatQuantity(value: Amount, places = 2): string {
  return groupDigits(new Exact(value).toDecimalPlaces(places).toFixed())
}
