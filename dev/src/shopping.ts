import {
  amountToPay,
  createAddress,
  getCart,
  listAddresses,
  payOrder,
  placeOrder,
  setCartLine,
  type Order,
  type OrderRequest,
  type PaymentCard,
} from '@saoek/domain'
import type { Client } from './client'
import { TEST_CARDS } from './standIns/cards'

export const SAMPLE_ADDRESS = {
  label: 'บ้าน',
  recipient: 'Mali',
  phone: '0812345678',
  line: '99/12 ซอยลาดพร้าว 71',
  subdistrict: 'ลาดพร้าว',
  district: 'ลาดพร้าว',
  province: 'กรุงเทพมหานคร',
  postcode: '10230',
}

export function testCard(kind: keyof typeof TEST_CARDS = 'pays'): PaymentCard {
  const expYear = new Date().getFullYear() + 3
  return { number: TEST_CARDS[kind], expMonth: 12, expYear, cvc: '123', name: 'MALI' }
}

/** Sets these quantities, by product id, and returns what the app would send to order the cart. */
export async function fillCart(
  buyer: Client,
  quantities: Record<string, number>,
  pointsUsed = 0,
): Promise<OrderRequest> {
  const address =
    (await buyer.call(listAddresses)).items[0] ??
    (await buyer.call(createAddress, { body: SAMPLE_ADDRESS }))
  for (const [productId, qty] of Object.entries(quantities)) {
    await buyer.call(setCartLine, { params: { productId }, body: { qty } })
  }
  return {
    addressId: address.id,
    pointsUsed,
    expectedPayTHB: amountToPay(await buyer.call(getCart), pointsUsed),
  }
}

export async function orderGoods(...what: Parameters<typeof fillCart>): Promise<Order> {
  return what[0].call(placeOrder, { body: await fillCart(...what) })
}

export async function buyGoods(...what: Parameters<typeof fillCart>): Promise<Order> {
  const { id } = await orderGoods(...what)
  return what[0].call(payOrder, { params: { id }, body: { card: testCard() } })
}
