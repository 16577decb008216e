import type {
  Language,
  PageOf,
  PageQuery,
  Redemption,
  Reward,
  RewardForm,
  StoredFile,
} from '@saoek/domain'
import type { Db } from '../lib/db'
import { pageOf } from '../lib/paging'
import { newestFirst, OWNER, type Whose } from './owned'

export type RewardFields = Partial<RewardForm> & { pictures?: StoredFile[] }

function rewardColumns(language: Language): string {
  return `id, name_${language} AS name, name_en AS "nameEn", name_th AS "nameTh",
    cost_points AS "costPoints", stock, active, pictures`
}

function redemptionColumns(language: Language): string {
  return `id, ${OWNER}, reward_id AS "rewardId", name_${language} AS name,
    cost_points AS "costPoints", status`
}

function valuesOf({
  nameEn,
  nameTh,
  costPoints,
  stock,
  active,
  pictures,
}: RewardFields): unknown[] {
  return [nameEn, nameTh, costPoints, stock, active, JSON.stringify(pictures)]
}

export function pageOfRewards(
  db: Db,
  shown: 'active' | 'all',
  language: Language,
  page: PageQuery,
): Promise<PageOf<Reward>> {
  const where = shown === 'active' ? 'active' : undefined
  return pageOf(
    db,
    { select: rewardColumns(language), from: 'rewards', where, orderBy: ['cost_points', 'id'] },
    page,
  )
}

export async function insertReward(
  db: Db,
  fields: RewardFields,
  language: Language,
): Promise<Reward> {
  const { rows } = await db.query<Reward>(
    `INSERT INTO rewards (name_en, name_th, cost_points, stock, active, pictures)
     VALUES ($1, $2, $3, $4, COALESCE($5, true), COALESCE($6::jsonb, '[]'))
     RETURNING ${rewardColumns(language)}`,
    valuesOf(fields),
  )
  return rows[0]
}

export async function updateReward(
  db: Db,
  id: string,
  fields: RewardFields,
  language: Language,
): Promise<Reward | undefined> {
  const { rows } = await db.query<Reward>(
    `UPDATE rewards SET name_en = COALESCE($1, name_en), name_th = COALESCE($2, name_th),
       cost_points = COALESCE($3, cost_points), stock = COALESCE($4, stock),
       active = COALESCE($5, active), pictures = COALESCE($6, pictures)
     WHERE id = $7 RETURNING ${rewardColumns(language)}`,
    [...valuesOf(fields), id],
  )
  return rows[0]
}

export async function lockOfferedReward(
  db: Db,
  id: string,
): Promise<{ stock: number } | undefined> {
  const { rows } = await db.query<{ stock: number }>(
    'SELECT stock FROM rewards WHERE id = $1 AND active FOR UPDATE',
    [id],
  )
  return rows[0]
}

/** Takes one from stock, and copies the reward's name and cost. */
export async function insertRedemption(
  db: Db,
  userId: string,
  rewardId: string,
  language: Language,
): Promise<Redemption> {
  const { rows } = await db.query<Redemption>(
    `WITH taken AS (UPDATE rewards SET stock = stock - 1 WHERE id = $2 RETURNING *)
     INSERT INTO redemptions (user_id, reward_id, name_en, name_th, cost_points)
     SELECT $1, id, name_en, name_th, cost_points FROM taken
     RETURNING ${redemptionColumns(language)}`,
    [userId, rewardId],
  )
  return rows[0]
}

export function pageOfRedemptions(
  db: Db,
  whose: Whose,
  language: Language,
  page: PageQuery,
): Promise<PageOf<Redemption>> {
  return pageOf(
    db,
    { select: redemptionColumns(language), from: 'redemptions', ...newestFirst(whose) },
    page,
  )
}

export async function markHandedOver(
  db: Db,
  id: string,
  language: Language,
): Promise<Redemption | undefined> {
  const { rows } = await db.query<Redemption>(
    `UPDATE redemptions SET status = 'handed_over' WHERE id = $1 RETURNING ${redemptionColumns(language)}`,
    [id],
  )
  return rows[0]
}
