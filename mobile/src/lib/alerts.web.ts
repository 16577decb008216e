import type { Alerts } from './alerts'
import { toast } from './feedback'

export async function startAlerts(): Promise<Alerts> {
  return { raise: ({ title }) => toast.note(title), stop: () => {} }
}
