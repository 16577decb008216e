import type { BudgetLine, ChatMessage, PageOf, PageQuery, Thread } from '@saoek/domain'
import { z } from 'zod'
import type { Db } from '../lib/db'
import { readCursor, writeCursor } from '../lib/paging'

export interface MessageRow extends Omit<ChatMessage, 'photo' | 'estimate'> {
  photoId: string | null
  lines: BudgetLine[] | null
}

export interface NewMessage {
  threadId: string
  clientId: string
  text: string
  photoId?: string
  lines?: BudgetLine[]
}

const ROW = `id, thread_id AS "threadId", seq, client_id AS "clientId", sender_id AS "senderId",
  text, photo_id AS "photoId", estimate_lines AS lines, created_at AS "createdAt"`

const Position = z.object({ before: z.int32(), total: z.int() })

/** Messages are numbered without gaps, so the last number is the total, with nothing to count. */
export async function pageOfMessages(
  db: Db,
  threadId: string,
  { cursor, limit }: PageQuery,
): Promise<PageOf<MessageRow>> {
  const position = cursor ? readCursor(cursor, threadId, Position) : undefined
  const { rows } = await db.query<MessageRow>(
    `SELECT ${ROW} FROM messages WHERE thread_id = $1 AND seq < $2 ORDER BY seq DESC LIMIT $3`,
    [threadId, position?.before ?? 2 ** 31 - 1, limit],
  )
  const total = position?.total ?? rows[0]?.seq ?? 0
  const before = rows.at(-1)?.seq ?? 1
  return {
    items: rows.reverse(),
    total,
    nextCursor: before > 1 ? writeCursor({ before, total }, threadId) : null,
  }
}

export async function findSentMessage(
  db: Db,
  senderId: string,
  { threadId, clientId }: NewMessage,
): Promise<MessageRow | undefined> {
  const { rows } = await db.query<MessageRow>(
    `SELECT ${ROW} FROM messages WHERE sender_id = $1 AND thread_id = $2 AND client_id = $3`,
    [senderId, threadId, clientId],
  )
  return rows[0]
}

export async function insertMessage(
  db: Db,
  senderId: string,
  message: NewMessage,
  preview: Thread['lastMessage'],
): Promise<MessageRow> {
  const { rows } = await db.query<MessageRow>(
    `WITH thread AS (
       UPDATE threads SET last_seq = last_seq + 1, last_message = $7,
         last_message_at = clock_timestamp(),
         owner_unread = owner_unread + (user_id <> $2)::int,
         advisor_unread = advisor_unread + (user_id = $2)::int
       WHERE id = $1 RETURNING last_seq
     )
     INSERT INTO messages (thread_id, seq, sender_id, client_id, text, photo_id, estimate_lines)
     SELECT $1, last_seq, $2, $3, $4, $5, $6 FROM thread RETURNING ${ROW}`,
    [
      message.threadId,
      senderId,
      message.clientId,
      message.text,
      message.photoId,
      JSON.stringify(message.lines),
      preview,
    ],
  )
  return rows[0]
}
