import { en as accountEn } from './account/en'
import { th as accountTh } from './account/th'
import { en as commonEn } from './common/en'
import { th as commonTh } from './common/th'

export const homeownerWords = {
  account: { en: accountEn, th: accountTh },
  common: { en: commonEn, th: commonTh },
}
