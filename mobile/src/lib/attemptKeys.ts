import { randomUUID } from 'expo-crypto'

const keys = new Map<string, string>()

/**
 * Gives the same request the same `Idempotency-Key` until it has succeeded, and for `lingerMs`
 * after. So a retry of a lost answer, or a double tap, is done once.
 */
export async function withAttemptKey<Reply>(
  request: object,
  send: (idempotencyKey: string) => Promise<Reply>,
  lingerMs = 0,
): Promise<Reply> {
  const sameness = JSON.stringify(request)
  if (!keys.has(sameness)) keys.set(sameness, randomUUID())
  const reply = await send(keys.get(sameness)!)
  setTimeout(() => keys.delete(sameness), lingerMs)
  return reply
}
