import { getMe, updateMe, type Profile, type ProfileChange } from '@saoek/domain'
import { useQuery } from '@tanstack/react-query'
import { createContext, useContext, useEffect } from 'react'
import { call } from '../api/client'
import { queryClient } from '../lib/queryClient'
import { useSession } from '../store/session'
import { useChange, type Change } from './useChange'

export const PROFILE_KEY = ['me']

export const ProfileContext = createContext<Profile | null>(null)

/** The person who is signed in. */
export function useProfile(): Profile {
  return useContext(ProfileContext)!
}

/** Keeps the session's copy of the profile as the server has it. */
export function useFreshProfile(): void {
  const { data: profile } = useQuery({
    queryKey: PROFILE_KEY,
    queryFn: ({ signal }) => call(getMe, { signal }),
    meta: { stored: 'never' },
  })
  useEffect(() => {
    if (profile) useSession.setState({ profile })
  }, [profile])
}

export function useChangeProfile(): Change<ProfileChange> {
  return useChange(async (body: ProfileChange) =>
    queryClient.setQueryData(PROFILE_KEY, await call(updateMe, { body })),
  )
}
