import type { Role } from '@saoek/domain'
import { LRUCache } from 'lru-cache'
import { sha256 } from './hash'

/** Whoever sent a request or holds a socket. */
export interface Account {
  id: string
  role: Role
  tokenHash: string
}

export interface SessionCache {
  accountOf(token: string): Promise<Account | undefined>
  forget(tokenHashes: string[]): void
}

// A sign-out is announced to every server at once. This bounds how long a missed announcement,
// or a role changed from the command line, goes unnoticed.
const REMEMBER_MS = 2000

export function createSessionCache(
  find: (tokenHash: string) => Promise<Account | undefined>,
): SessionCache {
  const known = new LRUCache<string, Account>({ max: 20_000, ttl: REMEMBER_MS })
  let signOuts = 0
  return {
    async accountOf(token): Promise<Account | undefined> {
      const tokenHash = sha256(token)
      const remembered = known.get(tokenHash)
      if (remembered) return remembered
      const signOutsBefore = signOuts
      const account = await find(tokenHash)
      if (signOuts === signOutsBefore) known.set(tokenHash, account)
      return account
    },
    forget(tokenHashes): void {
      signOuts += 1
      for (const tokenHash of tokenHashes) known.delete(tokenHash)
    },
  }
}
