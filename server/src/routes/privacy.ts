import { deleteMe, DONE, exportMyData } from '@saoek/domain'
import type { Router } from 'express'
import type { Backend } from '../lib/backend'
import { attachment } from '../lib/replies'
import { serve } from '../lib/serve'
import { eraseAccount, gatherPersonalData } from '../services/privacy'

export function privacyRoutes(router: Router, backend: Backend): void {
  serve(router, exportMyData, async ({ account }) =>
    attachment(
      'saoek-my-data.json',
      JSON.stringify(await gatherPersonalData(backend, account.id), null, 2),
    ),
  )
  serve(router, deleteMe, async ({ account }) => {
    await eraseAccount(backend, account.id)
    return DONE
  })
}
