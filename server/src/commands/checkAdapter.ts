import { resolve } from 'node:path'
import { SetupError } from '../config/settings'
import { conformanceChecks, type SandboxCards } from '../lib/adapterConformance'
import { loadPaymentAdapter } from '../lib/payments'

export async function checkAdapter(
  path: string,
  cards: Omit<SandboxCards, 'approve'>,
): Promise<void> {
  const adapter = await loadPaymentAdapter(resolve(path))
  const approve = async (url: string): Promise<void> => console.log(`Approve the payment at ${url}`)
  let failures = 0
  for (const [name, check] of Object.entries(conformanceChecks(adapter, { ...cards, approve }))) {
    try {
      await check()
      console.log(`ok      ${name}`)
    } catch (error) {
      failures += 1
      console.log(`FAILED  ${name}: ${(error as Error).message}`)
    }
  }
  if (failures > 0) throw new SetupError(`Checks failed: ${failures}`)
}
