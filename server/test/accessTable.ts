/** What each stranger to a record is answered. The staff here are not those who work on it. */
function answers(nobody, homeowner, advisor = homeowner, designer = homeowner, ops = homeowner) {
  return { nobody, homeowner, advisor, designer, ops }
}

/** The call runs, as the stranger's own: it may succeed or be refused, but shows nobody else's data. */
export const OWN = 'own'

const routes = (list: string) => list.trim().split(/\s*,\s*/)

export const ACCESS_TABLE = [
  { answers: answers(200, 200), routes: routes('GET /health, GET /config, POST /auth/google') },
  {
    answers: answers(401, OWN),
    routes: routes(`
      POST /auth/sign-out, GET /me, PATCH /me, DELETE /me, GET /me/export, POST /uploads,
      GET /notifications, GET /notifications/unread, POST /notifications/read,
      GET /ideas, GET /idea-facets, GET /idea-shelves, GET /ideas/:id, GET /ideas/:id/similar,
      GET /ideas/:id/pdf, GET /saved-ideas, GET /saved-idea-ids, PUT /saved-ideas/:id,
      DELETE /saved-ideas/:id, GET /idea-boards, POST /idea-boards,
      GET /products, GET /products/categories, GET /products/suggestions, GET /products/compare,
      GET /products/:id, GET /products/:id/related, GET /products/:id/ideas,
      GET /ideas/:id/materials, GET /ideas/:id/materials/sheet, GET /ideas/:id/materials/file,
      GET /material-needs/:need/products, GET /material-lists, PUT /material-lists/:id,
      GET /cart, PUT /cart/items/:productId, POST /cart/items, POST /orders, GET /orders,
      GET /addresses, POST /addresses, GET /places, GET /delivery-rules,
      GET /points, GET /rewards, POST /points/redeem, GET /redemptions,
      GET /budget-plans, POST /budget-plans, GET /rates, POST /threads, GET /threads,
      POST /design-requests, GET /design-requests, POST /jobs, GET /jobs, GET /loans`),
  },
  // The example's documents are the owner's uploads.
  { answers: answers(401, 422), routes: routes('POST /loans') },
  {
    answers: answers(401, 404),
    routes: routes(`
      POST /notifications/:id/read, PUT /idea-boards/:id, DELETE /idea-boards/:id,
      GET /material-lists/:id, DELETE /material-lists/:id, GET /material-lists/:id/file,
      GET /addresses/:id, PUT /addresses/:id, DELETE /addresses/:id,
      GET /orders/:id, POST /orders/:id/pay, POST /orders/:id/cancel,
      GET /budget-plans/:id, DELETE /budget-plans/:id, POST /design-requests/:id/cancel,
      POST /loans/:id/documents`),
  },
  {
    answers: answers(401, 404, 404, 404, 200),
    routes: routes('GET /jobs/:id, POST /jobs/:id/cancel, GET /loans/:id, GET /orders/:id/receipt'),
  },
  // A waiting thread or request is open to the staff of its queue, to read.
  {
    answers: answers(401, 404, 200),
    routes: routes('GET /threads/:id, GET /threads/:id/messages, POST /threads/:id/read'),
  },
  { answers: answers(401, 404, 422), routes: routes('POST /threads/:id/messages') },
  { answers: answers(401, 404, 404, 200), routes: routes('GET /design-requests/:id') },
  {
    answers: answers(401, 403, 200),
    routes: routes(`
      GET /advisor/threads, POST /advisor/threads/:id/take,
      GET /advisor/availability, PUT /advisor/availability`),
  },
  {
    answers: answers(401, 403, 404),
    routes: routes('POST /advisor/threads/:id/close, POST /advisor/threads/:id/estimates'),
  },
  {
    answers: answers(401, 403, 403, 200),
    routes: routes('GET /designer/requests, POST /designer/requests/:id/quote'),
  },
  {
    answers: answers(401, 403, 403, 404),
    routes: routes('POST /designer/requests/:id/deliverables'),
  },
  {
    answers: answers(401, 403, 403, 403, 200),
    routes: routes(`
      GET /ops/ideas, POST /ops/ideas, GET /ops/ideas/:id, PATCH /ops/ideas/:id,
      GET /ops/products, POST /ops/products, POST /ops/products/import, GET /ops/products/export,
      GET /ops/products/:id, PATCH /ops/products/:id,
      GET /ops/orders, GET /ops/orders/:id, POST /ops/orders/:id/status,
      PATCH /ops/orders/:id/shipment, PUT /ops/delivery-rules/:zone, PUT /ops/rates,
      GET /ops/jobs, PATCH /ops/jobs/:id, POST /ops/jobs/:id/milestones,
      PATCH /ops/milestones/:id, DELETE /ops/milestones/:id, GET /ops/loans,
      POST /ops/loans/:id/status, GET /ops/rewards, POST /ops/rewards, PATCH /ops/rewards/:id,
      GET /ops/redemptions, POST /ops/redemptions/:id/hand-over, POST /ops/promotions`),
  },
]
