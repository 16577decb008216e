import type {
  IdeaBoard,
  IdeaBoardForm,
  IdeaSummary,
  Language,
  PageOf,
  PageQuery,
  SavedIdea,
  SavedIdeaForm,
} from '@saoek/domain'
import type { Db } from '../lib/db'
import { pageOf } from '../lib/paging'
import { ideaCard } from './ideaLists'

const SHOWN = 'saved_ideas JOIN ideas ON ideas.id = idea_id AND published'
const BOARD = `id, name, note, (SELECT count(*) FROM ${SHOWN} WHERE board_id = idea_boards.id) AS count`

export async function pageOfSavedIdeas(
  db: Db,
  userId: string,
  query: PageQuery & { boardId?: string },
  language: Language,
): Promise<PageOf<SavedIdea>> {
  const listing = {
    select: `${ideaCard(language)}::json AS card, board_id AS "boardId", note, saved_at AS "savedAt"`,
    from: SHOWN,
    where: 'user_id = $1 AND ($2::uuid IS NULL OR board_id = $2)',
    values: [userId, query.boardId],
    orderBy: ['saved_at', 'idea_id'],
    descending: true,
  }
  const page = await pageOf<Omit<SavedIdea, keyof IdeaSummary> & { card: IdeaSummary }>(
    db,
    listing,
    query,
  )
  return { ...page, items: page.items.map(({ card, ...saved }) => ({ ...card, ...saved })) }
}

export async function listSavedIds(db: Db, userId: string): Promise<string[]> {
  const { rows } = await db.query<{ id: string }>(`SELECT id FROM ${SHOWN} WHERE user_id = $1`, [
    userId,
  ])
  return rows.map(({ id }) => id)
}

/** False for a board that is not this person's. */
export async function writeSavedIdea(
  db: Db,
  userId: string,
  ideaId: string,
  { boardId, note }: SavedIdeaForm,
): Promise<boolean> {
  const { rowCount } = await db.query(
    `INSERT INTO saved_ideas (user_id, idea_id, board_id, note)
     SELECT $1::uuid, $2, $3::uuid, COALESCE($4, '')
     WHERE $3 IS NULL OR EXISTS (SELECT FROM idea_boards WHERE id = $3 AND user_id = $1 FOR KEY SHARE)
     ON CONFLICT (user_id, idea_id) DO UPDATE SET note = COALESCE($4, saved_ideas.note),
       board_id = CASE WHEN $5 THEN $3 ELSE saved_ideas.board_id END`,
    [userId, ideaId, boardId, note, boardId !== undefined],
  )
  return rowCount === 1
}

export async function deleteSavedIdea(db: Db, userId: string, ideaId: string): Promise<void> {
  await db.query('DELETE FROM saved_ideas WHERE user_id = $1 AND idea_id = $2', [userId, ideaId])
}

export function pageOfBoards(db: Db, userId: string, page: PageQuery): Promise<PageOf<IdeaBoard>> {
  return pageOf(
    db,
    {
      select: BOARD,
      from: 'idea_boards',
      where: 'user_id = $1',
      values: [userId],
      orderBy: ['created_at', 'id'],
    },
    page,
  )
}

/** Inserts nothing once the person has `most`. */
export async function insertBoard(
  db: Db,
  userId: string,
  { name, note }: IdeaBoardForm,
  most: number,
): Promise<IdeaBoard | undefined> {
  const { rows } = await db.query<IdeaBoard>(
    `INSERT INTO idea_boards (user_id, name, note) SELECT $1::uuid, $2, $3
     WHERE (SELECT count(*) FROM idea_boards WHERE user_id = $1) < $4 RETURNING ${BOARD}`,
    [userId, name, note, most],
  )
  return rows[0]
}

export async function updateBoard(
  db: Db,
  userId: string,
  id: string,
  { name, note }: IdeaBoardForm,
): Promise<IdeaBoard | undefined> {
  const { rows } = await db.query<IdeaBoard>(
    `UPDATE idea_boards SET name = $3, note = $4 WHERE user_id = $1 AND id = $2 RETURNING ${BOARD}`,
    [userId, id, name, note],
  )
  return rows[0]
}

export async function deleteBoard(db: Db, userId: string, id: string): Promise<boolean> {
  return (
    (await db.query('DELETE FROM idea_boards WHERE user_id = $1 AND id = $2', [userId, id]))
      .rowCount === 1
  )
}
