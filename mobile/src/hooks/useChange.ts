import { useMutation, type QueryKey, type UseMutationResult } from '@tanstack/react-query'
import { randomUUID } from 'expo-crypto'
import { useState } from 'react'
import { queryClient } from '../lib/queryClient'

export type Change<Input = void, Result = unknown> = UseMutationResult<Result, Error, Input>

/** A write, with the queries that it outdates. A refusal outdates them too. */
export function useChange<Result, Input = void>(
  send: (input: Input) => Promise<Result>,
  ...outdated: QueryKey[]
): Change<Input, Result> {
  return useMutation({
    mutationFn: (input: Input) => send(input),
    onSettled: () => {
      for (const queryKey of outdated) void queryClient.invalidateQueries({ queryKey })
    },
  })
}

/** A write that makes a record. Sent again after a lost answer, it makes no second one. */
export function useCreate<Result, Input>(
  send: (input: Input, idempotencyKey: string) => Promise<Result>,
  ...outdated: QueryKey[]
): Change<Input, Result> {
  const [keys] = useState(() => new Map<string, string>())
  return useChange(
    async (input: Input) => {
      const request = JSON.stringify(input)
      if (!keys.has(request)) keys.set(request, randomUUID())
      const result = await send(input, keys.get(request)!)
      keys.delete(request)
      return result
    },
    ...outdated,
  )
}
