import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { budgetBreakdown, jobProgressPct, jobStatusAfter } from '..'

describe('a budget', () => {
  it('adds base, extras and contingency', () => {
    const lines = [{ qty: 2, unitPrice: '5000' }]
    expect(
      budgetBreakdown({ areaM2: 100, ratePerM2THB: '12000', lines, contingencyPct: 10 }),
    ).toEqual({
      baseTHB: '1200000.00',
      extrasTHB: '10000.00',
      contingencyTHB: '121000.00',
      totalTHB: '1331000.00',
    })
  })

  it('agrees with whole-number arithmetic, rounded half up once', () => {
    const line = fc.record({ qty: fc.bigInt(1n, 10n ** 9n), price: fc.bigInt(0n, 10n ** 8n) })
    const agrees = fc.property(
      fc.bigInt(1n, 500_000n),
      fc.bigInt(1n, 10n ** 8n),
      fc.array(line),
      fc.bigInt(0n, 5000n),
      (area, rate, lines, pct) => {
        const thousandthsOfSatang = lines.reduce(
          (sum, { qty, price }) => sum + qty * price,
          area * rate * 10n,
        )
        const satang = (thousandthsOfSatang * (10_000n + pct) + 5_000_000n) / 10_000_000n
        const { totalTHB } = budgetBreakdown({
          areaM2: `${area}e-2`,
          ratePerM2THB: `${rate}e-2`,
          contingencyPct: `${pct}e-2`,
          lines: lines.map(({ qty, price }) => ({ qty: `${qty}e-3`, unitPrice: `${price}e-2` })),
        })
        expect(BigInt(totalTHB.replace('.', ''))).toBe(satang)
      },
    )
    fc.assert(agrees, { seed: 2 })
  })
})

describe('a job', () => {
  const done = (weight) => ({ weight, status: 'done' })
  const pending = (weight) => ({ weight, status: 'pending' })

  it.each([
    [[], 0],
    [[done(20), done(30), pending(50)], 50],
    [[done(1), pending(7)], 13],
    [[done(1), pending(2)], 33],
  ])('counts %j as %i%%', (milestones, pct) => expect(jobProgressPct(milestones)).toBe(pct))

  it.each([
    ['scheduled', [], 'scheduled'],
    ['scheduled', [pending(1)], 'scheduled'],
    ['scheduled', [done(1), pending(1)], 'in_progress'],
    ['in_progress', [done(1)], 'completed'],
    ['completed', [pending(1)], 'in_progress'],
    ['cancelled', [done(1)], 'cancelled'],
  ])('moves from %s with %j to %s', (from, milestones, to) =>
    expect(jobStatusAfter(from, milestones)).toBe(to),
  )
})
