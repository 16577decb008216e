import { z } from 'zod'
import {
  Baht,
  Day,
  Done,
  endpoint,
  Id,
  IdParams,
  Moment,
  optionalText,
  pageOf,
  PageQuery,
  requiredText,
  StoredFile,
  typedBaht,
  wholeNumber,
} from '../common'
import { JobType } from '../planning/budget'
import { JobStatus, MilestoneStatus } from '../planning/jobs'
import { Contact, FileIds } from './parts'

export const JobRequestForm = z.object({
  productId: Id.nullish(),
  type: JobType,
  address: requiredText(500),
  notes: optionalText(4000).default(''),
})
export type JobRequestForm = z.infer<typeof JobRequestForm>

export const JobQuoteForm = z.object({ quoteTHB: typedBaht({ above: 0, max: 100_000_000 }) })
export const JobNoteForm = z.object({ staffNote: optionalText(4000) })

export const JobChange = JobQuoteForm.extend(JobNoteForm.shape).partial()
export type JobChange = z.infer<typeof JobChange>

export const MilestoneForm = z.object({
  title: requiredText(200),
  weight: wholeNumber({ min: 1, max: 1000 }),
  order: wholeNumber({ min: 1, max: 1000 }).optional(),
  status: MilestoneStatus.optional(),
  date: Day.nullish(),
  note: optionalText(4000).optional(),
  photoIds: FileIds.optional(),
})
export type MilestoneForm = z.infer<typeof MilestoneForm>

export const Milestone = z.object({
  id: z.uuid(),
  jobId: z.uuid(),
  title: z.string(),
  order: z.int(),
  weight: z.int(),
  status: MilestoneStatus,
  date: z.iso.date().nullable(),
  photos: z.array(StoredFile),
  photoUrls: z.array(z.string()),
  note: z.string(),
})
export type Milestone = z.infer<typeof Milestone>

export const JobSummary = z.object({
  id: z.uuid(),
  userId: z.uuid(),
  owner: Contact,
  type: JobType,
  address: z.string(),
  notes: z.string(),
  productId: z.uuid().nullable(),
  serviceName: z.string().nullable(),
  status: JobStatus,
  progressPct: z.int(),
  quoteTHB: Baht.nullable(),
  orderId: z.uuid().nullable(),
  paid: z.boolean(),
  staffNote: z.string(),
  createdAt: Moment,
})
export type JobSummary = z.infer<typeof JobSummary>

export const Job = JobSummary.extend({ milestones: z.array(Milestone) })
export type Job = z.infer<typeof Job>

export const requestJob = endpoint({
  method: 'post',
  path: '/jobs',
  summary: 'Ask for a quote for a service, which creates a job',
  access: 'signed_in',
  body: JobRequestForm,
  reply: Job,
  idempotent: true,
})

export const listJobs = endpoint({
  method: 'get',
  path: '/jobs',
  summary: 'My jobs, newest first',
  access: 'signed_in',
  query: PageQuery,
  reply: pageOf(JobSummary),
})

export const getJob = endpoint({
  method: 'get',
  path: '/jobs/:id',
  summary: 'A job with its milestones, for its owner or ops. Accept its quote with POST /orders',
  access: 'signed_in',
  params: IdParams,
  reply: Job,
})

export const cancelJob = endpoint({
  method: 'post',
  path: '/jobs/:id/cancel',
  summary: 'Cancel a job that has no order. Its owner can until work starts',
  access: 'signed_in',
  params: IdParams,
  reply: Job,
})

export const listJobQueue = endpoint({
  method: 'get',
  path: '/ops/jobs',
  summary: 'All jobs, newest first',
  access: ['ops'],
  query: PageQuery.extend({ status: JobStatus.optional() }),
  reply: pageOf(JobSummary),
})

export const changeJob = endpoint({
  method: 'patch',
  path: '/ops/jobs/:id',
  summary: 'Price a job, or change the note that its owner reads',
  access: ['ops'],
  params: IdParams,
  body: JobChange,
  reply: Job,
})

export const addMilestone = endpoint({
  method: 'post',
  path: '/ops/jobs/:id/milestones',
  summary: 'Add a milestone to a job',
  access: ['ops'],
  params: IdParams,
  body: MilestoneForm,
  reply: Milestone,
})

export const changeMilestone = endpoint({
  method: 'patch',
  path: '/ops/milestones/:id',
  summary: 'Change the given fields of a milestone',
  access: ['ops'],
  params: IdParams,
  body: MilestoneForm.partial(),
  reply: Milestone,
})

export const removeMilestone = endpoint({
  method: 'delete',
  path: '/ops/milestones/:id',
  summary: 'Remove a milestone',
  access: ['ops'],
  params: IdParams,
  reply: Done,
})
