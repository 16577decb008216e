import type { SignedIn } from '@saoek/domain'
import { eraseReceivedFiles } from '../api/transfer'
import { useSession } from '../store/session'
import { emptyAccountStores, loadStores } from '../store/stored'
import { keychain } from './keychain'
import { emptyPhotoCache } from './photoCache'
import { queryClient } from './queryClient'
import { storedCache } from './storedCache'

const TOKEN_KEY = 'saoek.token'

async function emptyEveryCache(): Promise<void> {
  queryClient.clear()
  emptyAccountStores()
  eraseReceivedFiles()
  await Promise.all([storedCache.persister.removeClient(), emptyPhotoCache()])
}

export async function restoreSession(): Promise<void> {
  const [token] = await Promise.all([keychain.read(TOKEN_KEY), loadStores()])
  // iOS keeps the keychain after the app is removed, but not the profile.
  useSession.setState(({ profile }) => ({ token: profile && token }))
}

export async function beginSession({ token, profile }: SignedIn): Promise<void> {
  if (profile.id !== useSession.getState().profile?.id) await emptyEveryCache()
  await keychain.write(TOKEN_KEY, token)
  useSession.setState({ token, profile })
}

export async function endSession(): Promise<void> {
  useSession.setState({ token: null, profile: null })
  await keychain.erase(TOKEN_KEY)
  await emptyEveryCache()
}
