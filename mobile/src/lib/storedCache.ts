import AsyncStorage from '@react-native-async-storage/async-storage'
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister'
import type { InfiniteData } from '@tanstack/react-query'
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client'
import { CACHE_LIFE_MS } from './queryClient'
import { RELEASE } from './release'

type StoredQuery = PersistedClient['clientState']['queries'][number]

interface Row {
  key: string
  text: string
  bytes: number
}

const HEAD_KEY = 'saoek.cache'
// Each answer has a row of its own, so that a new one does not rewrite all the others.
const ROW_PREFIX = `${HEAD_KEY}/`

// In all, so that no row nears the 2 MB that Android can read back.
const MOST_BYTES = 1_000_000
// A long list keeps its start. Every page kept is also fetched again after a restart.
const MOST_PAGES = 5

function shortened(data: unknown): unknown {
  const { pages, pageParams } = (data ?? {}) as Partial<InfiniteData<unknown>>
  if (!pages || !pageParams) return data
  return { pages: pages.slice(0, MOST_PAGES), pageParams: pageParams.slice(0, MOST_PAGES) }
}

// Answers are immutable, so each is measured once however often the cache is written.
const rows = new WeakMap<object, Row>()

function rowOf(query: StoredQuery): Row {
  const { state, queryHash } = query
  if (!rows.has(state)) {
    // An answer whose refresh failed is still the best there is after a restart.
    const mended = { status: 'success', error: null, fetchFailureReason: null }
    const text = JSON.stringify({
      ...query,
      state: { ...state, ...mended, data: shortened(state.data) },
    })
    const key = `${ROW_PREFIX}${state.dataUpdatedAt}.${state.dataUpdateCount}${queryHash}`
    rows.set(state, { key, text, bytes: new TextEncoder().encode(key + text).length })
  }
  return rows.get(state)!
}

function worth(query: StoredQuery): number {
  return query.state.dataUpdatedAt + (query.meta?.stored === 'first' ? CACHE_LIFE_MS : 0)
}

/** All but the oldest answers that do not fit. */
function rowsWithinLimit(queries: StoredQuery[]): Row[] {
  let room = MOST_BYTES
  const kept: Row[] = []
  for (const row of [...queries].sort((a, b) => worth(b) - worth(a)).map(rowOf)) {
    if (row.bytes > room) continue
    room -= row.bytes
    kept.push(row)
  }
  return kept
}

async function storedRowKeys(): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(ROW_PREFIX))
}

/** Leaves the stored rows as `wanted`, and writes only the new ones. */
async function keepRows(wanted: Row[]): Promise<void> {
  const outdated = new Set(await storedRowKeys())
  const added = wanted.filter(({ key }) => !outdated.delete(key))
  if (added.length > 0) await AsyncStorage.multiSet(added.map(({ key, text }) => [key, text]))
  if (outdated.size > 0) await AsyncStorage.multiRemove([...outdated])
}

async function storeRows({ clientState, ...head }: PersistedClient): Promise<string> {
  // Drawing a new page and storing it would together stall a scroll.
  await new Promise((resume) => setTimeout(resume))
  await keepRows(rowsWithinLimit(clientState.queries))
  return JSON.stringify(head)
}

async function readRows(head: string): Promise<PersistedClient> {
  const stored = await AsyncStorage.multiGet(await storedRowKeys())
  const queries = stored.flatMap(([, text]) => (text ? [JSON.parse(text)] : []))
  return { ...JSON.parse(head), clientState: { mutations: [], queries } }
}

export const storedCache: Omit<PersistQueryClientOptions, 'queryClient'> = {
  persister: createAsyncStoragePersister({
    key: HEAD_KEY,
    storage: {
      getItem: (key) => AsyncStorage.getItem(key),
      setItem: (key, head) => AsyncStorage.setItem(key, head),
      removeItem: (key) => AsyncStorage.removeItem(key).then(() => keepRows([])),
    },
    serialize: storeRows,
    deserialize: readRows,
  }),
  maxAge: CACHE_LIFE_MS,
  // Another release's answers may have another shape.
  buster: RELEASE,
  dehydrateOptions: {
    shouldDehydrateQuery: ({ state, meta }) => state.data !== undefined && meta?.stored !== 'never',
    shouldDehydrateMutation: () => false,
  },
}
