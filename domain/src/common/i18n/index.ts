import { en } from './en'
import { th } from './th'

export const COMMON_WORDS = { en, th }
export type CommonWords = typeof en
