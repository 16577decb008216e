import { loadConsultations, loadDesignRequests, loadPlans } from './planning'
import type { SampleContext } from './context'
import { loadJobs } from './jobs'
import { loadRewards } from './rewards'

/** Each test account opens on something. No loan is loaded, so that one can be applied for. */
export async function loadHomeownerSamples(context: SampleContext): Promise<void> {
  for (const load of [loadRewards, loadPlans, loadJobs, loadDesignRequests, loadConsultations])
    await load(context)
}
