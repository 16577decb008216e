import type { JobRequestForm, JobSummary, Language, PageOf, PageQuery } from '@saoek/domain'
import type { Db } from '../lib/db'
import { pageOf } from '../lib/paging'
import { newestFirst, OWNER, type Whose } from './owned'

function jobColumns(language: Language): string {
  return `id, ${OWNER}, type, address, notes, product_id AS "productId", status, paid,
    progress_pct AS "progressPct", quote_thb AS "quoteTHB", order_id AS "orderId",
    staff_note AS "staffNote",
    (SELECT COALESCE(name_${language}, name_en, name_th) FROM products
     WHERE products.id = product_id) AS "serviceName"`
}

export function pageOfJobs(
  db: Db,
  whose: Whose,
  language: Language,
  page: PageQuery,
): Promise<PageOf<JobSummary>> {
  return pageOf(db, { select: jobColumns(language), from: 'jobs', ...newestFirst(whose) }, page)
}

export async function findJob(
  db: Db,
  id: string,
  language: Language,
  lock = false,
): Promise<JobSummary | undefined> {
  const { rows } = await db.query<JobSummary>(
    `SELECT ${jobColumns(language)} FROM jobs WHERE id = $1 ${lock ? 'FOR UPDATE' : ''}`,
    [id],
  )
  return rows[0]
}

/** Inserts nothing for a product that is not a service on offer. */
export async function insertJob(
  db: Db,
  userId: string,
  form: JobRequestForm,
  language: Language,
): Promise<JobSummary | undefined> {
  const { rows } = await db.query<JobSummary>(
    `INSERT INTO jobs (user_id, type, address, notes, product_id)
     SELECT $1, $2, $3, $4, $5::uuid
     WHERE $5 IS NULL OR EXISTS (SELECT FROM products WHERE id = $5 AND kind = 'service' AND active)
     RETURNING ${jobColumns(language)}`,
    [userId, form.type, form.address, form.notes, form.productId],
  )
  return rows[0]
}

export async function updateJob(db: Db, job: JobSummary): Promise<void> {
  await db.query(
    `UPDATE jobs SET status = $2, progress_pct = $3, quote_thb = $4, order_id = $5, paid = $6,
       staff_note = $7
     WHERE id = $1`,
    [job.id, job.status, job.progressPct, job.quoteTHB, job.orderId, job.paid, job.staffNote],
  )
}
