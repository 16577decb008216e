import type { BudgetPlan, OutgoingMessage } from '@saoek/domain'
import { eraseKeptFile } from '../lib/keptFiles'
import type { PickedFile } from '../lib/pickFiles'
import { useSession } from './session'
import { phoneStore } from './stored'

interface Refusable {
  /** Why the server refused it. It is then kept to be read, and holds up nothing behind it. */
  refusal?: string
}

export interface UnsentPlan extends Refusable {
  plan: BudgetPlan
  /** The revisions that this one replaces. */
  basedOn: string[]
  deleted?: boolean
}

export interface UnsentMessage extends OutgoingMessage, Refusable {
  /** A photo kept on the phone under `clientId`. It has a `photoId` once it is uploaded. */
  picked?: Omit<PickedFile, 'uri'>
}

export interface Unsent {
  plans: UnsentPlan[]
  messages: UnsentMessage[]
}

const NOTHING: Unsent = { plans: [], messages: [] }

// By account and apart from the cache, so that work outlives an expired session and an upgrade.
const useByAccount = phoneStore<Record<string, Unsent | undefined>>('unsent', () => ({}))

function accountId(): string {
  return useSession.getState().profile?.id ?? ''
}

export function useUnsent(): Unsent {
  return useByAccount((all) => all[accountId()] ?? NOTHING)
}

export function unsentNow(): Unsent {
  return useByAccount.getState()[accountId()] ?? NOTHING
}

export function changeUnsent(change: (unsent: Unsent) => Partial<Unsent>): void {
  useByAccount.setState({ [accountId()]: { ...unsentNow(), ...change(unsentNow()) } })
}

export function dropUnsent(): void {
  for (const { picked, clientId } of unsentNow().messages) if (picked) void eraseKeptFile(clientId)
  useByAccount.setState({ [accountId()]: undefined })
}
