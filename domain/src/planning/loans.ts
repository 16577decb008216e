import { z } from 'zod'

export const LoanStatus = z.enum([
  'submitted',
  'under_review',
  'more_info_needed',
  'approved',
  'rejected',
  'disbursed',
])
export type LoanStatus = z.infer<typeof LoanStatus>

export const LOAN_BOUNDS = {
  amountTHB: { min: 10_000, max: 20_000_000 },
  termMonths: { min: 12, max: 360 },
  fewestDocuments: 2,
}

/** Where ops may move an application from each status. */
export const NEXT_LOAN_STATUSES: Record<LoanStatus, LoanStatus[]> = {
  submitted: ['under_review', 'more_info_needed', 'approved', 'rejected'],
  under_review: ['more_info_needed', 'approved', 'rejected'],
  more_info_needed: ['under_review', 'approved', 'rejected'],
  approved: ['disbursed', 'more_info_needed', 'rejected'],
  rejected: [],
  disbursed: [],
}

export function isLoanOpen(status: LoanStatus): boolean {
  return NEXT_LOAN_STATUSES[status].length > 0
}
