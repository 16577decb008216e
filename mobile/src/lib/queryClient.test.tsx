import { useQuery } from '@tanstack/react-query'
import { renderHook, waitFor } from '@testing-library/react-native'
import { queryClient } from './queryClient'

test('an answer that arrives before the page has first read its query still reaches the page', async () => {
  const { result } = renderHook(() => {
    const query = useQuery(
      { queryKey: ['early'], queryFn: async () => 'here', gcTime: Infinity },
      queryClient,
    )
    return { query, onRefresh: query.refetch }
  })
  await waitFor(() => expect(queryClient.getQueryData(['early'])).toBe('here'))
  await waitFor(() => expect(result.current.query.data).toBe('here'))
})
