import type { RateTable } from '@saoek/domain'
import type { Db } from '../lib/db'

export async function readRates(db: Db): Promise<RateTable> {
  const { rows } = await db.query<{ rates: RateTable }>(
    `SELECT json_object_agg(job_type, tiers) AS rates
     FROM (SELECT job_type, json_object_agg(tier, rate_per_m2_thb::text) AS tiers
           FROM rates GROUP BY job_type) AS by_type`,
    [],
  )
  return rows[0].rates
}

export async function writeRates(db: Db, rates: RateTable): Promise<void> {
  await db.query('UPDATE rates SET rate_per_m2_thb = ($1::jsonb -> job_type ->> tier)::numeric', [
    rates,
  ])
}
