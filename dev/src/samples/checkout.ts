import { listProducts, setOrderStatus } from '@saoek/domain'
import { buyGoods } from '../shopping'
import type { SampleContext } from './context'

const BASKETS = [
  { status: 'delivered', wanted: { 'portland cement': 40, 'AAC block': 200, rebar: 30 } },
  { status: 'shipped', wanted: { 'floor tile': 18, 'tile adhesive': 6, grout: 4 } },
  { status: 'paid', wanted: { 'interior paint': 2, primer: 1 } },
] as const

/** The test homeowner gets an address, points, and an order at each stage. */
export async function loadCheckoutSamples({ signIn }: SampleContext): Promise<void> {
  const [buyer, ops] = [await signIn('homeowner'), await signIn('ops')]
  for (const { status, wanted } of BASKETS) {
    const quantities: Record<string, number> = {}
    for (const [q, qty] of Object.entries(wanted)) {
      const { items } = await buyer.call(listProducts, { query: { q, kind: 'material' } })
      const stocked = items.find(({ stock }) => stock > 2 * qty)
      if (stocked) quantities[stocked.id] = qty
    }
    const { id, number } = await buyGoods(buyer, quantities)
    const shipment = {
      status: 'shipped',
      carrier: 'รถส่งของเสาเอก',
      trackingNumber: `TH-${number}`,
    } as const
    if (status !== 'paid') await ops.call(setOrderStatus, { params: { id }, body: shipment })
    await ops.call(setOrderStatus, { params: { id }, body: { status } })
  }
}
