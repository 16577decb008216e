import {
  getConfig,
  signInWithGoogle,
  signOut,
  type ProfileForm,
  type SignInRequest,
} from '@saoek/domain'
import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'
import { call } from '../api/client'
import { ApiFailure } from '../api/failure'
import { askGoogle } from '../lib/googleSignIn'
import { beginSession, endSession } from '../lib/sessionLife'
import { openTab } from '../navigation/hooks'
import { dropUnsent } from '../store/unsent'
import { useConfig } from './config'
import type { Change } from './useChange'

interface SignIn {
  attempt: Change<ProfileForm | undefined, void>
  /** Google has vouched for someone new, who must give a name and phone. */
  needsProfile: boolean
  startOver: () => void
}

export function useSignIn(): SignIn {
  const config = useConfig()
  const [newcomer, setNewcomer] = useState<SignInRequest>()
  const attempt = useMutation({
    meta: { quiet: true },
    mutationFn: async (profile: ProfileForm | undefined) => {
      const proof = newcomer ?? (await askGoogle(config.data ?? (await call(getConfig))))
      if (!proof) return
      try {
        await beginSession(await call(signInWithGoogle, { body: { ...proof, ...profile } }))
      } catch (error) {
        if (error instanceof ApiFailure && error.code === 'profile_required')
          return setNewcomer(proof)
        // Google's token ran out while the form was open.
        if (error instanceof ApiFailure && error.status === 401) setNewcomer(undefined)
        throw error
      }
    },
  })
  return { attempt, needsProfile: !!newcomer, startOver: () => setNewcomer(undefined) }
}

/** Leaves nothing of the account on this phone. */
export async function leaveAccount(): Promise<void> {
  dropUnsent()
  openTab('Home')
  // Offline too, someone must be able to hand their phone over signed out.
  await call(signOut, { timeoutMs: 3000 }).catch(() => undefined)
  await endSession()
}
