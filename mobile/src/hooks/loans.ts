import {
  addLoanDocuments,
  applyForLoan,
  decideLoan,
  getLoan,
  listLoanQueue,
  listLoans,
  type Loan,
  type LoanDecisionForm,
  type LoanDocumentsForm,
  type LoanForm,
  type LoanStatus,
  type LoanSummary,
} from '@saoek/domain'
import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import { call } from '../api/client'
import { WITH_SIGNED_LINKS } from '../lib/queryClient'
import { findListed, STAFF_QUEUE, usePages, type Pages } from './pages'
import { useChange, useCreate, type Change } from './useChange'

const LOANS = ['loans']
const LISTS = [...LOANS, 'lists']

export function useLoans(): Pages<LoanSummary> {
  return usePages([...LISTS, 'own'], (cursor, signal) =>
    call(listLoans, { query: { cursor }, signal }),
  )
}

export function listedLoan(id: string): LoanSummary | undefined {
  return findListed(LISTS, id)
}

export function useLoan(id: string): UseQueryResult<Loan> {
  return useQuery({
    queryKey: [...LOANS, id],
    queryFn: ({ signal }) => call(getLoan, { params: { id }, signal }),
    ...WITH_SIGNED_LINKS,
  })
}

export function useApplyForLoan(): Change<LoanForm, Loan> {
  return useCreate(
    (body: LoanForm, idempotencyKey) => call(applyForLoan, { body, idempotencyKey }),
    LOANS,
  )
}

export function useAddLoanDocuments(id: string): Change<LoanDocumentsForm> {
  return useChange(
    (body: LoanDocumentsForm) => call(addLoanDocuments, { params: { id }, body }),
    LOANS,
  )
}

export function useLoanQueue(status?: LoanStatus): Pages<LoanSummary> {
  return usePages(
    [...LISTS, 'queue', status],
    (cursor, signal) => call(listLoanQueue, { query: { status, cursor }, signal }),
    STAFF_QUEUE,
  )
}

export function useDecideLoan(id: string): Change<LoanDecisionForm> {
  return useChange((body: LoanDecisionForm) => call(decideLoan, { params: { id }, body }), LOANS)
}
