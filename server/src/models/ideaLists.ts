import {
  DESIGN_FEATURES,
  IDEA_COUNT_OPTIONS,
  IDEA_STYLES,
  type IdeaFacets,
  type IdeaFilters,
  type IdeaShelf,
  type IdeaSort,
  type IdeaSummary,
  type Language,
  type PageOf,
  type PageQuery,
} from '@saoek/domain'
import type { Db } from '../lib/db'
import { pageOf } from '../lib/paging'
import { ideaConditions, optionCondition } from './ideaFilters'

const SORT_COLUMNS: Record<IdeaSort, string> = {
  featured: 'place',
  cost_asc: 'cost_basic',
  cost_desc: 'cost_basic',
  area_asc: 'area_m2',
  area_desc: 'area_m2',
}

const IDEAS_A_SHELF = 8

const FACET_OPTIONS = [
  ...Object.entries(IDEA_COUNT_OPTIONS).flatMap(([filter, counts]) =>
    counts.map((option) => ({
      filter,
      option,
      test: optionCondition(filter as keyof typeof IDEA_COUNT_OPTIONS, option),
    })),
  ),
  ...DESIGN_FEATURES.map((option) => ({
    filter: 'features',
    option,
    test: optionCondition('features', `'{${option}}'`),
  })),
]

/** For a select list beside the `ideas` table: the idea as a list shows it, in JSON text. */
export function ideaCard(language: Language): string {
  return `(SELECT card_${language} FROM idea_contents WHERE idea_contents.id = ideas.id)`
}

export function pageOfIdeaCards(
  db: Db,
  shown: 'published' | 'all',
  query: IdeaFilters & PageQuery,
  language: Language,
): Promise<PageOf<{ card: string }>> {
  const { sort = 'featured' } = query
  const { byFilter, values } = ideaConditions(query)
  const where = [shown === 'all' ? 'true' : 'published', ...Object.values(byFilter)].join(' AND ')
  const order = { orderBy: [SORT_COLUMNS[sort], 'id'], descending: sort.endsWith('desc') }
  return pageOf(
    db,
    { select: `${ideaCard(language)} AS card`, from: 'ideas', where, values, ...order },
    query,
  )
}

export async function countFacets(db: Db, filters: IdeaFilters): Promise<IdeaFacets> {
  const { byFilter, values } = ideaConditions(filters)
  // Choosing a count replaces the one chosen before, so each is counted without its own filter.
  const counted = Object.keys(byFilter).filter((name) => name in IDEA_COUNT_OPTIONS)
  const others = Object.keys(byFilter).filter((name) => !counted.includes(name))
  const allOf = (names: string[], first: string): string =>
    [first, ...names.map((name) => byFilter[name])].join(' AND ')
  const tallies = FACET_OPTIONS.map(
    ({ filter, test }) =>
      `count(*) FILTER (WHERE ${allOf(
        counted.filter((name) => name !== filter),
        test,
      )})`,
  )
  const { rows } = await db.query<{ total: number; counts: number[] }>(
    `SELECT count(*) FILTER (WHERE ${allOf(counted, 'true')}) AS total, json_build_array(${tallies}) AS counts
     FROM ideas WHERE ${allOf(others, 'published')}`,
    values,
  )
  const [{ total, counts }] = rows
  const of = (name: string): Record<string, number> =>
    Object.fromEntries(
      FACET_OPTIONS.flatMap(({ filter, option }, index) =>
        filter === name ? [[option, counts[index]]] : [],
      ),
    )
  return {
    total,
    bedrooms: of('bedrooms'),
    bathrooms: of('bathrooms'),
    storeys: of('storeys'),
    parking: of('parking'),
    features: of('features'),
  }
}

export async function listShelves(db: Db, language: Language): Promise<IdeaShelf[]> {
  const shelved = `FROM ideas WHERE published AND category = 'house' AND style = shelf`
  const { rows } = await db.query<IdeaShelf>(
    `SELECT shelf AS id, (SELECT count(*) ${shelved}) AS total,
       to_json(ARRAY(SELECT ${ideaCard(language)}::json ${shelved} ORDER BY place, id LIMIT $2)) AS ideas
     FROM unnest($1::text[]) AS shelf`,
    [IDEA_STYLES, IDEAS_A_SHELF],
  )
  return rows.filter(({ total }) => total > 0)
}

export async function listSimilar(db: Db, id: string, language: Language): Promise<IdeaSummary[]> {
  const { rows } = await db.query<{ card: IdeaSummary }>(
    `SELECT ${ideaCard(language)}::json AS card
     FROM ideas, (SELECT * FROM ideas WHERE id = $1) AS liked
     WHERE ideas.published AND ideas.category = liked.category AND ideas.id <> liked.id
     ORDER BY (ideas.style <> liked.style)::int
       + (ideas.storeys IS DISTINCT FROM liked.storeys)::int / 2.0
       + (ideas.bedrooms IS DISTINCT FROM liked.bedrooms)::int / 2.0
       + 2 * abs(ideas.area_m2 - liked.area_m2) / greatest(liked.area_m2, 1), ideas.place
     LIMIT $2`,
    [id, IDEAS_A_SHELF],
  )
  return rows.map(({ card }) => card)
}
