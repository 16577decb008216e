import type { LoanForm, StoredFile } from '@saoek/domain'
import type { z } from 'zod'
import { accountStore } from './stored'

/** What is typed and not yet sent, by thread. */
export const useMessageDrafts = accountStore<Record<string, string | undefined>>(
  'messageDrafts',
  () => ({}),
)

interface LoanDraft {
  fields: z.input<typeof LoanForm>
  documents: StoredFile[]
}

export const useLoanDraft = accountStore<LoanDraft>('loanDraft', () => ({
  fields: {
    purpose: 'build',
    amountTHB: '',
    termMonths: '',
    monthlyIncomeTHB: '',
    employment: 'salaried',
    docIds: [],
  },
  documents: [],
}))
