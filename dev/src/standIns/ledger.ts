import { appendFileSync, existsSync, readFileSync } from 'node:fs'
import type { ChargeState } from '@saoek/server/lib/payments'

export interface LedgerCharge {
  key: string
  orderNumber: string
  amountTHB: string
  returnUrl: string
  state: ChargeState
  refundKeys: string[]
}

/** The stand-in gateway's books: a line of JSON for each change, so that they outlive a restart. */
export class Ledger {
  private readonly charges = new Map<string, LedgerCharge>()

  constructor(private readonly file: string) {
    const lines = existsSync(file) ? readFileSync(file, 'utf8').split('\n').filter(Boolean) : []
    for (const line of lines) this.remember(JSON.parse(line))
  }

  find(key: string): LedgerCharge | undefined {
    return this.charges.get(key)
  }

  /** The charges that took money, whether or not it went back. */
  paid(): LedgerCharge[] {
    return [...this.charges.values()].filter(({ state }) => state.status === 'paid')
  }

  write(charge: LedgerCharge): LedgerCharge {
    appendFileSync(this.file, `${JSON.stringify(charge)}\n`)
    return this.remember(charge)
  }

  private remember(charge: LedgerCharge): LedgerCharge {
    this.charges.set(charge.key, charge)
    return charge
  }
}
