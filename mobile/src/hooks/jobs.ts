import {
  addMilestone,
  cancelJob,
  changeJob,
  changeMilestone,
  getJob,
  listJobQueue,
  listJobs,
  removeMilestone,
  requestJob,
  type Job,
  type JobChange,
  type JobRequestForm,
  type JobStatus,
  type JobSummary,
  type MilestoneForm,
} from '@saoek/domain'
import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import { call } from '../api/client'
import { changedFields } from '../lib/changedFields'
import { WITH_SIGNED_LINKS } from '../lib/queryClient'
import { findListed, STAFF_QUEUE, usePages, type Pages } from './pages'
import { useChange, useCreate, type Change } from './useChange'

const JOBS = ['jobs']
const LISTS = [...JOBS, 'lists']
const meta = { stored: 'first' } as const

export function useJobs(): Pages<JobSummary> {
  return usePages(
    [...LISTS, 'own'],
    (cursor, signal) => call(listJobs, { query: { cursor }, signal }),
    { meta },
  )
}

export function useJobQueue(status?: JobStatus): Pages<JobSummary> {
  return usePages(
    [...LISTS, 'queue', status],
    (cursor, signal) => call(listJobQueue, { query: { status, cursor }, signal }),
    STAFF_QUEUE,
  )
}

export function listedJob(id: string): JobSummary | undefined {
  return findListed(LISTS, id)
}

export function useJob(id: string): UseQueryResult<Job> {
  return useQuery({
    queryKey: [...JOBS, id],
    queryFn: ({ signal }) => call(getJob, { params: { id }, signal }),
    meta,
    ...WITH_SIGNED_LINKS,
  })
}

export function useRequestJob(): Change<JobRequestForm, Job> {
  return useCreate(
    (body: JobRequestForm, idempotencyKey) => call(requestJob, { body, idempotencyKey }),
    JOBS,
  )
}

export function useCancelJob(id: string): Change {
  return useChange(() => call(cancelJob, { params: { id } }), JOBS)
}

export function useChangeJob(id: string): Change<JobChange> {
  return useChange((body: JobChange) => call(changeJob, { params: { id }, body }), JOBS)
}

export function useAddMilestone(jobId: string): Change<MilestoneForm> {
  return useChange(
    (body: MilestoneForm) => call(addMilestone, { params: { id: jobId }, body }),
    JOBS,
  )
}

export function useChangeMilestone(id: string, before: MilestoneForm): Change<MilestoneForm> {
  return useChange(
    (form: MilestoneForm) =>
      call(changeMilestone, { params: { id }, body: changedFields(before, form) }),
    JOBS,
  )
}

export function useRemoveMilestone(id: string): Change {
  return useChange(() => call(removeMilestone, { params: { id } }), JOBS)
}
