import { setTimeout as sleep } from 'node:timers/promises'
import { formatBaht } from '@saoek/domain'
import type {
  ChargeRequest,
  ChargeState,
  PaymentAdapter,
  RefundState,
} from '@saoek/server/lib/payments'
import express, { Router } from 'express'
import { TEST_CARDS } from './cards'
import type { Ledger } from './ledger'
import { escapeHtml, standInPage } from './page'

const SLOW_ANSWER_MS = 4000

const paid = (key: string): ChargeState => ({ status: 'paid', reference: `local_${key}` })

function judge({ key, card }: ChargeRequest, gatewayUrl: string): ChargeState {
  switch (card.number) {
    case TEST_CARDS.errorBeforeCharging:
      throw new Error('The gateway is unavailable')
    case TEST_CARDS.declined:
      return { status: 'declined', reason: 'declined' }
    case TEST_CARDS.insufficientFunds:
      return { status: 'declined', reason: 'insufficient_funds' }
    case TEST_CARDS.bankConfirmation:
      return { status: 'needs_confirmation', confirmUrl: `${gatewayUrl}/bank/${key}` }
    default:
      return paid(key)
  }
}

/** A card gateway that moves no money. The card's number decides what it does. */
export function localGateway(ledger: Ledger, gatewayUrl: string): PaymentAdapter {
  // A lost answer stays lost for a while, long enough to see "Confirming payment".
  const silentUntil = new Map<string, number>()
  return {
    async charge(request): Promise<ChargeState> {
      const { card, ...facts } = request
      const { state } =
        ledger.find(request.key) ??
        ledger.write({ ...facts, state: judge(request, gatewayUrl), refundKeys: [] })
      if (card.number === TEST_CARDS.slow) await sleep(SLOW_ANSWER_MS)
      if (card.number === TEST_CARDS.answerLostAfterCharging) {
        silentUntil.set(request.key, Date.now() + SLOW_ANSWER_MS)
        throw new Error('Timed out')
      }
      return state
    },
    async lookup(key): Promise<ChargeState> {
      if (Date.now() < (silentUntil.get(key) ?? 0)) throw new Error('Timed out')
      return ledger.find(key)?.state ?? { status: 'not_found' }
    },
    async refund({ key, chargeKey }): Promise<RefundState> {
      const charge = ledger.find(chargeKey)
      if (charge?.state.status !== 'paid') throw new Error('Nothing was charged')
      ledger.write({ ...charge, refundKeys: [...new Set([...charge.refundKeys, key])] })
      return { status: 'refunded' }
    },
  }
}

/** The bank's confirmation page, and the HTTP face that a server in another process calls. */
export function gatewayRoutes(ledger: Ledger, gateway: PaymentAdapter): Router {
  const router = Router()
  for (const action of ['charge', 'lookup', 'refund'] as const) {
    router.post(`/${action}`, express.json({ strict: false }), (req, res) =>
      gateway[action](req.body).then(
        (answer) => res.json(answer),
        (error: Error) => res.status(502).send(error.message),
      ),
    )
  }
  return router.all('/bank/:key', express.urlencoded(), (req, res) => {
    const charge = ledger.find(req.params.key)
    if (!charge) return res.sendStatus(404)
    if (charge.state.status !== 'needs_confirmation') return res.redirect(303, charge.returnUrl)
    if (req.method === 'POST') {
      const refused: ChargeState = { status: 'declined', reason: 'confirmation_failed' }
      ledger.write({ ...charge, state: req.body.answer === 'approve' ? paid(charge.key) : refused })
      return res.redirect(303, charge.returnUrl)
    }
    const form = `<p>This page stands in for your bank. Saoek asks for
      <b>${formatBaht(charge.amountTHB)}</b> for order ${escapeHtml(charge.orderNumber)}.</p>
      <form method="post"><button class="main" name="answer" value="approve">Approve</button>
      <button name="answer" value="reject">Reject</button></form>`
    return res.send(standInPage('Confirm this payment', form))
  })
}
