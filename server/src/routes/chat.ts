import {
  closeThread,
  DONE,
  getAvailability,
  getThread,
  listMessages,
  listThreadQueue,
  listThreads,
  markThreadRead,
  postEstimate,
  sendMessage,
  setAvailability,
  startThread,
  takeThread,
} from '@saoek/domain'
import type { Router } from 'express'
import { act } from '../lib/acting'
import type { Backend } from '../lib/backend'
import { serve } from '../lib/serve'
import { pageOfMessages } from '../models/messages'
import { isAvailable, markThreadSeen, pageOfOwnThreads, pageOfThreadQueue } from '../models/threads'
import { asChatMessages, postMessage } from '../services/messages'
import {
  changeAvailability,
  claimThread,
  endThread,
  openThread,
  requireThread,
} from '../services/threads'

export function chatRoutes(router: Router, backend: Backend): void {
  const { db } = backend
  serve(router, startThread, (call) =>
    act(backend, call, (acting) => openThread(acting, call.body.topic)),
  )
  serve(router, listThreads, ({ account, query }) => pageOfOwnThreads(db, account.id, query))
  serve(router, getThread, ({ account, params }) => requireThread(db, account, params.id))
  serve(router, listMessages, async ({ account, params, query }) => {
    await requireThread(db, account, params.id)
    const page = await pageOfMessages(db, params.id, query)
    return { ...page, items: await asChatMessages(backend, page.items) }
  })
  serve(router, sendMessage, (call) =>
    act(backend, call, (acting) => postMessage(acting, { ...call.body, threadId: call.params.id })),
  )
  serve(router, markThreadRead, async ({ account, params }) => {
    await requireThread(db, account, params.id)
    await markThreadSeen(db, params.id, account.id)
    return DONE
  })

  serve(router, listThreadQueue, ({ account, query }) =>
    pageOfThreadQueue(db, account.id, query.queue, query),
  )
  serve(router, takeThread, (call) =>
    act(backend, call, (acting) => claimThread(acting, call.params.id)),
  )
  serve(router, closeThread, (call) =>
    act(backend, call, (acting) => endThread(acting, call.params.id)),
  )
  serve(router, postEstimate, (call) =>
    act(backend, call, (acting) =>
      postMessage(acting, { ...call.body, text: '', threadId: call.params.id }),
    ),
  )
  serve(router, getAvailability, async ({ account }) => ({
    available: await isAvailable(db, account.id),
  }))
  serve(router, setAvailability, (call) =>
    act(backend, call, (acting) =>
      changeAvailability(acting, call.body.available).then(() => call.body),
    ),
  )
}
