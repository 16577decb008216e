import type { DeliveryRule } from '@saoek/domain'
import type { Db } from '../lib/db'

export const DELIVERY_RULE = `zone, base_fee_thb::text AS "baseFeeTHB", included_kg AS "includedKg",
  per_100_kg_thb::text AS "per100KgTHB", free_from_thb::text AS "freeFromTHB",
  lead_days AS "leadDays"`

export async function findDeliveryRules(db: Db): Promise<DeliveryRule[]> {
  const sql = `SELECT ${DELIVERY_RULE} FROM delivery_rules ORDER BY position`
  return (await db.query<DeliveryRule>(sql, [])).rows
}

export async function findDeliveryRule(db: Db, zone: string): Promise<DeliveryRule> {
  const sql = `SELECT ${DELIVERY_RULE} FROM delivery_rules WHERE zone = $1`
  return (await db.query<DeliveryRule>(sql, [zone])).rows[0]
}

export async function saveDeliveryRule(db: Db, rule: DeliveryRule): Promise<DeliveryRule> {
  await db.query(
    `UPDATE delivery_rules SET base_fee_thb = $2, included_kg = $3, per_100_kg_thb = $4,
       free_from_thb = $5, lead_days = $6
     WHERE zone = $1`,
    [
      rule.zone,
      rule.baseFeeTHB,
      rule.includedKg,
      rule.per100KgTHB,
      rule.freeFromTHB,
      rule.leadDays,
    ],
  )
  return rule
}
