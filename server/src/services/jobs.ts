import {
  formatBaht,
  type Job,
  type JobChange,
  type JobSummary,
  type Language,
  type Milestone,
} from '@saoek/domain'
import { PLANNING_WORDS, refusePlanning } from '../i18n/planning'
import type { Acting } from '../lib/acting'
import type { Tx } from '../lib/db'
import type { Account } from '../lib/serve'
import { findJob, updateJob } from '../models/jobs'
import { listMilestones, type MilestoneRow } from '../models/milestones'
import { urlsOf } from './attachments'
import { linkFiles, type FileAccess } from './files'
import { notify } from './notify'

type JobWords = (typeof PLANNING_WORDS)[Language]['job']

export function requireVisibleJob(job: JobSummary | undefined, { id, role }: Account): JobSummary {
  if (!job || (job.userId !== id && role !== 'ops')) throw refusePlanning(404, 'job_not_found')
  return job
}

export async function lockJob({ db, account, language }: Acting, id: string): Promise<JobSummary> {
  return requireVisibleJob(await findJob(db, id, language, true), account)
}

export async function withPhotos(access: FileAccess, rows: MilestoneRow[]): Promise<Milestone[]> {
  const linked = await linkFiles(
    access,
    rows.flatMap(({ photoIds }) => photoIds),
  )
  const byId = new Map(linked.map((file) => [file.id, file]))
  return rows.map(({ photoIds, ...milestone }) => {
    const photos = photoIds.flatMap((id) => byId.get(id) ?? [])
    return { ...milestone, photos, photoUrls: urlsOf(photos) }
  })
}

export async function withMilestones(access: FileAccess, job: JobSummary): Promise<Job> {
  return { ...job, milestones: await withPhotos(access, await listMilestones(access.db, job.id)) }
}

export function tellJobOwner(
  tx: Tx,
  job: JobSummary,
  title: (words: JobWords) => string,
): Promise<void> {
  return notify(tx, {
    userId: job.userId,
    type: 'project',
    targetType: 'job',
    targetId: job.id,
    text(language) {
      const words = PLANNING_WORDS[language].job
      return { title: title(words), body: `${words.types[job.type]} · ${job.address}` }
    },
  })
}

/** Stores a change to a locked job, and tells its owner of a new status. */
export async function reviseJob(
  tx: Tx,
  job: JobSummary,
  change: Partial<JobSummary>,
): Promise<JobSummary> {
  const revised = { ...job, ...change }
  await updateJob(tx, revised)
  if (revised.status !== job.status)
    await tellJobOwner(tx, job, (words) => words.titles[revised.status])
  return revised
}

export async function editJob(acting: Acting, id: string, change: JobChange): Promise<Job> {
  const job = await lockJob(acting, id)
  const { quoteTHB, staffNote } = change
  if (quoteTHB && quoteTHB !== job.quoteTHB) {
    if (job.status === 'cancelled') throw refusePlanning(422, 'work_cancelled')
    if (job.orderId) throw refusePlanning(422, 'quote_already_accepted').at('quoteTHB')
    await tellJobOwner(acting.db, job, (words) => words.quoted(formatBaht(quoteTHB)))
  }
  if (staffNote && staffNote !== job.staffNote)
    await tellJobOwner(acting.db, job, (words) => words.noted)
  return withMilestones(acting, await reviseJob(acting.db, job, change))
}

export async function withdrawJob(acting: Acting, id: string): Promise<Job> {
  const job = await lockJob(acting, id)
  if (job.status !== 'cancelled') {
    if (job.orderId) throw refusePlanning(422, 'job_has_order')
    if (job.status !== 'requested' && acting.account.role !== 'ops')
      throw refusePlanning(422, 'job_started')
  }
  return withMilestones(acting, await reviseJob(acting.db, job, { status: 'cancelled' }))
}
