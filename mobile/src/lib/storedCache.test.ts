import AsyncStorage from '@react-native-async-storage/async-storage'
import { QueryClient } from '@tanstack/react-query'
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client'
import { storedCache } from './storedCache'

const newClient = () => new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } })

const storedRows = async () => AsyncStorage.multiGet(await AsyncStorage.getAllKeys())
const save = (queryClient) => persistQueryClientSave({ ...storedCache, queryClient })

async function restored(buster = storedCache.buster) {
  const queryClient = newClient()
  await persistQueryClientRestore({ ...storedCache, buster, queryClient })
  return queryClient
}

test('however much is browsed, the cache fits an Android row and keeps what matters', async () => {
  const queryClient = newClient()
  await queryClient.fetchQuery({
    queryKey: ['plans'],
    queryFn: () => 'แผนงบ',
    meta: { stored: 'first' },
  })
  for (let page = 1; page <= 300; page++)
    queryClient.setQueryData(['page', page], 'กระเบื้อง'.repeat(1000), {
      updatedAt: Date.now() + page,
    })
  await save(queryClient)

  expect(Buffer.byteLength((await storedRows()).join())).toBeLessThan(1_100_000)
  const after = await restored()
  expect([['plans'], ['page', 300], ['page', 1]].map((key) => !!after.getQueryData(key))).toEqual([
    true,
    true,
    false,
  ])
  expect((await restored('a later release')).getQueryCache().getAll()).toEqual([])
  expect(await storedRows()).toEqual([])
})

test('a list too long to store keeps its first pages', async () => {
  const queryClient = newClient()
  const pageParams = Array.from({ length: 125 }, (_, page) => page)
  const pages = pageParams.map((page) => ({ page, text: 'บ้าน'.repeat(2000) }))
  queryClient.setQueryData(['ideas'], { pages, pageParams })
  await save(queryClient)

  expect((await restored()).getQueryData(['ideas'])).toEqual({
    pages: pages.slice(0, 5),
    pageParams: [0, 1, 2, 3, 4],
  })
})

test('a changed answer replaces its own row, and no other is written', async () => {
  const queryClient = newClient()
  queryClient.setQueryData(['steady'], 'same')
  queryClient.setQueryData(['changing'], 'first', { updatedAt: Date.now() })
  await save(queryClient)
  const { dataUpdatedAt } = queryClient.getQueryState(['changing'])
  queryClient.setQueryData(['changing'], 'second', { updatedAt: dataUpdatedAt })
  AsyncStorage.multiSet.mockClear()
  await save(queryClient)

  expect(AsyncStorage.multiSet.mock.calls.join()).not.toContain('steady')
  expect((await storedRows()).join()).not.toContain('first')
  const after = await restored()
  expect([after.getQueryData(['steady']), after.getQueryData(['changing'])]).toEqual([
    'same',
    'second',
  ])
})
