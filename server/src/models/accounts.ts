import type { Language, Profile, ProfileChange, ProfileForm, Role } from '@saoek/domain'
import type { Db } from '../lib/db'
import type { Identity } from '../lib/idToken'

const PROFILE = `id, role, email, display_name AS "displayName", phone, language,
  points_balance AS "pointsBalance", notify_prefs AS "notifyPrefs", created_at AS "createdAt"`

export async function findProfile(db: Db, id: string): Promise<Profile | undefined> {
  const { rows } = await db.query<Profile>(`SELECT ${PROFILE} FROM accounts WHERE id = $1`, [id])
  return rows[0]
}

export async function insertAccount(
  db: Db,
  subject: string,
  { displayName, phone }: ProfileForm,
  language: Language,
): Promise<void> {
  await db.query(
    `INSERT INTO accounts (google_sub, display_name, phone, language) VALUES ($1, $2, $3, $4)
     ON CONFLICT DO NOTHING`,
    [subject, displayName, phone, language],
  )
}

/** Stores the address that the provider vouches for today, and takes up a role granted to it. */
export async function refreshAccount(db: Db, identity: Identity): Promise<Profile | undefined> {
  const { rows } = await db.query<Profile>(
    `WITH granted AS (DELETE FROM staff_grants WHERE email = $2 RETURNING role)
     UPDATE accounts SET email = $2, role = COALESCE((SELECT role FROM granted), role)
     WHERE google_sub = $1 RETURNING ${PROFILE}`,
    [identity.subject, identity.verifiedEmail],
  )
  return rows[0]
}

export async function changeProfile(
  db: Db,
  id: string,
  change: ProfileChange,
): Promise<Profile | undefined> {
  const { rows } = await db.query<Profile>(
    `UPDATE accounts SET display_name = COALESCE($2, display_name), phone = COALESCE($3, phone),
       language = COALESCE($4, language), notify_prefs = notify_prefs || $5::jsonb
     WHERE id = $1 RETURNING ${PROFILE}`,
    [id, change.displayName, change.phone, change.language, change.notifyPrefs ?? {}],
  )
  return rows[0]
}

/** False when nobody has signed in with the address yet, so that the role waits for them. */
export async function grantRole(db: Db, email: string, role: Role): Promise<boolean> {
  const waiting = await db.query(
    `WITH changed AS (UPDATE accounts SET role = $2 WHERE email = $1 RETURNING id)
     INSERT INTO staff_grants SELECT $1, $2 WHERE NOT EXISTS (SELECT FROM changed)
     ON CONFLICT (email) DO UPDATE SET role = excluded.role`,
    [email.trim().toLowerCase(), role],
  )
  return waiting.rowCount === 0
}

export interface StaffMember {
  email: string
  role: Role
  signedIn: boolean
}

export async function listStaff(db: Db): Promise<StaffMember[]> {
  const { rows } = await db.query<StaffMember>(
    `SELECT email, role, true AS "signedIn" FROM accounts WHERE role <> 'homeowner'
     UNION ALL SELECT email, role, false FROM staff_grants WHERE role <> 'homeowner'
     ORDER BY role, email`,
  )
  return rows
}
