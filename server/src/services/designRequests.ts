import {
  formatQuantity,
  isBeforeAcceptance,
  type DesignQuoteForm,
  type DesignRequest,
  type DesignRequestForm,
  type Language,
} from '@saoek/domain'
import { refuseIdea } from '../i18n/ideas'
import { PLANNING_WORDS, refusePlanning } from '../i18n/planning'
import type { Acting } from '../lib/acting'
import type { Tx } from '../lib/db'
import type { Account } from '../lib/serve'
import {
  findDesignRequest,
  insertDesignRequest,
  updateDesignRequest,
  type DesignRequestRow,
} from '../models/designRequests'
import { attachFiles, urlsOf } from './attachments'
import { linkFiles, type FileAccess } from './files'
import { notifyMany } from './notify'

function isInQueueOf({ designerId, status }: DesignRequestRow, { id, role }: Account): boolean {
  const waiting = designerId === null && status !== 'cancelled' && status !== 'delivered'
  return role === 'designer' && (designerId === id || waiting)
}

export function requireVisibleRequest(
  row: DesignRequestRow | undefined,
  account: Account,
): DesignRequestRow {
  if (row && (row.userId === account.id || isInQueueOf(row, account))) return row
  throw refusePlanning(404, 'design_request_not_found')
}

export async function lockQueuedRequest(
  { db, account }: Acting,
  id: string,
): Promise<DesignRequestRow> {
  const row = await findDesignRequest(db, id, true)
  if (!row || !isInQueueOf(row, account)) throw refusePlanning(404, 'design_request_not_found')
  if (row.status === 'cancelled') throw refusePlanning(422, 'work_cancelled')
  return row
}

export async function withDesignFiles(
  access: FileAccess,
  { photoIds, deliverableIds, ...summary }: DesignRequestRow,
): Promise<DesignRequest> {
  const photos = await linkFiles(access, photoIds)
  const deliverables = await linkFiles(access, deliverableIds)
  return {
    ...summary,
    photos,
    photoUrls: urlsOf(photos),
    deliverables,
    deliverableUrls: urlsOf(deliverables),
  }
}

export function nameOfDesignWork({ scope, sizeM2 }: DesignRequestRow, language: Language): string {
  const words = PLANNING_WORDS[language].design
  return words.sized(words.scopes[scope], formatQuantity(sizeM2))
}

/** Stores a change to a locked request. Its owner is told, and its designer too of what others did. */
export async function reviseDesignRequest(
  tx: Tx,
  row: DesignRequestRow,
  change: Partial<DesignRequestRow>,
): Promise<DesignRequestRow> {
  const revised = { ...row, ...change }
  if (JSON.stringify(revised) === JSON.stringify(row)) return row
  await updateDesignRequest(tx, revised)
  const { id, userId, designerId, status } = revised
  const toDesigner = designerId && (status === 'in_progress' || status === 'cancelled')
  await notifyMany(tx, toDesigner ? [userId, designerId] : [userId], {
    type: 'project',
    targetType: 'design_request',
    targetId: id,
    text: (language) => ({
      title: PLANNING_WORDS[language].design.titles[status],
      body: nameOfDesignWork(revised, language),
    }),
  })
  return revised
}

export async function openDesignRequest(
  acting: Acting,
  form: DesignRequestForm,
): Promise<DesignRequest> {
  await attachFiles(acting, {
    ids: form.photoIds,
    field: 'photoIds',
    uploaderId: acting.account.id,
  })
  const row = await insertDesignRequest(acting.db, acting.account.id, form)
  if (!row) throw refuseIdea(422, 'idea_not_found').at('ideaId')
  return withDesignFiles(acting, row)
}

export async function withdrawDesignRequest(acting: Acting, id: string): Promise<DesignRequest> {
  const row = await findDesignRequest(acting.db, id, true)
  if (row?.userId !== acting.account.id) throw refusePlanning(404, 'design_request_not_found')
  if (row.status !== 'cancelled' && !isBeforeAcceptance(row.status))
    throw refusePlanning(422, 'quote_already_accepted')
  return withDesignFiles(acting, await reviseDesignRequest(acting.db, row, { status: 'cancelled' }))
}

export async function sendDesignQuote(
  acting: Acting,
  id: string,
  quote: DesignQuoteForm,
): Promise<DesignRequest> {
  const row = await lockQueuedRequest(acting, id)
  if (!isBeforeAcceptance(row.status)) throw refusePlanning(422, 'quote_already_accepted')
  const quoted = await reviseDesignRequest(acting.db, row, {
    ...quote,
    status: 'quoted',
    designerId: acting.account.id,
  })
  return withDesignFiles(acting, quoted)
}
