import { z } from 'zod'
import { Done, endpoint, Language, Moment, Phone, requiredText, Role } from '../common'
import { NotifyType } from './notifications'

export const Profile = z.object({
  id: z.uuid(),
  role: Role,
  email: z.string().nullable(),
  displayName: z.string(),
  phone: z.string(),
  language: Language,
  pointsBalance: z.int(),
  notifyPrefs: z.record(NotifyType, z.boolean()),
  createdAt: Moment,
})
export type Profile = z.infer<typeof Profile>

export const ProfileForm = z.object({ displayName: requiredText(80), phone: Phone })
export type ProfileForm = z.infer<typeof ProfileForm>

export const ProfileChange = ProfileForm.extend({
  language: Language,
  notifyPrefs: z.partialRecord(NotifyType, z.boolean()),
}).partial()
export type ProfileChange = z.infer<typeof ProfileChange>

export const PublicConfig = z.object({
  issuer: z.string(),
  authorizationEndpoint: z.string(),
  clientId: z.string(),
  paymentsEnabled: z.boolean(),
  publicOrigin: z.string(),
  sentryDsn: z.string().nullable(),
})
export type PublicConfig = z.infer<typeof PublicConfig>

export const SignInRequest = ProfileForm.partial().extend({
  idToken: requiredText(8000),
  nonceSecret: requiredText(200),
})
export type SignInRequest = z.infer<typeof SignInRequest>

export const SignedIn = z.object({ token: z.string(), profile: Profile })
export type SignedIn = z.infer<typeof SignedIn>

export const getHealth = endpoint({
  method: 'get',
  path: '/health',
  summary: '200 while the server can reach its database, otherwise 503',
  access: 'public',
  reply: Done,
})

export const getConfig = endpoint({
  method: 'get',
  path: '/config',
  summary: 'What the app needs before anyone signs in',
  access: 'public',
  reply: PublicConfig,
})

export const signInWithGoogle = endpoint({
  method: 'post',
  path: '/auth/google',
  summary: 'Trade an ID token for a session. A first sign-in needs a name and phone',
  access: 'public',
  body: SignInRequest,
  reply: SignedIn,
})

export const signOut = endpoint({
  method: 'post',
  path: '/auth/sign-out',
  summary: 'End the caller’s session and its sockets',
  access: 'signed_in',
  reply: Done,
})

export const getMe = endpoint({
  method: 'get',
  path: '/me',
  summary: 'My profile',
  access: 'signed_in',
  reply: Profile,
})

export const updateMe = endpoint({
  method: 'patch',
  path: '/me',
  summary: 'Change my name, phone, language or notification switches',
  access: 'signed_in',
  body: ProfileChange,
  reply: Profile,
})
