import { randomUUID } from 'node:crypto'
import {
  jobProgressPct,
  jobStatusAfter,
  type JobSummary,
  type Milestone,
  type MilestoneForm,
} from '@saoek/domain'
import { refusePlanning } from '../i18n/planning'
import type { Acting } from '../lib/acting'
import type { Tx } from '../lib/db'
import {
  deleteMilestone,
  findJobIdOf,
  listMilestones,
  writeMilestone,
  type MilestoneRow,
} from '../models/milestones'
import { attachFiles } from './attachments'
import { lockJob, reviseJob, tellJobOwner, withPhotos } from './jobs'
import { deliverWork } from './orderMoves'

const MOST_MILESTONES = 200

async function followMilestones(tx: Tx, job: JobSummary): Promise<void> {
  if (job.status === 'cancelled') throw refusePlanning(422, 'work_cancelled')
  const milestones = await listMilestones(tx, job.id)
  const status = jobStatusAfter(job.status, milestones)
  await reviseJob(tx, job, { status, progressPct: jobProgressPct(milestones) })
  if (status === 'completed' && job.orderId) await deliverWork(tx, job.orderId)
}

async function store(
  acting: Acting,
  job: JobSummary,
  before: MilestoneRow,
  change: Partial<MilestoneForm>,
): Promise<Milestone> {
  const after = { ...before, ...change }
  const ids = after.photoIds.filter((id) => !before.photoIds.includes(id))
  await attachFiles(acting, {
    ids,
    field: 'photoIds',
    uploaderId: acting.account.id,
    ownerId: job.userId,
  })
  await writeMilestone(acting.db, after)
  if (after.status !== before.status)
    await tellJobOwner(
      acting.db,
      job,
      (words) => `${after.title}: ${words.milestones[after.status]}`,
    )
  await followMilestones(acting.db, job)
  return (await withPhotos(acting, [after]))[0]
}

export async function appendMilestone(
  acting: Acting,
  jobId: string,
  form: MilestoneForm,
): Promise<Milestone> {
  const job = await lockJob(acting, jobId)
  const others = await listMilestones(acting.db, jobId)
  if (others.length >= MOST_MILESTONES)
    throw refusePlanning(422, 'too_many_milestones', MOST_MILESTONES)
  const order = (others.at(-1)?.order ?? 0) + 1
  const { title, weight } = form
  return store(
    acting,
    job,
    {
      id: randomUUID(),
      jobId,
      title,
      weight,
      order,
      status: 'pending',
      date: null,
      photoIds: [],
      note: '',
    },
    form,
  )
}

async function lockMilestone(acting: Acting, id: string): Promise<[JobSummary, MilestoneRow]> {
  const jobId = await findJobIdOf(acting.db, id)
  const job = jobId && (await lockJob(acting, jobId))
  // Read under the job's lock, or a change made meanwhile would be written over.
  const milestone = job && (await listMilestones(acting.db, job.id)).find((one) => one.id === id)
  if (!milestone) throw refusePlanning(404, 'milestone_not_found')
  return [job, milestone]
}

export async function editMilestone(
  acting: Acting,
  id: string,
  change: Partial<MilestoneForm>,
): Promise<Milestone> {
  return store(acting, ...(await lockMilestone(acting, id)), change)
}

export async function dropMilestone(acting: Acting, id: string): Promise<void> {
  const [job] = await lockMilestone(acting, id)
  await deleteMilestone(acting.db, id)
  await followMilestones(acting.db, job)
}
