export type PlanningParams = {
  RequestQuote: { productId: string }
  Job: { id: string }
  DesignRequest: { id: string }
  BudgetPlan: { id: string }
  Points: undefined
}
export const planningScreens = {}
