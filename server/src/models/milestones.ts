import type { Milestone } from '@saoek/domain'
import type { Db } from '../lib/db'

export interface MilestoneRow extends Omit<Milestone, 'photos' | 'photoUrls'> {
  photoIds: string[]
}

export async function listMilestones(db: Db, jobId: string): Promise<MilestoneRow[]> {
  const { rows } = await db.query<MilestoneRow>(
    `SELECT id, job_id AS "jobId", title, place AS "order", weight, status, day AS date,
       photo_ids AS "photoIds", note
     FROM milestones WHERE job_id = $1 ORDER BY place, id`,
    [jobId],
  )
  return rows
}

export async function findJobIdOf(db: Db, milestoneId: string): Promise<string | undefined> {
  const { rows } = await db.query<{ jobId: string }>(
    'SELECT job_id AS "jobId" FROM milestones WHERE id = $1',
    [milestoneId],
  )
  return rows[0]?.jobId
}

export async function writeMilestone(db: Db, row: MilestoneRow): Promise<void> {
  await db.query(
    `INSERT INTO milestones (id, job_id, title, place, weight, status, day, photo_ids, note)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
     ON CONFLICT (id) DO UPDATE
     SET title = $3, place = $4, weight = $5, status = $6, day = $7, photo_ids = $8, note = $9`,
    [
      row.id,
      row.jobId,
      row.title,
      row.order,
      row.weight,
      row.status,
      row.date,
      row.photoIds,
      row.note,
    ],
  )
}

export async function deleteMilestone(db: Db, id: string): Promise<void> {
  await db.query('DELETE FROM milestones WHERE id = $1', [id])
}
