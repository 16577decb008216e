import { randomBytes } from 'node:crypto'
import type { Language, ProfileForm, SignedIn } from '@saoek/domain'
import { refuse } from '../i18n/frame'
import type { Backend } from '../lib/backend'
import type { Database } from '../lib/db'
import { sha256 } from '../lib/hash'
import type { Identity } from '../lib/idToken'
import { insertAccount, refreshAccount } from '../models/accounts'
import { deleteSessions, insertSession } from '../models/sessions'

export function startSession(
  db: Database,
  identity: Identity,
  { displayName, phone }: Partial<ProfileForm>,
  language: Language,
): Promise<SignedIn> {
  return db.transaction(async (tx) => {
    if (displayName && phone) {
      await insertAccount(tx, identity.subject, { displayName, phone }, language)
    }
    const profile = await refreshAccount(tx, identity)
    if (!profile) throw refuse(422, 'profile_required').at(displayName ? 'phone' : 'displayName')
    const token = randomBytes(32).toString('base64url')
    await insertSession(tx, profile.id, sha256(token))
    return { token, profile }
  })
}

/** Ends one session of an account or, with no hash, all of them, on every server. */
export async function endSessions(backend: Backend, userId: string, hash?: string): Promise<void> {
  backend.live.endSessions(await deleteSessions(backend.db, userId, hash))
}
