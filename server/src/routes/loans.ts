import {
  addLoanDocuments,
  applyForLoan,
  decideLoan,
  getLoan,
  listLoanQueue,
  listLoans,
} from '@saoek/domain'
import type { Router } from 'express'
import { act } from '../lib/acting'
import type { Backend } from '../lib/backend'
import { serve } from '../lib/serve'
import { findLoan, pageOfLoans } from '../models/loans'
import {
  recordDecision,
  requireVisibleLoan,
  submitLoan,
  supplyDocuments,
  withDocuments,
} from '../services/loans'

export function loanRoutes(router: Router, backend: Backend): void {
  const { db } = backend
  serve(router, applyForLoan, (call) =>
    act(backend, call, (acting) => submitLoan(acting, call.body)),
  )
  serve(router, listLoans, ({ account, query }) => pageOfLoans(db, { userId: account.id }, query))
  serve(router, getLoan, async ({ account, params }) =>
    withDocuments(backend, requireVisibleLoan(await findLoan(db, params.id), account)),
  )
  serve(router, addLoanDocuments, (call) =>
    act(backend, call, (acting) => supplyDocuments(acting, call.params.id, call.body.docIds)),
  )
  serve(router, listLoanQueue, ({ query }) => pageOfLoans(db, { status: query.status }, query))
  serve(router, decideLoan, (call) =>
    act(backend, call, (acting) => recordDecision(acting, call.params.id, call.body)),
  )
}
