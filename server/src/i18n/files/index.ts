import { refuser } from '../../lib/refusal'
import { en } from './en'
import { th } from './th'

export const refuseFile = refuser({ en, th })
