import { en as accountEn } from './account/en'
import { th as accountTh } from './account/th'
import { en as budgetEn } from './budget/en'
import { th as budgetTh } from './budget/th'
import { en as chatEn } from './chat/en'
import { th as chatTh } from './chat/th'
import { en as commonEn } from './common/en'
import { th as commonTh } from './common/th'
import { en as designEn } from './design/en'
import { th as designTh } from './design/th'
import { en as ideasEn } from './ideas/en'
import { th as ideasTh } from './ideas/th'
import { en as loansEn } from './loans/en'
import { th as loansTh } from './loans/th'
import { en as pointsEn } from './points/en'
import { th as pointsTh } from './points/th'
import { en as projectsEn } from './projects/en'
import { th as projectsTh } from './projects/th'
import { en as workbenchEn } from './workbench/en'
import { th as workbenchTh } from './workbench/th'

export const homeownerWords = {
  account: { en: accountEn, th: accountTh },
  budget: { en: budgetEn, th: budgetTh },
  chat: { en: chatEn, th: chatTh },
  common: { en: commonEn, th: commonTh },
  design: { en: designEn, th: designTh },
  ideas: { en: ideasEn, th: ideasTh },
  loans: { en: loansEn, th: loansTh },
  points: { en: pointsEn, th: pointsTh },
  projects: { en: projectsEn, th: projectsTh },
  workbench: { en: workbenchEn, th: workbenchTh },
}
