import {
  zoneOfPostcode,
  type Address,
  type AddressForm,
  type PageOf,
  type PageQuery,
} from '@saoek/domain'
import type { Db } from '../lib/db'
import { pageOf } from '../lib/paging'

const ADDRESS = `id, user_id AS "userId", label, recipient, phone, line, subdistrict, district,
  province, postcode, note, zone,
  preference = (SELECT max(preference) FROM addresses WHERE user_id = $1) AS "isDefault"`
const WRITTEN =
  'label, recipient, phone, line, subdistrict, district, province, postcode, note, zone'
const NOW = 'extract(epoch FROM clock_timestamp())'

function writtenValues(form: AddressForm): string[] {
  const { label, recipient, phone, line, subdistrict, district, province, postcode, note } = form
  const zone = zoneOfPostcode(postcode)
  return [label, recipient, phone, line, subdistrict, district, province, postcode, note, zone]
}

export function pageOfAddresses(db: Db, userId: string, page: PageQuery): Promise<PageOf<Address>> {
  const mine = { from: 'addresses', where: 'user_id = $1', values: [userId] }
  return pageOf(
    db,
    { ...mine, select: ADDRESS, orderBy: ['preference', 'id'], descending: true },
    page,
  )
}

export async function findOwnAddress(
  db: Db,
  userId: string,
  id: string,
): Promise<Address | undefined> {
  const sql = `SELECT ${ADDRESS} FROM addresses WHERE user_id = $1 AND id = $2`
  return (await db.query<Address>(sql, [userId, id])).rows[0]
}

/** Returns the new id, or nothing when the account already has `most`. */
export async function insertAddress(
  db: Db,
  userId: string,
  form: AddressForm,
  most: number,
): Promise<string | undefined> {
  const { rows } = await db.query<{ id: string }>(
    `INSERT INTO addresses (user_id, preference, ${WRITTEN})
     SELECT $1, CASE WHEN $3 THEN ${NOW} ELSE -${NOW} END, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13
     WHERE (SELECT count(*) FROM addresses WHERE user_id = $1) < $2 RETURNING id`,
    [userId, most, form.isDefault, ...writtenValues(form)],
  )
  return rows[0]?.id
}

export async function changeAddress(
  db: Db,
  userId: string,
  id: string,
  form: AddressForm,
): Promise<void> {
  await db.query(
    `UPDATE addresses SET preference = CASE WHEN $3 THEN ${NOW} ELSE preference END,
       (${WRITTEN}) = ($4, $5, $6, $7, $8, $9, $10, $11, $12, $13)
     WHERE user_id = $1 AND id = $2`,
    [userId, id, form.isDefault, ...writtenValues(form)],
  )
}

export async function removeAddress(db: Db, userId: string, id: string): Promise<boolean> {
  const sql = 'DELETE FROM addresses WHERE user_id = $1 AND id = $2'
  return (await db.query(sql, [userId, id])).rowCount === 1
}
