import { getConfig, type PublicConfig } from '@saoek/domain'
import { queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query'
import { call } from '../api/client'

export const configQuery = queryOptions({
  queryKey: ['config'],
  queryFn: ({ signal }) => call(getConfig, { signal }),
  meta: { stored: 'first' },
})

export function useConfig(): UseQueryResult<PublicConfig> {
  return useQuery(configQuery)
}
