import type { Area } from '../lib/backend'
import { catalogueArea } from './catalogue'
import { checkoutArea } from './checkout'
import { frameArea } from './frame'
import { homeownerArea } from './homeowner'

export const AREAS: Area[] = [catalogueArea, checkoutArea, frameArea, homeownerArea]
