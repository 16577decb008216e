import { refuser } from '../../lib/refusal'
import { en } from './en'
import { th } from './th'

export const IDEA_WORDS = { en, th }
export const refuseIdea = refuser(IDEA_WORDS)
