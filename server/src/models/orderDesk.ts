import {
  Phone,
  toArabicDigits,
  type DeskOrder,
  type DeskQuery,
  type Language,
  type PageOf,
} from '@saoek/domain'
import type { Db } from '../lib/db'
import { pageOf } from '../lib/paging'
import { ORDER, toOrder, type OrderRow } from './orders'

type DeskRow = OrderRow & Pick<DeskOrder, 'buyer'>

const DESK_ORDER = `${ORDER},
  (SELECT json_build_object('name', display_name, 'phone', phone, 'email', email)
   FROM accounts WHERE accounts.id = user_id) AS buyer`

const NEEDS = {
  shipping: `status = 'paid' AND kind = 'cart'`,
  refund: `refund_state = 'pending'`,
  tax_invoice: `tax_invoice IS NOT NULL AND status IN ('paid', 'shipped', 'delivered')`,
}

function toDeskOrder(row: DeskRow, language: Language): DeskOrder {
  const { buyer, timeline, refundFailures } = row
  return { ...toOrder(row, language), buyer, timeline, refundFailures }
}

/** The condition, on `$1`, for an order number, a phone number, or a name or tracking number. */
function searchFor(typed: string): [string, string] {
  const phone = Phone.safeParse(typed).data
  const number = toArabicDigits(typed).match(/^#?(?:sk)?[ -]?([1-9]\d{5,8})$/i)?.[1]
  if (number) return ['number = $1', number]
  if (phone) {
    return [
      `address ->> 'phone' = $1 OR user_id IN (SELECT id FROM accounts WHERE phone = $1)`,
      phone,
    ]
  }
  return [
    `lower(tracking_number) = lower($1) OR strpos(lower(address ->> 'recipient'), lower($1)) > 0
     OR user_id IN (
       SELECT id FROM accounts WHERE strpos(lower(display_name), lower($1)) > 0 OR email = lower($1))`,
    typed,
  ]
}

export async function pageOfDeskOrders(
  db: Db,
  query: DeskQuery,
  language: Language,
): Promise<PageOf<DeskOrder>> {
  const [search = 'true', ...values] = query.q ? searchFor(query.q) : []
  const conditions = [`(${search})`]
  if (query.needs) conditions.push(NEEDS[query.needs])
  if (query.status) conditions.push(`status = $${values.length + 1}`)
  const listing = {
    select: DESK_ORDER,
    from: 'orders',
    where: conditions.join(' AND '),
    values: query.status ? [...values, query.status] : values,
    orderBy: ['orders.number'],
    descending: true,
    replan: true,
  }
  const page = await pageOf<DeskRow>(db, listing, query)
  return { ...page, items: page.items.map((row) => toDeskOrder(row, language)) }
}

export async function findDeskOrder(
  db: Db,
  id: string,
  language: Language,
): Promise<DeskOrder | undefined> {
  const { rows } = await db.query<DeskRow>(`SELECT ${DESK_ORDER} FROM orders WHERE id = $1`, [id])
  return rows[0] && toDeskOrder(rows[0], language)
}
