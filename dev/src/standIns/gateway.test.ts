import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { conformanceChecks } from '@saoek/server/lib/adapterConformance'
import { loadPaymentAdapter } from '@saoek/server/lib/payments'
import { afterAll, expect, test, vi } from 'vitest'
import { startStandIns } from '.'
import { TEST_CARDS } from './cards'
import { Ledger } from './ledger'

const folder = await mkdtemp(join(tmpdir(), 'saoek-gateway-'))
const standIns = await startStandIns(folder)
afterAll(() => standIns.stop().then(() => rm(folder, { recursive: true })))

vi.stubEnv('LOCAL_GATEWAY_URL', standIns.variables.LOCAL_GATEWAY_URL)
const adapter = await loadPaymentAdapter(standIns.variables.PAYMENT_ADAPTER)
const cards = {
  ...TEST_CARDS,
  confirms: TEST_CARDS.bankConfirmation,
  approve: (url: string) =>
    fetch(url, { method: 'POST', body: new URLSearchParams('answer=approve'), redirect: 'manual' }),
}

test.each(Object.entries(conformanceChecks(adapter, cards)))('%s', (_name, check) => check())

test('the suite fails an adapter that charges a repeated key again', async () => {
  let charges = 0
  const careless = {
    ...adapter,
    charge: async () => ({ status: 'paid' as const, reference: `r${++charges}` }),
  }
  const checks = conformanceChecks(careless, cards)
  await expect(
    checks['a repeated key charges once, and a new key charges again'](),
  ).rejects.toThrow('r2')
})

test('the ledger outlives a restart', () => {
  expect(standIns.ledger.paid()).not.toEqual([])
  expect(new Ledger(join(folder, 'payments.jsonl')).paid()).toEqual(standIns.ledger.paid())
})
