import AsyncStorage from '@react-native-async-storage/async-storage'
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister'
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client'
import { CACHE_LIFE_MS } from './queryClient'
import { RELEASE } from './release'

type StoredQuery = PersistedClient['clientState']['queries'][number]

// Android cannot read back a stored value of about 2 MB.
const MOST_BYTES = 1_000_000

// Answers are immutable, so each is measured once however often the cache is written.
const written = new WeakMap<object, { text: string; bytes: number }>()

function write(query: StoredQuery): { text: string; bytes: number } {
  if (!written.has(query.state)) {
    // An answer whose refresh failed is still the best there is after a restart.
    const state = { ...query.state, status: 'success', error: null, fetchFailureReason: null }
    const text = JSON.stringify({ ...query, state })
    written.set(query.state, { text, bytes: new TextEncoder().encode(text).length })
  }
  return written.get(query.state)!
}

function worth(query: StoredQuery): number {
  return query.state.dataUpdatedAt + (query.meta?.stored === 'first' ? CACHE_LIFE_MS : 0)
}

/** The cache as JSON, less the oldest answers that do not fit. */
function serializeWithinLimit({ timestamp, buster, clientState }: PersistedClient): string {
  let room = MOST_BYTES
  const kept: string[] = []
  for (const query of [...clientState.queries].sort((a, b) => worth(b) - worth(a))) {
    const { text, bytes } = write(query)
    if (bytes > room) continue
    room -= bytes
    kept.push(text)
  }
  const head = `"timestamp":${timestamp},"buster":${JSON.stringify(buster)}`
  return `{${head},"clientState":{"mutations":[],"queries":[${kept.join(',')}]}}`
}

const nextTurn = (): Promise<void> => new Promise((resume) => setTimeout(resume))

/** Drawing a new page, serializing it and writing it would together stall a scroll. */
async function serializeInOwnTurn(client: PersistedClient): Promise<string> {
  await nextTurn()
  const text = serializeWithinLimit(client)
  await nextTurn()
  return text
}

export const storedCache: Omit<PersistQueryClientOptions, 'queryClient'> = {
  persister: createAsyncStoragePersister({
    storage: AsyncStorage,
    key: 'saoek.cache',
    serialize: serializeInOwnTurn,
  }),
  maxAge: CACHE_LIFE_MS,
  // Another release's answers may have another shape.
  buster: RELEASE,
  dehydrateOptions: {
    shouldDehydrateQuery: ({ state, meta }) => state.data !== undefined && meta?.stored !== 'never',
    shouldDehydrateMutation: () => false,
  },
}
