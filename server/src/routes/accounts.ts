import {
  DONE,
  getConfig,
  getHealth,
  getMe,
  signInWithGoogle,
  signOut,
  updateMe,
} from '@saoek/domain'
import type { Profile } from '@saoek/domain'
import type { Router } from 'express'
import { refuse } from '../i18n/frame'
import type { Backend } from '../lib/backend'
import { idTokenVerifier } from '../lib/idToken'
import { serve } from '../lib/serve'
import { changeProfile, findProfile } from '../models/accounts'
import { endSessions, startSession } from '../services/sessions'

function stillThere(profile: Profile | undefined): Profile {
  if (!profile) throw refuse(401, 'not_signed_in')
  return profile
}

export function accountRoutes(router: Router, backend: Backend): void {
  const { db, settings, log } = backend
  const verifyIdToken = idTokenVerifier(settings)

  serve(router, getHealth, async () => {
    await db.query('SELECT 1').catch(() => Promise.reject(refuse(503, 'unavailable')))
    return DONE
  })

  serve(router, getConfig, () => ({
    issuer: settings.OPENID_ISSUER,
    authorizationEndpoint: settings.OPENID_AUTHORIZATION_URL,
    clientId: settings.GOOGLE_CLIENT_IDS[0],
    paymentsEnabled: backend.payments !== undefined,
    publicOrigin: settings.PUBLIC_ORIGIN,
    sentryDsn: settings.SENTRY_DSN ?? null,
  }))

  serve(router, signInWithGoogle, async ({ body, language }) => {
    const identity = await verifyIdToken(body.idToken, body.nonceSecret).catch((error: Error) => {
      log.warn({ reason: error.message }, 'sign-in refused')
      throw refuse(401, 'sign_in_failed')
    })
    return startSession(db, identity, body, language)
  })

  serve(router, signOut, async ({ account }) => {
    await endSessions(backend, account.id, account.tokenHash)
    return DONE
  })

  serve(router, getMe, async ({ account }) => stillThere(await findProfile(db, account.id)))

  serve(router, updateMe, async ({ account, body }) =>
    stillThere(await changeProfile(db, account.id, body)),
  )
}
