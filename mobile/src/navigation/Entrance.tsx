import { useEffect, type ReactNode } from 'react'
import { useBudgetPlans, useRates } from '../hooks/budget'
import { useConfig } from '../hooks/config'
import { useJobs } from '../hooks/jobs'
import { useChatEvents } from '../hooks/messages'
import { ProfileContext, useFreshProfile } from '../hooks/profile'
import { useLiveUpdates } from '../hooks/useLiveUpdates'
import { usePush } from '../hooks/usePush'
import { useUnsentSync } from '../hooks/useUnsentSync'
import { useLanguage } from '../i18n'
import { declareLanguage } from '../lib/browserAccess'
import { startCrashReports } from '../lib/crashReports'
import { SignInScreen } from '../screens/auth/SignInScreen'
import { useSession } from '../store/session'
import { RootNavigator } from './RootNavigator'

/** What runs unseen for as long as someone is signed in. */
function Background(): null {
  useFreshProfile()
  useLiveUpdates()
  useChatEvents()
  useUnsentSync()
  usePush()
  // Read now, so that the planner and Projects work on a building site with no signal.
  useRates()
  useBudgetPlans()
  useJobs()
  return null
}

/** Sign-in, or the app. The navigator mounts afterwards, so that a link opened first still leads on. */
export function Entrance({ fromHome }: { fromHome: boolean }): ReactNode {
  const { token, profile } = useSession()
  const dsn = useConfig().data?.sentryDsn
  const userId = profile?.id
  const language = useLanguage()
  useEffect(() => declareLanguage(language), [language])
  useEffect(() => {
    if (dsn) startCrashReports(dsn, userId)
  }, [dsn, userId])

  if (!token || !profile) return <SignInScreen />
  return (
    <ProfileContext value={profile}>
      <Background />
      <RootNavigator role={profile.role} fromHome={fromHome} />
    </ProfileContext>
  )
}
