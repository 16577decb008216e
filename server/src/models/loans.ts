import type { Loan, LoanForm, LoanSummary, PageOf, PageQuery } from '@saoek/domain'
import type { Db } from '../lib/db'
import { pageOf } from '../lib/paging'
import { newestFirst, OWNER, type Whose } from './owned'

export interface LoanRow extends Omit<Loan, 'documents' | 'docUrls'> {
  docIds: string[]
}

const SUMMARY = `id, ${OWNER}, purpose, amount_thb AS "amountTHB", term_months AS "termMonths",
  monthly_income_thb AS "monthlyIncomeTHB", employment, status, staff_note AS "staffNote",
  updated_at AS "updatedAt"`
const ROW = `${SUMMARY}, doc_ids AS "docIds", history`

export function pageOfLoans(db: Db, whose: Whose, page: PageQuery): Promise<PageOf<LoanSummary>> {
  return pageOf(db, { select: SUMMARY, from: 'loans', ...newestFirst(whose) }, page)
}

export async function findLoan(db: Db, id: string, lock = false): Promise<LoanRow | undefined> {
  const { rows } = await db.query<LoanRow>(
    `SELECT ${ROW} FROM loans WHERE id = $1 ${lock ? 'FOR UPDATE' : ''}`,
    [id],
  )
  return rows[0]
}

/** Inserts nothing while the person has an open application. */
export async function insertLoan(
  db: Db,
  userId: string,
  form: LoanForm,
): Promise<LoanRow | undefined> {
  const { rows } = await db.query<LoanRow>(
    `INSERT INTO loans (user_id, purpose, amount_thb, term_months, monthly_income_thb, employment, doc_ids)
     VALUES ($1, $2, $3, $4, $5, $6, $7) ON CONFLICT DO NOTHING RETURNING ${ROW}`,
    [
      userId,
      form.purpose,
      form.amountTHB,
      form.termMonths,
      form.monthlyIncomeTHB,
      form.employment,
      form.docIds,
    ],
  )
  return rows[0]
}

export async function updateLoan(db: Db, row: LoanRow): Promise<void> {
  await db.query(
    'UPDATE loans SET status = $2, staff_note = $3, doc_ids = $4, history = $5, updated_at = $6 WHERE id = $1',
    [row.id, row.status, row.staffNote, row.docIds, JSON.stringify(row.history), row.updatedAt],
  )
}
