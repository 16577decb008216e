import { Share } from 'react-native'
import { ORIGIN } from './origin'

/** Shares the address of a screen, which opens the app where it is installed. */
export async function shareLink(path: string, title: string): Promise<void> {
  await Share.share({ title, message: `${title}\n${ORIGIN}${path}` })
}
