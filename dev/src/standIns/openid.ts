import { sha256 } from '@saoek/server/lib/hash'
import express, { Router } from 'express'
import { exportJWK, generateKeyPair, SignJWT, type JWTPayload } from 'jose'
import { TEST_ACCOUNTS } from '../accounts'
import { standInPage } from './page'

export const CLIENT_ID = 'saoek-local'

const PICKER = standInPage(
  'Choose an account',
  `<p>This local sign-in stands in for Google while you develop.</p>
  <form method="post">${TEST_ACCOUNTS.map(
    ({ email, displayName, does }) =>
      `<button class="account" name="email" value="${email}"><i aria-hidden="true">${displayName[0]}</i>
        <span><b>${email}</b><small>${does}</small></span></button>`,
  ).join('')}</form>
  <form method="post">
    <label for="email">Or start as a new homeowner</label>
    <input id="email" name="email" type="email" placeholder="you@example.com" required>
    <button class="main">Continue</button>
  </form>`,
)

/** An OpenID provider with its own key pair, which vouches for whatever address it is given. */
export async function openIdProvider(issuer: string): Promise<Router> {
  const { publicKey, privateKey } = await generateKeyPair('RS256')
  const keys = [await exportJWK(publicKey)]

  function idToken(claims: JWTPayload): Promise<string> {
    const sub = sha256(String(claims.email).toLowerCase()).slice(0, 21)
    const exp = Math.floor(Date.now() / 1000) + 3600
    return new SignJWT({ iss: issuer, aud: CLIENT_ID, sub, exp, email_verified: true, ...claims })
      .setProtectedHeader({ alg: 'RS256' })
      .sign(privateKey)
  }

  return Router()
    .get('/keys', (_req, res) => res.json({ keys }))
    .get('/authorize', (_req, res) => res.send(PICKER))
    .post('/authorize', express.urlencoded(), async (req, res) => {
      const { redirect_uri: redirectUri, nonce, state } = req.query
      const token = await idToken({ email: req.body.email, nonce })
      const answer = new URLSearchParams({ id_token: token, state: String(state) })
      res.redirect(303, `${redirectUri}#${answer}`)
    })
    .post('/token', express.json(), async (req, res) => {
      res.json({ idToken: await idToken(req.body) })
    })
}
