import { z } from 'zod'
import {
  Baht,
  endpoint,
  IdParams,
  Moment,
  optionalText,
  pageOf,
  PageQuery,
  StoredFile,
  typedBaht,
  wholeNumber,
} from '../common'
import { LOAN_BOUNDS, LoanStatus } from '../planning/loans'
import { Contact, FileIds } from './parts'

export const LoanPurpose = z.enum(['build', 'renovate'])
export const Employment = z.enum(['salaried', 'self_employed'])

export const LoanForm = z.object({
  purpose: LoanPurpose,
  amountTHB: typedBaht(LOAN_BOUNDS.amountTHB),
  termMonths: wholeNumber(LOAN_BOUNDS.termMonths),
  monthlyIncomeTHB: typedBaht({ above: 0, max: 100_000_000 }),
  employment: Employment,
  docIds: FileIds.min(LOAN_BOUNDS.fewestDocuments),
})
export type LoanForm = z.infer<typeof LoanForm>

export const LoanDocumentsForm = z.object({ docIds: FileIds.min(1) })
export type LoanDocumentsForm = z.infer<typeof LoanDocumentsForm>

export const LoanDecisionForm = z.object({
  status: LoanStatus,
  staffNote: optionalText(2000).optional(),
})
export type LoanDecisionForm = z.infer<typeof LoanDecisionForm>

export const LoanSummary = z.object({
  id: z.uuid(),
  userId: z.uuid(),
  owner: Contact,
  purpose: LoanPurpose,
  amountTHB: Baht,
  termMonths: z.int(),
  monthlyIncomeTHB: Baht,
  employment: Employment,
  status: LoanStatus,
  staffNote: z.string(),
  createdAt: Moment,
  updatedAt: Moment,
})
export type LoanSummary = z.infer<typeof LoanSummary>

export const Loan = LoanSummary.extend({
  documents: z.array(StoredFile),
  docUrls: z.array(z.string()),
  history: z.array(z.object({ status: LoanStatus, note: z.string(), at: Moment })),
})
export type Loan = z.infer<typeof Loan>

export const applyForLoan = endpoint({
  method: 'post',
  path: '/loans',
  summary: 'Apply for a loan. One application can be open at a time',
  access: 'signed_in',
  body: LoanForm,
  reply: Loan,
  idempotent: true,
})

export const listLoans = endpoint({
  method: 'get',
  path: '/loans',
  summary: 'My loan applications, newest first',
  access: 'signed_in',
  query: PageQuery,
  reply: pageOf(LoanSummary),
})

export const getLoan = endpoint({
  method: 'get',
  path: '/loans/:id',
  summary: 'An application with its documents and history, for its owner or ops',
  access: 'signed_in',
  params: IdParams,
  reply: Loan,
})

export const addLoanDocuments = endpoint({
  method: 'post',
  path: '/loans/:id/documents',
  summary: 'Send the documents asked for, which returns my application to review',
  access: 'signed_in',
  params: IdParams,
  body: LoanDocumentsForm,
  reply: Loan,
})

export const listLoanQueue = endpoint({
  method: 'get',
  path: '/ops/loans',
  summary: 'All loan applications, newest first',
  access: ['ops'],
  query: PageQuery.extend({ status: LoanStatus.optional() }),
  reply: pageOf(LoanSummary),
})

export const decideLoan = endpoint({
  method: 'post',
  path: '/ops/loans/:id/status',
  summary: "Record the lender's decision, with a note for the applicant",
  access: ['ops'],
  params: IdParams,
  body: LoanDecisionForm,
  reply: Loan,
})
