import { z } from 'zod'

export const JobStatus = z.enum(['requested', 'scheduled', 'in_progress', 'completed', 'cancelled'])
export type JobStatus = z.infer<typeof JobStatus>

export const MilestoneStatus = z.enum(['pending', 'in_progress', 'done'])
export type MilestoneStatus = z.infer<typeof MilestoneStatus>

interface Weighted {
  weight: number
  status: MilestoneStatus
}

function weightOf(milestones: Weighted[]): number {
  return milestones.reduce((sum, { weight }) => sum + weight, 0)
}

export function jobProgressPct(milestones: Weighted[]): number {
  const done = milestones.filter(({ status }) => status === 'done')
  return milestones.length ? Math.round((100 * weightOf(done)) / weightOf(milestones)) : 0
}

/** Where a job stands once its milestones have changed. */
export function jobStatusAfter(status: JobStatus, milestones: Weighted[]): JobStatus {
  if (status === 'cancelled') return status
  if (milestones.length > 0 && milestones.every((one) => one.status === 'done')) return 'completed'
  const begun = status === 'completed' || milestones.some((one) => one.status !== 'pending')
  return begun ? 'in_progress' : status
}
