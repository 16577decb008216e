import { once } from 'node:events'
import { createRequire } from 'node:module'
import { Readable } from 'node:stream'
import { setImmediate as nextTurn } from 'node:timers/promises'
import { Worker } from 'node:worker_threads'
import { parse } from 'csv-parse'
import { stringify } from 'csv-stringify/sync'
import { unzipSync } from 'fflate'
import iconv from 'iconv-lite'
import { detect } from 'jschardet'
import type { Sheet } from 'read-excel-file/node'

export type Table = AsyncIterable<string[]> | Iterable<string[]>

/** Makes Excel read a CSV file as UTF-8. */
export const BYTE_ORDER_MARK = '\uFEFF'

const DELIMITERS = [',', ';', '\t', '|']
const CHUNK_BYTES = 32_768
const SIGNIFICANT_DIGITS = 15

/** A cell that a spreadsheet would run gains an apostrophe, which `cleanCell` takes off again. */
export function writeCsv(rows: string[][]): string {
  const guarded = rows.map((cells) =>
    cells.map((cell) => (cell ? cell.replace(/^(?='*[=+\-@\t\r])/, "'") : null)),
  )
  return stringify(guarded, { record_delimiter: 'windows', quoted_match: /[;\t\r\n]/ })
}

export function cleanCell(cell: string): string {
  return cell && cell.trim().replace(/^'(?='*[=+\-@])/, '')
}

export const isWorkbook = (bytes: Buffer): boolean =>
  bytes.toString('latin1', 0, 4) === 'PK\x03\x04'

export function unpackedBytes(workbook: Buffer): number {
  let total = 0
  unzipSync(workbook, { filter: ({ originalSize }) => (total += originalSize) < 0 })
  return total
}

/** A spreadsheet shows 15 digits, so 126.50000000000001 is 126.5 to whoever typed it. */
function shownAs(cell: unknown): string {
  if (typeof cell === 'number') return String(Number(cell.toPrecision(SIGNIFICANT_DIGITS)))
  return cell instanceof Date ? cell.toISOString().slice(0, 10) : String(cell ?? '')
}

const WORKBOOK_READER = `
  const { parentPort, workerData: { library, bytes } } = require('node:worker_threads')
  require(library).default(Buffer.from(bytes)).then((sheets) => parentPort.postMessage(sheets))`

/** In a thread of its own, since a large workbook takes seconds and cannot be read in parts. */
async function readWorkbook(bytes: Buffer): Promise<Sheet[]> {
  const library = createRequire(import.meta.url).resolve('read-excel-file/node')
  const worker = new Worker(WORKBOOK_READER, {
    eval: true,
    execArgv: [],
    workerData: { library, bytes },
    resourceLimits: { maxOldGenerationSizeMb: 768 },
  })
  const [sheets] = await once(worker, 'message').finally(() => worker.terminate())
  return sheets
}

async function* inChunks(bytes: Buffer): AsyncGenerator<Buffer> {
  for (let at = 0; at < bytes.length; at += CHUNK_BYTES)
    yield nextTurn(bytes.subarray(at, at + CHUNK_BYTES))
}

/** Each way to read a file: a workbook's sheets, or text under each delimiter. */
export async function* readTables(bytes: Buffer): AsyncGenerator<Table> {
  if (isWorkbook(bytes)) {
    for (const { data } of await readWorkbook(bytes)) yield data.map((cells) => cells.map(shownAs))
    return
  }
  const { encoding } = detect(bytes, { detectEncodings: ['UTF-8', 'CP874', 'UTF-16LE'] })
  const text = Buffer.from(iconv.decode(bytes, encoding ?? 'UTF-8'))
  for (const delimiter of DELIMITERS)
    yield Readable.from(inChunks(text)).pipe(
      parse({
        delimiter,
        record_delimiter: ['\r\n', '\n', '\r'],
        relax_column_count: true,
        relax_quotes: true,
        ltrim: delimiter !== '\t',
      }),
    )
}
