import type { Records } from './records'

export interface Stop {
  /** A screen's route name, then what is shown of it. */
  name: string
  role: 'nobody' | 'homeowner' | 'advisor' | 'designer' | 'ops'
  path: (records: Records) => string
  /** The button that opens a sheet, in either language. */
  opens?: RegExp
}

type Place = string | Stop['path']

function stopsOf(role: Stop['role'], places: Record<string, Place | [Place, RegExp]>): Stop[] {
  return Object.entries(places).map(([name, given]) => {
    const [place, opens] = Array.isArray(given) ? given : [given]
    return { name, role, opens, path: typeof place === 'string' ? () => place : place }
  })
}

export const STOPS: Stop[] = [
  ...stopsOf('nobody', { SignIn: '/' }),
  ...stopsOf('homeowner', {
    Home: '/',
    Ideas: '/ideas',
    'Ideas-filters': ['/ideas', /^(Filters|ตัวกรอง)$/],
    'Ideas-land': ['/ideas', /Fits my land|พอดีกับที่ดินของฉัน/],
    IdeaShelves: '/ideas/styles',
    Idea: ({ houses }) => `/ideas/${houses[0]}`,
    'Idea-bathroom': ({ bathroom }) => `/ideas/${bathroom}`,
    SavedIdeas: '/ideas/saved',
    CompareIdeas: ({ houses }) => `/ideas/compare/${houses}`,
    IdeaMaterials: ({ houses }) => `/ideas/${houses[0]}/materials`,
    MaterialLists: '/material-lists',
    MaterialList: ({ materialList }) => `/material-lists/${materialList}`,
    MaterialSwap: ({ bathroom, tileLine }) => `/swap/idea/${bathroom}?line=${tileLine}`,
    Shop: '/shop',
    Products: '/products?q=60x60',
    'Products-filters': ['/products?q=60x60', /Filter and sort|กรองและเรียง/],
    ProductSearch: '/search',
    Product: ({ tiles }) => `/products/${tiles[0].id}`,
    'Product-service': ({ service }) => `/products/${service}`,
    Compare: '/compare',
    Cart: '/cart',
    Checkout: '/checkout',
    'Checkout-card': ['/checkout', /^(Pay|ชำระเงิน)$/],
    Payment: ({ paidOrder }) => `/orders/${paidOrder}/payment`,
    Orders: '/orders',
    Order: ({ order }) => `/orders/${order}`,
    Addresses: '/me/addresses',
    'Addresses-new': ['/me/addresses', /Add (an )?address|เพิ่มที่อยู่/],
    BudgetPlans: '/budget',
    NewBudgetPlan: '/budget/new',
    BudgetPlan: ({ plan }) => `/budget/${plan}`,
    Consultations: '/consultations',
    'Consultations-topic': ['/consultations', /^(New|ปรึกษาเรื่องใหม่)$/],
    Chat: ({ thread }) => `/consultations/${thread}`,
    DesignRequests: '/design-requests',
    NewDesignRequest: ({ houses }) => `/design-requests/new?ideaId=${houses[0]}`,
    DesignRequest: ({ designRequest }) => `/design-requests/${designRequest}`,
    Loans: '/loans',
    'NewLoan-blocked': '/loans/new',
    Loan: ({ loan }) => `/loans/${loan}`,
    Projects: '/projects',
    RequestQuote: ({ service }) => `/projects/new/${service}`,
    Job: ({ job }) => `/projects/${job}`,
    Points: '/points',
    Notifications: '/notifications',
    Me: '/me',
    EditProfile: '/me/profile',
    Missing: '/nowhere',
  }),
  ...stopsOf('advisor', {
    'Workbench-advisor': '/workbench',
    'Chat-advisor': ({ thread }) => `/consultations/${thread}`,
    Estimate: ({ thread }) => `/consultations/${thread}/estimate`,
    NewLoan: '/loans/new',
  }),
  ...stopsOf('designer', {
    'Workbench-designer': '/workbench',
    'DesignRequest-quote': [
      ({ designRequest }) => `/design-requests/${designRequest}`,
      /Send quote|ส่งใบเสนอราคา/,
    ],
  }),
  ...stopsOf('ops', {
    'Workbench-ops': '/workbench',
    OpsOrders: '/ops/orders',
    OpsOrder: ({ order }) => `/ops/orders/${order}`,
    OpsDelivery: '/ops/delivery',
    OpsJobs: '/workbench/jobs',
    'Job-ops': ({ job }) => `/projects/${job}`,
    'Job-milestone': [({ job }) => `/projects/${job}`, /Add milestone|เพิ่มขั้นตอน/],
    OpsLoans: '/workbench/loans',
    'Loan-decision': [({ loan }) => `/loans/${loan}`, /Set status|กำหนดสถานะ/],
    OpsRedemptions: '/workbench/redemptions',
    OpsRewards: '/workbench/rewards',
    OpsCatalogue: '/workbench/catalogue',
    OpsProduct: ({ tiles }) => `/workbench/catalogue/product?id=${tiles[0].id}`,
    OpsImport: '/workbench/catalogue/import',
    OpsIdeas: '/workbench/ideas',
    NewIdea: '/workbench/ideas/new',
    EditIdea: ({ houses }) => `/workbench/ideas/${houses[0]}`,
    OpsRates: '/workbench/rates',
    OpsPromotion: '/workbench/promotion',
  }),
]
