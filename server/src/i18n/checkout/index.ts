import { refuser } from '../../lib/refusal'
import { en } from './en'
import { th } from './th'

export const CHECKOUT_WORDS = { en, th }
export const refuseCheckout = refuser(CHECKOUT_WORDS)
