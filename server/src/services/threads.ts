import { CHAT_EVENTS, type Thread, type ThreadTopic } from '@saoek/domain'
import { refusePlanning } from '../i18n/planning'
import type { Acting } from '../lib/acting'
import type { Db, Tx } from '../lib/db'
import type { Account } from '../lib/serve'
import {
  assignOneThread,
  findThread,
  insertThread,
  lockAssignments,
  releaseFormerStaff,
  updateThread,
  writeAvailability,
  type Assignment,
} from '../models/threads'

export async function requireThread(
  db: Db,
  account: Account,
  id: string,
  lock = false,
): Promise<Thread> {
  const thread = await findThread(db, id, account.id, lock)
  const waiting = thread?.advisorId === null && thread.status === 'open'
  const queued = account.role === 'advisor' && (waiting || thread?.advisorId === account.id)
  if (!thread || !(queued || thread.userId === account.id))
    throw refusePlanning(404, 'thread_not_found')
  return thread
}

function announce(tx: Tx, { threadId, userId, advisorId }: Assignment): void {
  for (const person of [userId, advisorId])
    tx.tell(person, CHAT_EVENTS.assigned, { threadId, advisorId })
}

export async function assignWaitingThreads(tx: Tx): Promise<void> {
  await lockAssignments(tx)
  for (let made = await assignOneThread(tx); made; made = await assignOneThread(tx))
    announce(tx, made)
}

export async function requeueAbandonedWork(tx: Tx): Promise<void> {
  await releaseFormerStaff(tx)
  await assignWaitingThreads(tx)
}

export async function openThread({ db, account }: Acting, topic: ThreadTopic): Promise<Thread> {
  const id = await insertThread(db, account.id, topic)
  await assignWaitingThreads(db)
  return requireThread(db, account, id)
}

export async function claimThread({ db, account }: Acting, id: string): Promise<Thread> {
  await lockAssignments(db)
  const thread = await requireThread(db, account, id, true)
  if (thread.userId === account.id) throw refusePlanning(404, 'thread_not_found')
  await updateThread(db, { ...thread, advisorId: account.id })
  announce(db, { threadId: id, userId: thread.userId, advisorId: account.id })
  return requireThread(db, account, id)
}

export async function endThread({ db, account }: Acting, id: string): Promise<Thread> {
  await lockAssignments(db)
  const closed: Thread = { ...(await requireThread(db, account, id, true)), status: 'closed' }
  if (closed.advisorId !== account.id) throw refusePlanning(422, 'thread_not_taken')
  await updateThread(db, closed)
  db.tell(closed.userId, CHAT_EVENTS.closed, { threadId: id })
  await assignWaitingThreads(db)
  return closed
}

export async function changeAvailability(
  { db, account }: Acting,
  available: boolean,
): Promise<void> {
  await writeAvailability(db, account.id, available)
  await assignWaitingThreads(db)
}
