import { createRemoteJWKSet, jwtVerify } from 'jose'
import type { Settings } from '../config/settings'
import { sha256 } from './hash'

export interface Identity {
  subject: string
  verifiedEmail: string | null
}

export type VerifyIdToken = (idToken: string, nonceSecret: string) => Promise<Identity>

export function idTokenVerifier(settings: Settings): VerifyIdToken {
  const keys = createRemoteJWKSet(new URL(settings.OPENID_KEYS_URL))
  return async (idToken, nonceSecret) => {
    const { payload } = await jwtVerify(idToken, keys, {
      algorithms: ['RS256'],
      // Google writes its issuer with or without the scheme.
      issuer: [settings.OPENID_ISSUER, settings.OPENID_ISSUER.replace('https://', '')],
      audience: settings.GOOGLE_CLIENT_IDS,
      requiredClaims: ['sub', 'exp'],
    })
    if (payload.nonce !== sha256(nonceSecret)) throw new Error('nonce does not match its secret')
    const verified = payload.email_verified === true && typeof payload.email === 'string'
    return {
      subject: String(payload.sub),
      verifiedEmail: verified ? String(payload.email).toLowerCase() : null,
    }
  }
}
