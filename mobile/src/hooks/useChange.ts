import { useMutation, type QueryKey, type UseMutationResult } from '@tanstack/react-query'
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
