import { z } from 'zod'

export const Role = z.enum(['homeowner', 'advisor', 'designer', 'ops'])
export type Role = z.infer<typeof Role>
