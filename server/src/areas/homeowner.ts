import type { Area } from '../lib/backend'

export const homeownerArea: Area = { routes: [] }
