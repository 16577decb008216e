import type { Area } from '../lib/backend'

export const checkoutArea: Area = { routes: [] }
