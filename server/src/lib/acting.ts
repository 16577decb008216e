import type { Language } from '@saoek/domain'
import type { Backend } from './backend'
import type { Tx } from './db'
import type { FileStore } from './fileStore'
import { once } from './idempotency'
import type { Account } from './serve'

/** Someone at work inside one transaction. */
export interface Acting {
  db: Tx
  files: FileStore
  account: Account
  language: Language
}

type SignedInCall = Parameters<typeof once>[1] & Pick<Acting, 'account' | 'language'>

/** Runs a call's work in a transaction, and once only if the call has an `Idempotency-Key`. */
export function act<Reply>(
  { db, files }: Backend,
  call: SignedInCall,
  work: (acting: Acting) => Promise<Reply>,
): Promise<Reply> {
  return once(db, call, (tx) =>
    work({ db: tx, files, account: call.account, language: call.language }),
  )
}
