import type { BudgetPlan, OutgoingMessage, StoredFile } from '@saoek/domain'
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
  photo?: StoredFile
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
  useByAccount.setState({ [accountId()]: undefined })
}
