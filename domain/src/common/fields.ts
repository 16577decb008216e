import { parsePhoneNumberFromString } from 'libphonenumber-js/min'
import { z } from 'zod'
import { COMMON_WORDS, type CommonWords } from './i18n'
import { inBothLanguages, type Bilingual } from './language'
import { Exact, groupDigits, MOST_BAHT, toBaht, type Baht } from './money'
import { readTypedNumber, toArabicDigits } from './typedNumbers'
import { saying } from './validation'

type Complaint = (words: CommonWords) => string
type Typed = string | number

export interface NumberBounds {
  min?: Typed
  /** A minimum that is itself refused. */
  above?: Typed
  max: Typed
  places?: number
}

// PostgreSQL stores neither a NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\uD800-\uDFFF]/u
const LONGEST_NUMBER = 40

function complaining(complaint: Complaint): { params: { message: Bilingual } } {
  return saying(inBothLanguages((language) => complaint(COMMON_WORDS[language])))
}

function reject(context: z.RefinementCtx, input: unknown, complaint: Complaint): never {
  context.issues.push({ code: 'custom', input, ...complaining(complaint) })
  return z.NEVER
}

export const Id = z.uuid().toLowerCase()
export const IdParams = z.object({ id: Id })

/** ISO 8601, in UTC. */
export const Moment = z.iso.datetime()

/** A calendar day, the same in every time zone: "2027-03-01". */
export const Day = z.iso.date().refine(
  (day) => day >= '2000' && day < '2200',
  complaining((words) => words.day),
)

/** Trimmed text that may be empty. */
export function optionalText(longest: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(longest)
    .refine(
      (typed) => !UNSTORABLE.test(typed),
      complaining((words) => words.hiddenCharacter),
    )
}

export function requiredText(longest: number): z.ZodString {
  return optionalText(longest).min(1)
}

function checkNumber(typed: Typed, bounds: NumberBounds): Exact | Complaint {
  const { min, above, max, places = 2 } = bounds
  if (typeof typed === 'string' && !typed.trim()) return (words) => words.required
  const written = typeof typed === 'number' ? new Exact(typed).toFixed() : readTypedNumber(typed)
  if (written === undefined) return (words) => (places ? words.number : words.wholeNumber)
  const value = new Exact(written)
  if (!places && !value.isInteger()) return (words) => words.wholeNumber
  // Counted as written: "1.250" may mean 1,250, so it must not pass as 1.25.
  if (places && (written.split('.')[1] ?? '').length > places)
    return (words) => words.places(places)
  if (min !== undefined && value.lt(min)) return (words) => words.atLeast(groupDigits(min))
  if (above !== undefined && value.lte(above)) return (words) => words.above(groupDigits(above))
  return value.gt(max) ? (words) => words.atMost(groupDigits(max)) : value
}

function numberField<T>(bounds: NumberBounds, finish: (value: Exact) => T): z.ZodType<T, Typed> {
  return z
    .union([z.number(), z.string().max(LONGEST_NUMBER, { abort: true })])
    .transform((typed, context) => {
      const checked = checkNumber(typed, bounds)
      return typeof checked === 'function' ? reject(context, typed, checked) : finish(checked)
    })
}

/** A JSON number, or text such as "12,5" or "๑๒๐". Two decimal places unless told. */
export function typedNumber(bounds: NumberBounds): z.ZodType<number, Typed> {
  return numberField(bounds, (value) => value.toNumber() + 0)
}

export function wholeNumber(bounds: Omit<NumberBounds, 'places'>): z.ZodType<number, Typed> {
  return typedNumber({ ...bounds, places: 0 })
}

/** An amount as typed ("฿1,250") to its wire form ("1250.00"). Never below 0. */
export function typedBaht(bounds: Partial<NumberBounds> = {}): z.ZodType<Baht, Typed> {
  const floor = bounds.above === undefined ? { min: 0 } : {}
  return numberField({ max: MOST_BAHT, ...floor, ...bounds }, (value) => toBaht(value.abs()))
}

/** A Thai number becomes its national digits ("0812345678"), any other E.164. */
export const Phone = requiredText(LONGEST_NUMBER).transform((typed, context) => {
  const phone = parsePhoneNumberFromString(toArabicDigits(typed), 'TH')
  if (!phone?.isValid()) return reject(context, typed, (words) => words.phone)
  return phone.country === 'TH' ? `0${phone.nationalNumber}` : String(phone.number)
})

export function formatPhone(stored: string): string {
  const phone = parsePhoneNumberFromString(stored, 'TH')
  return phone?.format(phone.country === 'TH' ? 'NATIONAL' : 'INTERNATIONAL') ?? stored
}

/** A query's `true` or `false`. */
export const QueryFlag = z.union([z.boolean(), z.stringbool()])

/** A query's `a,b,c`. Callers may give an array. */
export function commaList<T>(item: z.ZodType<T>, most: number): z.ZodType<T[], string | string[]> {
  return z
    .union([z.string(), z.array(z.string())])
    .transform((given): unknown[] =>
      Array.isArray(given) ? given : given.split(',').filter(Boolean),
    )
    .pipe(z.array(item).max(most))
}
