import {
  MOST_OPEN_THREADS_AN_ADVISOR,
  type PageOf,
  type PageQuery,
  type Thread,
  type ThreadQueue,
  type ThreadTopic,
} from '@saoek/domain'
import type { Db } from '../lib/db'
import { pageOf } from '../lib/paging'

export interface Assignment {
  threadId: string
  userId: string
  advisorId: string
}

const WAITING = `advisor_id IS NULL AND status = 'open'`

function threadColumns(unread: string): string {
  return `id, id AS "chatRoomId", user_id AS "userId", advisor_id AS "advisorId", topic, status,
    (SELECT display_name FROM accounts WHERE accounts.id = user_id) AS "userName",
    (SELECT display_name FROM accounts WHERE accounts.id = advisor_id) AS "advisorName",
    last_message AS "lastMessage", last_message_at AS "lastMessageAt", ${unread} AS unread`
}

const LATEST_FIRST = { from: 'threads', orderBy: ['last_message_at', 'id'], descending: true }

export function pageOfOwnThreads(db: Db, userId: string, page: PageQuery): Promise<PageOf<Thread>> {
  return pageOf(
    db,
    {
      ...LATEST_FIRST,
      select: threadColumns('owner_unread'),
      where: 'user_id = $1',
      values: [userId],
    },
    page,
  )
}

export function pageOfThreadQueue(
  db: Db,
  advisorId: string,
  queue: ThreadQueue,
  page: PageQuery,
): Promise<PageOf<Thread>> {
  const select = threadColumns('advisor_unread')
  if (queue === 'waiting')
    return pageOf(
      db,
      { select, from: 'threads', where: WAITING, orderBy: ['created_at', 'id'] },
      page,
    )
  const values = [advisorId, queue === 'mine' ? 'open' : 'closed']
  return pageOf(
    db,
    { ...LATEST_FIRST, select, where: 'advisor_id = $1 AND status = $2', values },
    page,
  )
}

export async function findThread(
  db: Db,
  id: string,
  readerId: string,
  lock = false,
): Promise<Thread | undefined> {
  const unread = 'CASE WHEN user_id = $2 THEN owner_unread ELSE advisor_unread END'
  const { rows } = await db.query<Thread>(
    `SELECT ${threadColumns(unread)} FROM threads WHERE id = $1 ${lock ? 'FOR UPDATE' : ''}`,
    [id, readerId],
  )
  return rows[0]
}

export async function insertThread(db: Db, userId: string, topic: ThreadTopic): Promise<string> {
  const { rows } = await db.query<{ id: string }>(
    'INSERT INTO threads (user_id, topic) VALUES ($1, $2) RETURNING id',
    [userId, topic],
  )
  return rows[0].id
}

/** Loads are counted across rows, so only one transaction at a time may assign. */
export async function lockAssignments(db: Db): Promise<void> {
  await db.query(`SELECT pg_advisory_xact_lock(hashtext('thread assignment'))`)
}

/** Gives the longest-waiting thread to the least loaded free advisor, if there are both. */
export async function assignOneThread(db: Db): Promise<Assignment | undefined> {
  const { rows } = await db.query<Assignment>(
    `WITH loads AS MATERIALIZED (
       SELECT id, since,
         (SELECT count(*) FROM threads WHERE advisor_id = accounts.id AND status = 'open') AS load
       FROM available_advisors JOIN accounts ON id = user_id WHERE role = 'advisor'
     ), pair AS (
       SELECT oldest.id AS thread_id, loads.id AS advisor
       FROM loads, LATERAL (
         SELECT id FROM threads WHERE ${WAITING} AND user_id <> loads.id
         ORDER BY created_at, id LIMIT 1
       ) AS oldest
       WHERE load < $1 ORDER BY load, since LIMIT 1
     )
     UPDATE threads SET advisor_id = advisor FROM pair WHERE id = thread_id
     RETURNING id AS "threadId", user_id AS "userId", advisor_id AS "advisorId"`,
    [MOST_OPEN_THREADS_AN_ADVISOR],
  )
  return rows[0]
}

export async function updateThread(db: Db, { id, advisorId, status }: Thread): Promise<void> {
  await db.query('UPDATE threads SET advisor_id = $2, status = $3 WHERE id = $1', [
    id,
    advisorId,
    status,
  ])
}

export async function markThreadSeen(db: Db, id: string, readerId: string): Promise<void> {
  await db.query(
    `WITH inbox AS (
       UPDATE notifications SET read = true
       WHERE user_id = $2 AND NOT read AND target_id = $1::uuid::text
     )
     UPDATE threads SET owner_unread = CASE WHEN user_id = $2 THEN 0 ELSE owner_unread END,
       advisor_unread = CASE WHEN advisor_id = $2 THEN 0 ELSE advisor_unread END
     WHERE id = $1`,
    [id, readerId],
  )
}

export async function isAvailable(db: Db, advisorId: string): Promise<boolean> {
  return (
    (await db.query('SELECT FROM available_advisors WHERE user_id = $1', [advisorId])).rowCount ===
    1
  )
}

export async function writeAvailability(
  db: Db,
  advisorId: string,
  available: boolean,
): Promise<void> {
  const sql = available
    ? 'INSERT INTO available_advisors (user_id) VALUES ($1) ON CONFLICT DO NOTHING'
    : 'DELETE FROM available_advisors WHERE user_id = $1'
  await db.query(sql, [advisorId])
}

/** Puts the open work of people who no longer hold its role back in its queue. */
export async function releaseFormerStaff(db: Db): Promise<void> {
  await db.query(
    `WITH designs AS (
       UPDATE design_requests SET designer_id = NULL FROM accounts
       WHERE accounts.id = designer_id AND role <> 'designer' AND NOT finished
     )
     UPDATE threads SET advisor_id = NULL FROM accounts
     WHERE accounts.id = advisor_id AND role <> 'advisor' AND status = 'open'`,
  )
}
