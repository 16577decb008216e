import { credentialsFor } from '../client'
import { buyGoods, fillCart, orderGoods, SAMPLE_ADDRESS, testCard } from '../shopping'
import { made, on, PHOTO, type Examples, type Scene } from './scene'

const address = ({ owner }: Scene): Promise<string> =>
  made(owner.post('/addresses', SAMPLE_ADDRESS))
const unpaid = async ({ owner, productIds }: Scene): Promise<string> =>
  (await orderGoods(owner, { [productIds[0]]: 2 })).id
const paid = async ({ owner, productIds }: Scene): Promise<string> =>
  (await buyGoods(owner, { [productIds[0]]: 2 })).id

export async function orderThatIs(status: string, scene: Scene): Promise<string> {
  return made(scene.ops.post(`/ops/orders/${await paid(scene)}/status`, { status }))
}

const SHIPMENT = { carrier: 'Own lorry', trackingNumber: 'T1' }
const PERSON = { displayName: 'Mali', phone: '0812345678' }
const taxInvoice = { name: 'Nam Dee', address: 'Bangkok', taxId: '0994000617721' }

export const SHOPPING_EXAMPLES: Examples = {
  'POST /auth/google': async ({ owner }) => ({
    body: {
      ...PERSON,
      ...(await credentialsFor(owner.origin, { email: `${owner.id}@example.com` })),
    },
  }),
  'PATCH /me': () => ({ body: { ...PERSON, notifyPrefs: { chat: false } } }),
  'POST /uploads': () => ({ file: { name: 'site.jpg', content: PHOTO } }),
  'POST /notifications/:id/read': on(async (scene) => {
    await paid(scene)
    return (await scene.owner.get('/notifications')).body.items[0].id
  }),
  'POST /addresses': () => ({ body: SAMPLE_ADDRESS }),
  'GET /addresses/:id': on(address),
  'PUT /addresses/:id': on(address, SAMPLE_ADDRESS),
  'DELETE /addresses/:id': on(address),
  'GET /places': () => ({ query: { q: 'หนองบัว' } }),
  'PUT /ops/delivery-rules/:zone': on(() => 'south', {
    baseFeeTHB: '300',
    includedKg: 500,
    per100KgTHB: '20',
    freeFromTHB: null,
    leadDays: 5,
  }),
  'PUT /cart/items/:productId': on(({ productIds }) => productIds[0], { qty: 3 }),
  'POST /cart/items': ({ productIds }) => ({
    body: { lines: productIds.map((productId) => ({ productId, qty: 2 })) },
  }),
  'POST /orders': async ({ owner, productIds }) => ({
    body: { ...(await fillCart(owner, { [productIds[0]]: 2 })), taxInvoice },
  }),
  'POST /orders/:id/pay': on(unpaid, { card: testCard() }),
  'POST /orders/:id/cancel': on(paid),
  'GET /orders/:id': on(paid),
  'GET /orders/:id/receipt': on(paid),
  'GET /ops/orders/:id': on(paid),
  'POST /ops/orders/:id/status': on(paid, { status: 'shipped', ...SHIPMENT }),
  'PATCH /ops/orders/:id/shipment': on((scene) => orderThatIs('shipped', scene), SHIPMENT),
}
