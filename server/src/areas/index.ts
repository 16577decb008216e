import type { Area } from '../lib/backend'
import { catalogueArea } from './catalogue'
import { checkoutArea } from './checkout'
import { frameArea } from './frame'
import { homeownerArea } from './homeowner'

// Areas are prepared in this order, and the catalogue measures the ideas that come before it.
// Routes are tried in this order too, so the most called come first.
export const AREAS: Area[] = [homeownerArea, catalogueArea, checkoutArea, frameArea]
