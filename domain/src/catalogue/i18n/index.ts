import { en } from './en'
import { th } from './th'

export const CATALOGUE_WORDS = { en, th }
