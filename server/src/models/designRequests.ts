import type {
  DesignQueue,
  DesignRequestForm,
  DesignRequestSummary,
  PageOf,
  PageQuery,
} from '@saoek/domain'
import type { Db } from '../lib/db'
import { pageOf } from '../lib/paging'
import { newestFirst, OWNER } from './owned'

export interface DesignRequestRow extends DesignRequestSummary {
  photoIds: string[]
  deliverableIds: string[]
}

const SUMMARY = `id, ${OWNER}, idea_id AS "ideaId", scope, size_m2 AS "sizeM2", notes, status,
  household_size AS "householdSize", designer_id AS "designerId", quote_thb AS "quoteTHB",
  quote_days AS "quoteDays", order_id AS "orderId"`
const ROW = `${SUMMARY}, photo_ids AS "photoIds", deliverable_ids AS "deliverableIds"`
const SUMMARIES = { select: SUMMARY, from: 'design_requests' }

export function pageOfOwnRequests(
  db: Db,
  userId: string,
  page: PageQuery,
): Promise<PageOf<DesignRequestSummary>> {
  return pageOf(db, { ...SUMMARIES, ...newestFirst({ userId }) }, page)
}

/** Work to do comes oldest first. */
export function pageOfDesignQueue(
  db: Db,
  designerId: string,
  queue: DesignQueue,
  page: PageQuery,
): Promise<PageOf<DesignRequestSummary>> {
  const finished = queue === 'finished'
  const filter =
    queue === 'waiting'
      ? { where: 'designer_id IS NULL AND NOT finished' }
      : { where: 'designer_id = $1 AND finished = $2', values: [designerId, finished] }
  return pageOf(
    db,
    { ...SUMMARIES, ...filter, orderBy: ['created_at', 'id'], descending: finished },
    page,
  )
}

export async function findDesignRequest(
  db: Db,
  id: string,
  lock = false,
): Promise<DesignRequestRow | undefined> {
  const { rows } = await db.query<DesignRequestRow>(
    `SELECT ${ROW} FROM design_requests WHERE id = $1 ${lock ? 'FOR UPDATE' : ''}`,
    [id],
  )
  return rows[0]
}

/** Inserts nothing for an idea that does not exist. */
export async function insertDesignRequest(
  db: Db,
  userId: string,
  form: DesignRequestForm,
): Promise<DesignRequestRow | undefined> {
  const { rows } = await db.query<DesignRequestRow>(
    `INSERT INTO design_requests (user_id, scope, size_m2, household_size, notes, photo_ids, idea_id)
     SELECT $1, $2, $3, $4, $5, $6, $7::uuid
     WHERE $7 IS NULL OR EXISTS (SELECT FROM ideas WHERE id = $7)
     RETURNING ${ROW}`,
    [userId, form.scope, form.sizeM2, form.householdSize, form.notes, form.photoIds, form.ideaId],
  )
  return rows[0]
}

export async function updateDesignRequest(db: Db, row: DesignRequestRow): Promise<void> {
  await db.query(
    `UPDATE design_requests SET status = $2, designer_id = $3, quote_thb = $4, quote_days = $5,
       deliverable_ids = $6, order_id = $7
     WHERE id = $1`,
    [
      row.id,
      row.status,
      row.designerId,
      row.quoteTHB,
      row.quoteDays,
      row.deliverableIds,
      row.orderId,
    ],
  )
}
