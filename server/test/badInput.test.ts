import { randomUUID } from 'node:crypto'
import {
  nameOf,
  prepareCall,
  sendCall,
  setStage,
  type ReadyCall,
  type Stage,
} from '@saoek/dev/examples/index'
import type { Endpoint } from '@saoek/domain'
import fc from 'fast-check'
import { beforeAll, expect, test } from 'vitest'
import { listTables } from '../src/models/snapshot'
import { serverForTests } from './server'

const server = serverForTests({ SMTP_URL: '' })

// As JSON text, since some of these cannot be written any other way.
const ODD_VALUES = [
  ...['null', 'true', '[]', '{}', '[null]', '["a","b"]', '{"__proto__":{"a":1},"\\u0000":1}'],
  ...[
    '0',
    '-1',
    '0.5',
    '2147483648',
    '1e12',
    '1e308',
    '1e999',
    '5e-324',
    '"NaN"',
    '"1e999999999"',
    '"๑๒"',
  ],
  ...[
    '""',
    '" "',
    '"a\\u0000b"',
    '"\\ud800"',
    '"\\u202e😀\\u200b"',
    '"ำ้้้้"',
    '"constructor"',
    `"%_\\\\'\\"&|!:*()"`,
  ],
  ...['"0000-01-01"', '"0000-01-01T00:00:00Z"', `"${randomUUID()}"`, `"${'9'.repeat(39)}"`],
  ...[`"${'ก'.repeat(190)}"`, `"${'a '.repeat(100_000)}"`, `[${Array(20_000).fill(0)}]`],
  '['.repeat(20_000) + ']'.repeat(20_000),
]
const TRIES_A_FIELD = process.env.EVERY_ODD_VALUE ? ODD_VALUES.length : 6
const SLOT = 'the odd value goes here'

type Schema = { properties?: Record<string, Schema>; items?: Schema; anyOf?: Schema[] }
type Operation = {
  parameters: { name: string; in: string }[]
  requestBody?: { content: Record<string, { schema: Schema }> }
}

/** The path to every value that the schema allows or the example holds, the whole body first. */
function fieldsOf(schema: Schema = {}, example?: unknown): string[][] {
  const { properties = {}, items } = schema.anyOf?.[0] ?? schema
  const given = typeof example === 'object' ? Object(example) : {}
  const names = items ? ['0'] : [...new Set([...Object.keys(properties), ...Object.keys(given)])]
  return [
    [],
    ...names.flatMap((name) =>
      fieldsOf(items ?? properties[name], given[name]).map((rest) => [name, ...rest]),
    ),
  ]
}

function withSlot(value: unknown, [name, ...rest]: string[]): unknown {
  if (name === undefined) return SLOT
  const copy = name === '0' ? [...((value as unknown[]) ?? [])] : { ...Object(value) }
  return Object.assign(copy, { [name]: withSlot(copy[name], rest) })
}

type Spoiler = [string, (call: ReadyCall, odd: string) => ReturnType<typeof sendCall>]

function spoilersOf({ parameters, requestBody }: Operation, example: ReadyCall): Spoiler[] {
  const inUrl = (odd: string) => (odd.length > 1000 ? odd.slice(0, 1500) : JSON.parse(odd))
  const spoilers: Spoiler[] = parameters
    .filter((parameter) => parameter.in !== 'header')
    .map(({ name, in: place }) => [
      name,
      (call, odd) =>
        sendCall({
          ...call,
          ...(place === 'path'
            ? { id: String(inUrl(odd)) || ' ' }
            : { query: { ...call.query, [name]: inUrl(odd) } }),
        }),
    ])
  if (example.file) {
    for (const part of ['name', 'content']) {
      spoilers.push([
        `file ${part}`,
        (call, odd) => sendCall({ ...call, file: { ...call.file!, [part]: String(inUrl(odd)) } }),
      ])
    }
  }
  const schema = requestBody?.content['application/json']?.schema
  for (const path of schema ? fieldsOf(schema, example.body) : []) {
    spoilers.push([
      `body ${path.join('.')}`,
      (call, odd) =>
        sendCall(
          call,
          JSON.stringify(withSlot(call.body, path)).replace(`"${SLOT}"`, () => odd),
        ),
    ])
  }
  return spoilers
}

let stage: Stage
const prepare = async (endpoint: Endpoint) =>
  prepareCall(endpoint, { ...stage, owner: await server.signIn() })

beforeAll(async () => {
  stage = await setStage(server.signIn)
  // Every row that is written leaves a note, which a rollback takes away with it.
  const tables = await listTables(server.db)
  await server.db.query(`
    CREATE TABLE writes (name text);
    CREATE FUNCTION note_write() RETURNS trigger LANGUAGE plpgsql
      AS 'BEGIN INSERT INTO writes VALUES (TG_TABLE_NAME); RETURN NULL; END';
    ${tables.map(({ name }) => `CREATE TRIGGER note_write AFTER INSERT OR UPDATE OR DELETE ON ${name} FOR EACH ROW EXECUTE FUNCTION note_write()`).join(';')};
    DROP TRIGGER note_write ON socket_io_attachments`)
})

const takeWrites = async () => (await server.db.query('DELETE FROM writes RETURNING name')).rows

test('every route answers a good call with the reply that it declares', async () => {
  for (const endpoint of server.endpoints) {
    const { status, body } = await sendCall(await prepare(endpoint))
    expect
      .soft(status, `${nameOf(endpoint)} ${body.message} (see dev/src/examples)`)
      .toBeLessThan(300)
    if (!endpoint.produces)
      expect.soft(endpoint.reply.safeParse(body).error?.message, nameOf(endpoint)).toBeUndefined()
  }
}, 300_000)

test('no odd value in any field of any route gets a 500, hangs, or is half written', async () => {
  const { paths } = (await server.nobody.get('/openapi.json')).body
  const faults: string[] = []
  let seed = 9
  for (const endpoint of server.endpoints) {
    let call = await prepare(endpoint)
    await takeWrites()
    for (const [field, spoil] of spoilersOf(
      paths[endpoint.path.replace(/:(\w+)/g, '{$1}')][endpoint.method],
      call,
    )) {
      const some = fc.subarray(ODD_VALUES, { minLength: TRIES_A_FIELD, maxLength: TRIES_A_FIELD })
      for (const odd of fc.sample(some, { seed: seed++, numRuns: 1 })[0]) {
        const { status, body } = await spoil(call, odd)
        const tried = `${nameOf(endpoint)}, ${field} = ${odd.slice(0, 30)}: ${status} ${body.code}`
        // The database's own refusal is a last resort, which names no field.
        if (status >= 500 || body.code === 'value_out_of_range' || (status >= 400 && !body.message))
          faults.push(tried)
        if (endpoint.method === 'get') continue
        if (status < 300) call = await prepare(endpoint)
        const written = await takeWrites()
        if (status >= 400 && written.length > 0)
          faults.push(`${tried} wrote ${JSON.stringify(written)}`)
      }
    }
  }
  expect(faults).toEqual([])
}, 900_000)
