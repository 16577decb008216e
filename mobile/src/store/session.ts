import type { Profile } from '@saoek/domain'
import { phoneStore } from './stored'

interface Session {
  token: string | null
  /** Outlives an expired token, so that the next sign-in can tell whether the account changed. */
  profile: Profile | null
}

// The token is written to the keychain alone.
export const useSession = phoneStore<Session>(
  'session',
  () => ({ token: null, profile: null }),
  ({ profile }) => ({ profile }),
)
