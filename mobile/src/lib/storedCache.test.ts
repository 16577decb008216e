import AsyncStorage from '@react-native-async-storage/async-storage'
import { QueryClient } from '@tanstack/react-query'
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client'
import { storedCache } from './storedCache'

const newClient = () => new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } })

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
  await persistQueryClientSave({ ...storedCache, queryClient })

  expect(Buffer.byteLength(await AsyncStorage.getItem('saoek.cache'))).toBeLessThan(1_100_000)
  const after = await restored()
  expect([['plans'], ['page', 300], ['page', 1]].map((key) => !!after.getQueryData(key))).toEqual([
    true,
    true,
    false,
  ])
  expect((await restored('a later release')).getQueryCache().getAll()).toEqual([])
})
