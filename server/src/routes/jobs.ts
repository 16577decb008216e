import {
  addMilestone,
  cancelJob,
  changeJob,
  changeMilestone,
  DONE,
  getJob,
  listJobQueue,
  listJobs,
  removeMilestone,
  requestJob,
} from '@saoek/domain'
import type { Router } from 'express'
import { refusePlanning } from '../i18n/planning'
import { act } from '../lib/acting'
import type { Backend } from '../lib/backend'
import { serve } from '../lib/serve'
import { findJob, insertJob, pageOfJobs } from '../models/jobs'
import { editJob, requireVisibleJob, withdrawJob, withMilestones } from '../services/jobs'
import { appendMilestone, dropMilestone, editMilestone } from '../services/milestones'

export function jobRoutes(router: Router, backend: Backend): void {
  const { db } = backend
  serve(router, requestJob, (call) =>
    act(backend, call, async (acting) => {
      const job = await insertJob(acting.db, call.account.id, call.body, call.language)
      if (!job) throw refusePlanning(422, 'service_not_found').at('productId')
      return { ...job, milestones: [] }
    }),
  )
  serve(router, listJobs, ({ account, language, query }) =>
    pageOfJobs(db, { userId: account.id }, language, query),
  )
  serve(router, getJob, async ({ account, language, params }) =>
    withMilestones(backend, requireVisibleJob(await findJob(db, params.id, language), account)),
  )
  serve(router, cancelJob, (call) =>
    act(backend, call, (acting) => withdrawJob(acting, call.params.id)),
  )

  serve(router, listJobQueue, ({ language, query }) =>
    pageOfJobs(db, { status: query.status }, language, query),
  )
  serve(router, changeJob, (call) =>
    act(backend, call, (acting) => editJob(acting, call.params.id, call.body)),
  )
  serve(router, addMilestone, (call) =>
    act(backend, call, (acting) => appendMilestone(acting, call.params.id, call.body)),
  )
  serve(router, changeMilestone, (call) =>
    act(backend, call, (acting) => editMilestone(acting, call.params.id, call.body)),
  )
  serve(router, removeMilestone, (call) =>
    act(backend, call, (acting) => dropMilestone(acting, call.params.id).then(() => DONE)),
  )
}
