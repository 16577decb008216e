import type { Area } from '../lib/backend'

export const catalogueArea: Area = { routes: [] }
