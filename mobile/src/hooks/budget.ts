import {
  budgetBreakdown,
  deleteBudgetPlan,
  getBudgetPlan,
  getRates,
  listBudgetPlans,
  saveBudgetPlan,
  setRates,
  type BudgetLine,
  type BudgetPlan,
  type BudgetPlanForm,
  type PageOf,
  type RateTable,
} from '@saoek/domain'
import { useQuery, type InfiniteData, type UseQueryResult } from '@tanstack/react-query'
import { randomUUID } from 'expo-crypto'
import { call } from '../api/client'
import { isRefusal } from '../api/failure'
import { wordsNow } from '../i18n'
import { toast } from '../lib/feedback'
import { queryClient, UNCACHED } from '../lib/queryClient'
import { rootNavigation } from '../navigation/hooks'
import { useSession } from '../store/session'
import { changeUnsent, useUnsent, type UnsentPlan } from '../store/unsent'
import { ideaKeys } from './ideas'
import { findListed, usePages, type Pages } from './pages'
import { useChange, type Change } from './useChange'

type PlanPages = InfiniteData<PageOf<BudgetPlan>>

const budgetKeys = {
  plans: ['budget', 'plans'],
  list: ['budget', 'plans', 'list'],
  one: (id: string): string[] => ['budget', 'plans', id],
  rates: ['budget', 'rates'],
}

const NO_PAGES: PlanPages = { pages: [{ items: [], nextCursor: null, total: 0 }], pageParams: [''] }

function withChanges(data: PlanPages, changes: Omit<UnsentPlan, 'basedOn'>[]): PlanPages {
  const changed = changes
    .filter(({ deleted }) => !deleted)
    .map(({ plan }) => plan)
    .reverse()
  const isUnchanged = ({ id }: BudgetPlan): boolean => !changes.some(({ plan }) => plan.id === id)
  return {
    ...data,
    pages: data.pages.map((page, index) => ({
      ...page,
      items: [...(index ? [] : changed), ...page.items.filter(isUnchanged)],
    })),
  }
}

/** The server's plans, under this phone's unsent changes. */
export function useBudgetPlans(): Pages<BudgetPlan> {
  const { plans } = useUnsent()
  const query = usePages(
    budgetKeys.list,
    (cursor, signal) => call(listBudgetPlans, { query: { cursor }, signal }),
    { meta: { stored: 'first' } },
  )
  return plans.length
    ? ({ ...query, data: withChanges(query.data ?? NO_PAGES, plans) } as typeof query)
    : query
}

export function useBudgetPlan(
  id: string,
): Pick<UseQueryResult<BudgetPlan>, 'data' | 'error' | 'refetch'> {
  const unsent = useUnsent().plans.find(({ plan }) => plan.id === id)?.plan
  const { data, error, refetch } = useQuery<BudgetPlan>({
    queryKey: budgetKeys.one(id),
    queryFn: ({ signal }) => call(getBudgetPlan, { params: { id }, signal }),
    placeholderData: () => findListed<BudgetPlan>(budgetKeys.list, id),
    enabled: !unsent,
    ...UNCACHED,
  })
  return { data: unsent ?? data, error, refetch }
}

function queueChange(change: Omit<UnsentPlan, 'basedOn'>, from?: BudgetPlan): void {
  changeUnsent(({ plans }) => {
    const earlier = plans.find(({ plan }) => plan.id === change.plan.id)
    const basedOn = from ? [from.revision, ...(earlier?.basedOn.slice(-50) ?? [])] : []
    return { plans: [...plans.filter((other) => other !== earlier), { ...change, basedOn }] }
  })
}

/** Saves on the phone at once. `sendPlan` takes it to the server when it can. */
export function keepPlan(form: BudgetPlanForm, from?: BudgetPlan): BudgetPlan {
  const content = { ...form, ratePerM2THB: form.ratePerM2THB ?? null }
  const plan = {
    ...content,
    id: from?.id ?? randomUUID(),
    userId: useSession.getState().profile!.id,
    totalTHB: budgetBreakdown(content).totalTHB,
    revision: randomUUID(),
    updatedAt: new Date().toISOString(),
  }
  queueChange({ plan }, from)
  return plan
}

export function discardPlan(plan: BudgetPlan): void {
  queueChange({ plan, deleted: true }, plan)
}

export async function sendPlan(change: UnsentPlan): Promise<void> {
  const { plan, basedOn, deleted } = change
  let settled: Omit<UnsentPlan, 'basedOn'> = { plan, deleted: true }
  try {
    if (deleted) await call(deleteBudgetPlan, { params: { id: plan.id }, query: { basedOn } })
    else settled = { plan: await call(saveBudgetPlan, { body: { ...plan, basedOn } }) }
  } catch (error) {
    if (!isRefusal(error)) throw error
    const refused = { ...change, refusal: error.message }
    // A 404 means that it is deleted there too.
    if (error.status !== 404)
      return changeUnsent(({ plans }) => ({
        plans: plans.map((one) => (one === change ? refused : one)),
      }))
  }
  if (settled.plan.id !== plan.id) toast.note(wordsNow('budget').bothKept)
  queryClient.setQueryData<PlanPages>(budgetKeys.list, (data = NO_PAGES) =>
    withChanges(data, [settled]),
  )
  changeUnsent(({ plans }) => ({ plans: plans.filter((other) => other !== change) }))
  void queryClient.invalidateQueries({ queryKey: budgetKeys.plans })
}

/** A plan of lines alone, whose total is theirs. */
export function saveLinesAsBudget(name: string, lines: BudgetLine[]): void {
  const words = wordsNow('budget')
  const { id } = keepPlan({
    name: [...name].slice(0, 60).join(''),
    lines,
    jobType: null,
    areaM2: null,
    tier: null,
    contingencyPct: 0,
  })
  toast.done(words.savedAsPlan, {
    label: words.view,
    onPress: () => rootNavigation.navigate('BudgetPlan', { id }),
  })
}

export function useRates(): UseQueryResult<RateTable> {
  return useQuery({
    queryKey: budgetKeys.rates,
    queryFn: ({ signal }) => call(getRates, { signal }),
    meta: { stored: 'first' },
  })
}

export function useRatesToEdit(): UseQueryResult<RateTable> {
  return useQuery({
    queryKey: [...budgetKeys.rates, 'editing'],
    queryFn: ({ signal }) => call(getRates, { signal }),
    ...UNCACHED,
  })
}

export function useSetRates(): Change<RateTable> {
  return useChange(
    async (body: RateTable) =>
      queryClient.setQueryData(budgetKeys.rates, await call(setRates, { body })),
    ideaKeys.all,
  )
}
