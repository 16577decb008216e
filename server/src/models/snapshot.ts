import pg from 'pg'
import type { Db, Tx } from '../lib/db'

export interface Table {
  name: string
  columns: { name: string; type: string }[]
}

const { escapeIdentifier: quoted } = pg
export const ROWS_A_BATCH = 500

/** Read from the catalogue, so that a new table is backed up without a word here. */
export async function listTables(db: Db): Promise<Table[]> {
  const { rows } = await db.query<Table>(
    `SELECT relname AS name, json_agg(json_build_object(
       'name', attname, 'type', format_type(atttypid, atttypmod)) ORDER BY attnum) AS columns
     FROM pg_class JOIN pg_attribute ON attrelid = pg_class.oid
     WHERE relnamespace = 'public'::regnamespace AND relkind = 'r' AND relname <> 'migrations'
       AND attnum > 0 AND NOT attisdropped AND attgenerated = ''
     GROUP BY relname ORDER BY relname`,
  )
  return rows
}

/** Batches of lines. Each is a JSON array of one row's values, as PostgreSQL writes them in text. */
export async function* readTable(tx: Tx, { name, columns }: Table): AsyncGenerator<string[]> {
  const values = columns.map((column) => `${quoted(column.name)}::text`)
  await tx.query(
    `DECLARE dump CURSOR FOR SELECT to_json(ARRAY[${values}])::text AS line FROM ${quoted(name)}`,
  )
  for (;;) {
    const { rows } = await tx.query<{ line: string }>(`FETCH ${ROWS_A_BATCH} FROM dump`)
    if (rows.length === 0) break
    // Readers of lines take these two characters for line ends.
    yield rows.map(({ line }) =>
      line.replaceAll('\u2028', '\\u2028').replaceAll('\u2029', '\\u2029'),
    )
  }
  await tx.query('CLOSE dump')
}

export async function insertLines(
  tx: Tx,
  { name, columns }: Table,
  lines: string[],
): Promise<void> {
  await tx.query(
    `INSERT INTO ${quoted(name)} (${columns.map((column) => quoted(column.name))})
     OVERRIDING SYSTEM VALUE
     SELECT ${columns.map(({ type }, index) => `(line ->> ${index})::${type}`)}
     FROM jsonb_array_elements($1) AS line`,
    [`[${lines}]`],
  )
}

export async function readSequences(db: Db): Promise<Record<string, number>> {
  const { rows } = await db.query<{ name: string; value: number }>(
    `SELECT sequencename AS name, last_value AS value FROM pg_sequences
     WHERE schemaname = 'public' AND last_value IS NOT NULL`,
  )
  return Object.fromEntries(rows.map(({ name, value }) => [name, value]))
}

export async function writeSequences(db: Db, values: Record<string, number>): Promise<void> {
  await db.query('SELECT setval(quote_ident(key), value::bigint) FROM jsonb_each_text($1)', [
    values,
  ])
}

/** Empties the tables and lets `fill` load them in any order. Every reference is checked afterwards. */
export async function refillTables(
  tx: Tx,
  tables: Table[],
  fill: () => Promise<void>,
): Promise<void> {
  const { rows: keys } = await tx.query<{ drop: string; add: string }>(
    `SELECT format('ALTER TABLE %s DROP CONSTRAINT %I', conrelid::regclass, conname) AS drop,
       format('ALTER TABLE %s ADD CONSTRAINT %I %s', conrelid::regclass, conname,
         pg_get_constraintdef(oid)) AS add
     FROM pg_constraint WHERE contype = 'f' AND connamespace = 'public'::regnamespace ORDER BY oid`,
  )
  const names = tables.map(({ name }) => quoted(name))
  const triggers = (verb: string): string[] =>
    names.map((name) => `ALTER TABLE ${name} ${verb} TRIGGER USER`)
  await tx.query(
    [...keys.map((key) => key.drop), ...triggers('DISABLE'), `TRUNCATE ${names}`].join(';'),
  )
  await fill()
  await tx.query([...keys.map((key) => key.add), ...triggers('ENABLE'), 'ANALYZE'].join(';'))
}

export async function holdsShopData(db: Db): Promise<boolean> {
  const sql = 'SELECT 1 WHERE EXISTS (SELECT FROM accounts) OR EXISTS (SELECT FROM products)'
  return (await db.query(sql)).rowCount === 1
}
