import type { Bilingual } from '../common'

export type Labels = Readonly<Record<string, Bilingual>>

export function both(en: string, th: string): Bilingual {
  return { en, th }
}

/** Labels from `{ id: [english, thai] }`. */
export function labelled(pairs: Record<string, [en: string, th: string]>): Labels {
  return Object.fromEntries(Object.entries(pairs).map(([id, [en, th]]) => [id, { en, th }]))
}

/** Codes such as R10, which read the same in both languages. */
export function coded(...codes: string[]): Labels {
  return Object.fromEntries(codes.map((code) => [code, { en: code, th: code }]))
}

/** Keys come from price lists, so `constructor` must find nothing. */
export function entryOf<T>(
  table: Readonly<Record<string, T>> | undefined,
  key: string,
): T | undefined {
  return table && Object.hasOwn(table, key) ? table[key] : undefined
}

const squash = (text: string): string =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s._-]+/g, '')
const spellings = new WeakMap<Labels, Map<string, string>>()

/** Finds an id by any of its other names, given as `{ id: 'one, another' }`. */
export function byOtherName(names: Record<string, string>): (typed: string) => string | undefined {
  const singular = (name: string): string => squash(name).replace(/s$/, '')
  const ids = new Map(
    Object.entries(names).flatMap(([id, listed]) =>
      listed.split(', ').map((name) => [singular(name), id] as const),
    ),
  )
  return (typed) => ids.get(singular(typed))
}

/** The id that someone means by an id or a label in either language, singular or plural. */
export function idFor(labels: Labels, typed: string): string | undefined {
  if (Object.hasOwn(labels, typed)) return typed
  let known = spellings.get(labels)
  if (!known) {
    const entries = Object.entries(labels)
    known = new Map([
      ...entries.flatMap(([id, { en, th }]) => [
        [squash(en), id] as const,
        [squash(th), id] as const,
      ]),
      ...entries.map(([id]) => [squash(id), id] as const),
    ])
    spellings.set(labels, known)
  }
  const key = squash(typed)
  return known.get(key) ?? known.get(`${key}s`) ?? known.get(key.replace(/(?<=x)es$|s$/, ''))
}
