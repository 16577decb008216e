import { useRef } from 'react'

/** Ignores a second tap that lands before the screen has shown the first as pending. */
export function useOneAtATime<Args extends unknown[]>(
  work: (...args: Args) => Promise<unknown>,
): (...args: Args) => Promise<void> {
  const running = useRef(false)
  return async (...args) => {
    if (running.current) return
    running.current = true
    await work(...args).finally(() => (running.current = false))
  }
}
