import { expect, test } from 'vitest'
import { serverForTests } from '../test/server'
import { readSettings } from './config/settings'

const server = serverForTests({
  RATE_LIMITS: 'on',
  PUBLIC_ORIGIN: 'https://shop.example.com',
  IOS_APP_ID: 'TEAM.app.saoek',
  ANDROID_PACKAGE: 'app.saoek',
  ANDROID_CERT_FINGERPRINTS: 'AA:BB, CC:DD',
})

test('wrong settings are all named at once', () => {
  expect(() => readSettings({ PORT: 'eighty', SMTP_URL: 'mail' })).toThrow(
    /PUBLIC_ORIGIN.*PORT.*GOOGLE_CLIENT_IDS.*SMTP_URL/s,
  )
})

test('replies carry security headers, and no CORS', async () => {
  const { headers } = await server.nobody.send('get', '/health', undefined, {
    Origin: 'https://other.example.com',
  })
  expect(Object.fromEntries(headers)).toMatchObject({
    'cache-control': 'no-store',
    'content-security-policy': expect.stringContaining("script-src 'self'"),
    'strict-transport-security': expect.stringContaining('max-age'),
    'x-content-type-options': 'nosniff',
  })
  expect(headers.has('access-control-allow-origin')).toBe(false)
})

test('a malformed or oversized body, and an unknown path, get the one error shape', async () => {
  const person = await server.signIn()
  const answers = [
    await person.patch('/me', '{"a":'),
    await person.patch('/me', { phone: 'x'.repeat(2 ** 20) }),
    await person.get('/nowhere'),
    await person.get('/orders/%E0'),
  ]
  expect(answers.map(({ status, body }) => `${status} ${body.code}`)).toEqual([
    '422 malformed_request',
    '413 body_too_large',
    '404 not_found',
    '422 malformed_request',
  ])
})

test('rate limits count by account, so neighbours behind one address are unaffected', async () => {
  const [eager, neighbour] = [await server.signIn(), await server.signIn()]
  const answers = await Promise.all(Array.from({ length: 31 }, () => eager.post('/orders/1/pay')))
  expect(answers.filter(({ status }) => status === 429)).toHaveLength(1)
  expect((await neighbour.post('/orders/1/pay')).status).toBe(404)
})

test('the client’s address is the one that a trusted proxy added, not one that the client wrote', async () => {
  await server.nobody.send('get', '/health', undefined, {
    'X-Forwarded-For': '198.51.100.1, 203.0.113.7',
  })
  await expect.poll(() => server.logged.join()).toContain('"ip":"203.0.113.7"')
})

test('publishes the files that verify the app’s links', async () => {
  const read = async (name: string) => (await fetch(`${server.origin}/.well-known/${name}`)).json()
  expect(await read('apple-app-site-association')).toMatchObject({
    webcredentials: { apps: ['TEAM.app.saoek'] },
  })
  expect(await read('assetlinks.json')).toMatchObject([
    { target: { sha256_cert_fingerprints: ['AA:BB', 'CC:DD'] } },
  ])
})
