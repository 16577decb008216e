import { en } from './en'
import { th } from './th'

/** What the app, the PDF and the search all call the parts of a design. */
export const DESIGN_WORDS = { en, th }
export type DesignWords = typeof en
