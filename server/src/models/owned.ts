import type { Listing } from '../lib/paging'

/** For the select list of any table with a `user_id`. */
export const OWNER = `user_id AS "userId", created_at AS "createdAt",
  (SELECT json_build_object('displayName', display_name, 'phone', phone)
   FROM accounts WHERE accounts.id = user_id) AS owner`

export type Whose = { userId: string } | { status?: string }

/** One person's records, or everyone's for ops, newest first. */
export function newestFirst(whose: Whose): Omit<Listing, 'select' | 'from'> {
  const order = { orderBy: ['created_at', 'id'], descending: true }
  if ('userId' in whose) return { ...order, where: 'user_id = $1', values: [whose.userId] }
  return whose.status ? { ...order, where: 'status = $1', values: [whose.status] } : order
}
