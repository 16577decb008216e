import {
  applyForSampleLoan,
  redeemCheapestReward,
  saveBathroomList,
} from '../../dev/src/ownRecords'
import { fillCart } from '../../dev/src/shopping'

/** Finds the test homeowner's sample records, and adds those that the samples leave out. */
export async function prepareRecords(owner) {
  const list = async (path, query?) => (await owner.get(path, query)).body.items
  const ids = (records) => records.map(({ id }) => id)
  const houses = await list('/ideas', { storeys: 2, limit: 3 })
  const [bathroom] = ids(await list('/ideas', { category: 'bathroom' }))
  const tiles = await list('/products', { q: 'bathroom floor tile', limit: 3 })
  await fillCart(
    owner,
    Object.fromEntries(tiles.filter(({ stock }) => stock > 9).map(({ id }) => [id, 7])),
  )

  if ((await list('/loans')).length === 0) await applyForSampleLoan(owner, tiles.slice(0, 2))
  if ((await list('/material-lists')).length === 0) await saveBathroomList(owner, bathroom)
  if ((await list('/redemptions')).length === 0) await redeemCheapestReward(owner)

  const first = async (path, query?) => (await list(path, query))[0].id
  const { lines } = (await owner.get(`/ideas/${bathroom}/materials`)).body
  return {
    houses: ids(houses),
    bathroom,
    tiles,
    tileLine: lines.find(({ need }) => need.includes('tile')).key,
    service: await first('/products', { kind: 'service' }),
    materialList: await first('/material-lists'),
    order: await first('/orders', { status: 'shipped' }),
    paidOrder: await first('/orders', { status: 'paid' }),
    plan: await first('/budget-plans'),
    thread: await first('/threads'),
    designRequest: await first('/design-requests'),
    loan: await first('/loans'),
    job: await first('/jobs'),
  }
}

export type Records = Awaited<ReturnType<typeof prepareRecords>>
