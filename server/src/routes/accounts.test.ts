import { Client, credentialsFor } from '@saoek/dev/client'
import { getMe, updateMe } from '@saoek/domain'
import { generateKeyPair, decodeJwt, SignJWT } from 'jose'
import { describe, expect, test } from 'vitest'
import { openSocket, serverForTests } from '../../test/server'
import { grantRole } from '../models/accounts'

const server = serverForTests()
const NEWCOMER = { displayName: 'มะลิ', phone: '๐๘๑-๒๓๔-๕๖๗๘' }

async function signInWith(claims: object, extra: object = NEWCOMER) {
  const credentials = await credentialsFor(server.origin, claims)
  return server.nobody.post('/auth/google', { ...credentials, ...extra })
}

describe('sign-in', () => {
  test('asks for a name and phone the first time only', async () => {
    const claims = { email: 'first@example.com' }
    expect((await signInWith(claims, {})).body.code).toBe('profile_required')
    const first = await signInWith(claims)
    expect(first.body.profile).toMatchObject({ role: 'homeowner', phone: '0812345678' })
    expect((await signInWith(claims, {})).body.profile.id).toBe(first.body.profile.id)
  })

  test.each([
    ['expired', { exp: 1_700_000_000 }],
    ['for another audience', { aud: 'another-app' }],
    ['from another issuer', { iss: 'https://issuer.example.com' }],
    ['made for another nonce', { nonce: 'another' }],
  ])('refuses a token that is %s', async (_name, claims) => {
    const { status, body } = await signInWith({ email: 'a@example.com', ...claims })
    expect([status, body.message]).toEqual([401, 'Could not sign in'])
  })

  test('refuses a token signed with another key', async () => {
    const real = await credentialsFor(server.origin, { email: 'a@example.com' })
    const idToken = await new SignJWT(decodeJwt(real.idToken))
      .setProtectedHeader({ alg: 'RS256' })
      .sign((await generateKeyPair('RS256')).privateKey)
    const answer = await server.nobody.post('/auth/google', { ...real, ...NEWCOMER, idToken })
    expect(answer.status).toBe(401)
  })

  test('keys an account by subject, never by e-mail', async () => {
    const ids = []
    for (const [sub, email] of [
      ['1', 'x@example.com'],
      ['1', 'y@example.com'],
      ['2', 'y@example.com'],
    ]) {
      ids.push((await signInWith({ sub, email })).body.profile.id)
    }
    expect(ids[1]).toBe(ids[0])
    expect(ids[2]).not.toBe(ids[0])
  })

  test('a granted role waits for a verified address and a finished profile', async () => {
    await grantRole(server.db, ' Staff@Example.com', 'ops')
    const email = 'staff@example.com'
    const unverified = await signInWith({ sub: 'other', email, email_verified: false })
    expect(unverified.body.profile.role).toBe('homeowner')
    await signInWith({ email }, {})
    expect((await signInWith({ email })).body.profile.role).toBe('ops')
  })
})

describe('sessions', () => {
  test('sign-out ends that session and its socket, and no other', async () => {
    const phone = await server.signIn('two@example.com')
    const tablet = await server.signIn('two@example.com')
    const [phoneSocket, tabletSocket] = await Promise.all([phone, tablet].map(openSocket))
    await phone.post('/auth/sign-out')
    expect((await phone.get('/me')).status).toBe(401)
    await expect.poll(() => phoneSocket.connected).toBe(false)
    await expect(openSocket(phone)).rejects.toThrow('not_signed_in')
    expect([(await tablet.get('/me')).status, tabletSocket.connected]).toEqual([200, true])
  })

  test('are stored hashed, and expire', async () => {
    const person = await server.signIn()
    const { rows } = await server.db.query(
      'UPDATE sessions SET expires_at = now() WHERE user_id = $1 RETURNING *',
      [person.id],
    )
    expect(JSON.stringify(rows)).not.toContain(person.token)
    expect((await person.get('/me')).status).toBe(401)
    expect((await new Client(server.origin, 'made-up').get('/me')).status).toBe(401)
    expect(server.logged.join()).not.toContain(person.token)
  })
})

describe('profile', () => {
  test('changes only what is sent, and never the role or points', async () => {
    const person = await server.signIn()
    await person.call(updateMe, { body: { notifyPrefs: { promotions: false } } })
    await person.patch('/me', { language: 'th', role: 'ops', pointsBalance: 9 })
    expect(await person.call(getMe)).toEqual({
      ...person.profile,
      language: 'th',
      notifyPrefs: { chat: true, orders: true, loan: true, project: true, promotions: false },
    })
  })

  test('names each bad field in the reader’s language', async () => {
    const person = (await server.signIn()).in('th')
    const { status, body } = await person.patch('/me', { displayName: 'a\0b', phone: '12' })
    expect([status, Object.keys(body.fields)]).toEqual([422, ['displayName', 'phone']])
    expect(body.fields.phone).toContain('เบอร์โทรศัพท์')
  })
})
