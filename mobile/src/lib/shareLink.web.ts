import { wordsNow } from '../i18n'
import { toast } from './feedback'
import { ORIGIN } from './origin'

export async function shareLink(path: string): Promise<void> {
  const link = ORIGIN + path
  await navigator.clipboard.writeText(link).then(
    () => toast.done(wordsNow('common').linkCopied),
    () => toast.note(link),
  )
}
