import { refuser } from '../../lib/refusal'
import { en } from './en'
import { th } from './th'

export const PLANNING_WORDS = { en, th }
export const refusePlanning = refuser(PLANNING_WORDS)
