import {
  cancelDesignRequest,
  deliverDesign,
  getDesignRequest,
  listDesignQueue,
  listDesignRequests,
  quoteDesignRequest,
  submitDesignRequest,
} from '@saoek/domain'
import type { Router } from 'express'
import { act } from '../lib/acting'
import type { Backend } from '../lib/backend'
import { serve } from '../lib/serve'
import { findDesignRequest, pageOfDesignQueue, pageOfOwnRequests } from '../models/designRequests'
import { deliverDesignFiles } from '../services/designDelivery'
import {
  openDesignRequest,
  requireVisibleRequest,
  sendDesignQuote,
  withDesignFiles,
  withdrawDesignRequest,
} from '../services/designRequests'

export function designRequestRoutes(router: Router, backend: Backend): void {
  const { db } = backend
  serve(router, submitDesignRequest, (call) =>
    act(backend, call, (acting) => openDesignRequest(acting, call.body)),
  )
  serve(router, listDesignRequests, ({ account, query }) =>
    pageOfOwnRequests(db, account.id, query),
  )
  serve(router, getDesignRequest, async ({ account, params }) =>
    withDesignFiles(
      backend,
      requireVisibleRequest(await findDesignRequest(db, params.id), account),
    ),
  )
  serve(router, cancelDesignRequest, (call) =>
    act(backend, call, (acting) => withdrawDesignRequest(acting, call.params.id)),
  )

  serve(router, listDesignQueue, ({ account, query }) =>
    pageOfDesignQueue(db, account.id, query.queue, query),
  )
  serve(router, quoteDesignRequest, (call) =>
    act(backend, call, (acting) => sendDesignQuote(acting, call.params.id, call.body)),
  )
  serve(router, deliverDesign, (call) =>
    act(backend, call, (acting) => deliverDesignFiles(acting, call.params.id, call.body.fileIds)),
  )
}
