import type { DesignModel, IdeaSummary, Language } from '@saoek/domain'
import type { Db } from '../lib/db'
import type { IdeaSource } from '../lib/ideaRecord'

export interface ModelledIdea {
  summary: IdeaSummary
  model: DesignModel | null
}

/** Published or not. */
export async function findIdea(
  db: Db,
  id: string,
  language: Language,
): Promise<ModelledIdea | undefined> {
  const { rows } = await db.query<ModelledIdea>(
    `SELECT card_${language}::json AS summary, model FROM idea_contents WHERE id = $1`,
    [id],
  )
  return rows[0]
}

/** Makes other edits, and a change of rates, wait for this transaction. */
export async function lockLibrary(db: Db): Promise<void> {
  await db.query(`SELECT pg_advisory_xact_lock(hashtext('idea library'))`)
}

/** Every idea, unless `ids` are given. */
export async function readIdeaSources(db: Db, ids?: string[]): Promise<IdeaSource[]> {
  const { rows } = await db.query<IdeaSource>(
    `SELECT id, place, shipped, edits, model, fingerprint FROM ideas JOIN idea_contents USING (id)
     WHERE $1::uuid[] IS NULL OR id = ANY($1)`,
    [ids],
    { replan: true },
  )
  return rows
}

export async function readFingerprints(db: Db): Promise<Set<string | null>> {
  const { rows } = await db.query<{ fingerprint: string | null }>(
    'SELECT fingerprint FROM idea_contents',
  )
  return new Set(rows.map(({ fingerprint }) => fingerprint))
}

/** Changes whenever any idea does. */
export async function readIdeaEdition(db: Db): Promise<string> {
  return (await db.query<{ id: string }>('SELECT id FROM idea_edition', [])).rows[0].id
}

export async function firstPlace(db: Db): Promise<number> {
  const { rows } = await db.query<{ place: number }>(
    'SELECT COALESCE(min(place), 0) AS place FROM ideas',
  )
  return rows[0].place
}

const DERIVED = `place, published, category, style, titles, area_m2, bedrooms, bathrooms, storeys,
  parking, features, plot_width_m, plot_depth_m, plot_area_m2, cost_basic, cost_standard, cost_premium`
const CONTENT = 'shipped, edits, model, fingerprint, card_en, card_th, terms'

function overwrite(columns: string): string {
  return `ON CONFLICT (id) DO UPDATE SET (${columns}) = (${columns.replace(/\w+/g, 'EXCLUDED.$&')})`
}

export async function writeIdeas(db: Db, rows: Record<string, unknown>[]): Promise<void> {
  await db.query(
    `WITH listed AS (
       INSERT INTO ideas SELECT * FROM json_populate_recordset(NULL::ideas, $1) ${overwrite(DERIVED)}
     ), edition AS (
       UPDATE idea_edition SET id = gen_random_uuid()
     )
     INSERT INTO idea_contents (id, ${CONTENT})
     SELECT id, shipped, edits, model, fingerprint, card_en, card_th, array_to_tsvector(words)
     FROM json_to_recordset($1) AS given (id uuid, shipped jsonb, edits jsonb, model json,
       fingerprint text, card_en text, card_th text, words text[])
     ${overwrite(CONTENT)}`,
    [JSON.stringify(rows)],
  )
}
