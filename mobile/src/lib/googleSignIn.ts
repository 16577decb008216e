import type { PublicConfig, SignInRequest } from '@saoek/domain'
import { AuthRequest, Prompt, ResponseType } from 'expo-auth-session'
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto'
import { maybeCompleteAuthSession, openAuthSessionAsync } from 'expo-web-browser'
import { Platform } from 'react-native'
import { ORIGIN } from './origin'

maybeCompleteAuthSession()

/** An ID token with the secret behind its nonce, or nothing if the person backed out. */
export async function askGoogle({
  clientId,
  authorizationEndpoint,
}: PublicConfig): Promise<SignInRequest | undefined> {
  const onWeb = Platform.OS === 'web'
  const redirectUri = `${ORIGIN}/signed-in${onWeb ? '' : '/phone'}`
  const nonceSecret = randomUUID()
  const request = new AuthRequest({
    clientId,
    redirectUri,
    responseType: ResponseType.IdToken,
    usePKCE: false,
    prompt: Prompt.SelectAccount,
    scopes: ['openid', 'email', 'profile'],
    extraParams: { nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonceSecret) },
  })
  // Only HTTPS can carry a verified app link.
  const returnsTo = onWeb || ORIGIN.startsWith('https:') ? redirectUri : 'saoek://signed-in'
  const url = await request.makeAuthUrlAsync({ authorizationEndpoint })
  const browser = await openAuthSessionAsync(url, returnsTo, { preferUniversalLinks: true })
  if (browser.type !== 'success') return undefined
  const answer = request.parseReturnUrl(browser.url)
  if (answer.type !== 'success') throw new Error('The provider refused the sign-in')
  return { idToken: answer.params.id_token, nonceSecret }
}
