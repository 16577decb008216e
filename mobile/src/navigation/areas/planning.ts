import { BudgetPlansScreen } from '../../screens/budget/BudgetPlansScreen'
import { BudgetPlanScreen, NewBudgetPlanScreen } from '../../screens/budget/PlannerScreens'
import { RatesScreen } from '../../screens/budget/RatesScreen'
import { ChatScreen } from '../../screens/chat/ChatScreen'
import { ConsultationsScreen } from '../../screens/chat/ConsultationsScreen'
import { EstimateScreen } from '../../screens/chat/EstimateScreen'
import { DesignRequestScreen } from '../../screens/design/DesignRequestScreen'
import { DesignRequestsScreen } from '../../screens/design/DesignRequestsScreen'
import { NewDesignRequestScreen } from '../../screens/design/NewDesignRequestScreen'
import { LoanDeskScreen } from '../../screens/loans/LoanDeskScreen'
import { LoanScreen } from '../../screens/loans/LoanScreen'
import { LoansScreen } from '../../screens/loans/LoansScreen'
import { NewLoanScreen } from '../../screens/loans/NewLoanScreen'
import { PointsScreen } from '../../screens/points/PointsScreen'
import { RedemptionDeskScreen } from '../../screens/points/RedemptionDeskScreen'
import { RewardEditorScreen } from '../../screens/points/RewardEditorScreen'
import { JobDeskScreen } from '../../screens/projects/JobDeskScreen'
import { JobScreen } from '../../screens/projects/JobScreen'
import { RequestQuoteScreen } from '../../screens/projects/RequestQuoteScreen'
import { PromotionScreen } from '../../screens/workbench/PromotionScreen'
import type { ScreenTable } from '../screenTable'

export type PlanningParams = {
  BudgetPlans: undefined
  NewBudgetPlan: { name: string; jobType: string; areaM2: string } | undefined
  BudgetPlan: { id: string }
  Consultations: undefined
  Chat: { id: string }
  Estimate: { id: string }
  DesignRequests: undefined
  NewDesignRequest: { ideaId: string } | undefined
  DesignRequest: { id: string }
  Loans: undefined
  NewLoan: undefined
  Loan: { id: string }
  RequestQuote: { productId: string }
  Job: { id: string }
  Points: undefined
  OpsJobs: undefined
  OpsLoans: undefined
  OpsRedemptions: undefined
  OpsRewards: undefined
  OpsRates: undefined
  OpsPromotion: undefined
}

export const planningScreens: ScreenTable<PlanningParams> = {
  BudgetPlans: { component: BudgetPlansScreen, path: 'budget' },
  NewBudgetPlan: { component: NewBudgetPlanScreen, path: 'budget/new' },
  BudgetPlan: { component: BudgetPlanScreen, path: 'budget/:id' },
  Consultations: { component: ConsultationsScreen, path: 'consultations' },
  Chat: { component: ChatScreen, path: 'consultations/:id' },
  Estimate: { component: EstimateScreen, path: 'consultations/:id/estimate', roles: ['advisor'] },
  DesignRequests: { component: DesignRequestsScreen, path: 'design-requests' },
  NewDesignRequest: { component: NewDesignRequestScreen, path: 'design-requests/new' },
  DesignRequest: { component: DesignRequestScreen, path: 'design-requests/:id' },
  Loans: { component: LoansScreen, path: 'loans' },
  NewLoan: { component: NewLoanScreen, path: 'loans/new' },
  Loan: { component: LoanScreen, path: 'loans/:id' },
  RequestQuote: { component: RequestQuoteScreen, path: 'projects/new/:productId' },
  Job: { component: JobScreen, path: 'projects/:id' },
  Points: { component: PointsScreen, path: 'points' },
  OpsJobs: { component: JobDeskScreen, path: 'workbench/jobs', roles: ['ops'] },
  OpsLoans: { component: LoanDeskScreen, path: 'workbench/loans', roles: ['ops'] },
  OpsRedemptions: {
    component: RedemptionDeskScreen,
    path: 'workbench/redemptions',
    roles: ['ops'],
  },
  OpsRewards: { component: RewardEditorScreen, path: 'workbench/rewards', roles: ['ops'] },
  OpsRates: { component: RatesScreen, path: 'workbench/rates', roles: ['ops'] },
  OpsPromotion: { component: PromotionScreen, path: 'workbench/promotion', roles: ['ops'] },
}
