import {
  inBothLanguages,
  type Baht,
  type Bilingual,
  type JobSummary,
  type OrderStatus,
} from '@saoek/domain'
import { PLANNING_WORDS, refusePlanning } from '../i18n/planning'
import type { Tx } from '../lib/db'
import { findDesignRequest, type DesignRequestRow } from '../models/designRequests'
import { findJob } from '../models/jobs'
import { nameOfDesignWork, reviseDesignRequest } from './designRequests'
import { reviseJob } from './jobs'

export interface QuotedWork {
  kind: 'job' | 'design'
  id: string
}

export interface ClaimedQuote {
  name: Bilingual
  amountTHB: Baht
}

async function claimJob(
  tx: Tx,
  userId: string,
  id: string,
  orderId: string,
): Promise<ClaimedQuote> {
  const job = await findJob(tx, id, 'en', true)
  if (job?.userId !== userId) throw refusePlanning(404, 'job_not_found')
  if (!job.quoteTHB || job.orderId || job.status === 'cancelled')
    throw refusePlanning(422, 'quote_not_open')
  await reviseJob(tx, job, { orderId })
  const service = { en: job.serviceName, th: (await findJob(tx, id, 'th'))?.serviceName }
  const name = inBothLanguages(
    (language) => service[language] ?? PLANNING_WORDS[language].job.types[job.type],
  )
  return { name, amountTHB: job.quoteTHB }
}

async function claimDesign(
  tx: Tx,
  userId: string,
  id: string,
  orderId: string,
): Promise<ClaimedQuote> {
  const row = await findDesignRequest(tx, id, true)
  if (row?.userId !== userId) throw refusePlanning(404, 'design_request_not_found')
  if (!row.quoteTHB || row.status !== 'quoted') throw refusePlanning(422, 'quote_not_open')
  await reviseDesignRequest(tx, row, { status: 'accepted', orderId })
  return {
    name: inBothLanguages((language) => nameOfDesignWork(row, language)),
    amountTHB: row.quoteTHB,
  }
}

/** Ties an open quote to the order that is about to be made for it. */
export function claimQuote(
  tx: Tx,
  userId: string,
  { kind, id }: QuotedWork,
  orderId: string,
): Promise<ClaimedQuote> {
  return (kind === 'job' ? claimJob : claimDesign)(tx, userId, id, orderId)
}

function jobAfter(job: JobSummary, order: OrderStatus): Partial<JobSummary> {
  if (order === 'paid')
    return { paid: true, status: job.status === 'requested' ? 'scheduled' : job.status }
  if (order === 'cancelled') return { orderId: null }
  if (order === 'refunded')
    return { paid: false, status: job.status === 'completed' ? job.status : 'cancelled' }
  return {}
}

function designAfter(row: DesignRequestRow, order: OrderStatus): Partial<DesignRequestRow> {
  if (order === 'paid') return { status: 'in_progress' }
  if (order === 'cancelled') return { status: 'quoted', orderId: null }
  return order === 'refunded' && row.status !== 'delivered' ? { status: 'cancelled' } : {}
}

/** Moves the work along with its order. Returns whether the work is already done. */
export async function followOrder(
  tx: Tx,
  { kind, id }: QuotedWork,
  status: OrderStatus,
): Promise<boolean> {
  // The order outlives its work when the buyer deletes their account.
  if (kind === 'job') {
    const job = await findJob(tx, id, 'en', true)
    if (job) await reviseJob(tx, job, jobAfter(job, status))
    return job?.status === 'completed'
  }
  const row = await findDesignRequest(tx, id, true)
  if (row) await reviseDesignRequest(tx, row, designAfter(row, status))
  return row?.status === 'delivered'
}
