import { once } from 'node:events'
import { createServer } from 'node:http'
import type { AddressInfo } from 'node:net'
import { join } from 'node:path'
import { fileURLToPath } from 'node:url'
import type { PaymentAdapter } from '@saoek/server/lib/payments'
import express, { type Express } from 'express'
import { gatewayRoutes, localGateway } from './gateway'
import { Ledger } from './ledger'
import { startMailCatcher } from './mail'
import { CLIENT_ID, openIdProvider } from './openid'
import { standInPage } from './page'

export interface StandIns {
  app: Express
  ledger: Ledger
  gateway: PaymentAdapter
  mailFolder: string
  /** The settings that point a server at these stand-ins. */
  variables: Record<string, string>
  stop(): Promise<void>
}

export const STAND_IN_PATHS = /^\/(dev\/|signed-in\/phone)/

// A development build has no verified app link, so this page hands the answer to its scheme.
const BACK_TO_THE_APP = standInPage(
  'Signed in',
  `<a class="main" id="back">Return to Saoek</a>
  <script>location.href = back.href = 'saoek://signed-in' + location.hash</script>`,
)

/** Sign-in, a card gateway and a mail server, which keep their records in `folder`. */
export async function createStandIns(folder: string, origin: string): Promise<StandIns> {
  const [issuer, gatewayUrl] = [`${origin}/dev/openid`, `${origin}/dev/gateway`]
  const mailFolder = join(folder, 'mail')
  const mail = await startMailCatcher(mailFolder)
  const ledger = new Ledger(join(folder, 'payments.jsonl'))
  const gateway = localGateway(ledger, gatewayUrl)
  const app = express()
    .use('/dev/openid', await openIdProvider(issuer))
    .use('/dev/gateway', gatewayRoutes(ledger, gateway))
    .get('/signed-in/phone', (_req, res) => res.send(BACK_TO_THE_APP))
  const variables = {
    GOOGLE_CLIENT_IDS: CLIENT_ID,
    OPENID_ISSUER: issuer,
    OPENID_AUTHORIZATION_URL: `${issuer}/authorize`,
    OPENID_KEYS_URL: `${issuer}/keys`,
    PAYMENT_ADAPTER: fileURLToPath(new URL('../../paymentAdapter.mjs', import.meta.url)),
    LOCAL_GATEWAY_URL: gatewayUrl,
    SMTP_URL: mail.url,
    MAIL_FROM: 'Saoek <orders@saoek.test>',
  }
  return { app, ledger, gateway, mailFolder, variables, stop: mail.stop }
}

/** The stand-ins on a loopback port of their own. */
export async function startStandIns(folder: string): Promise<StandIns> {
  const http = createServer({ keepAliveTimeout: 65_000 }).listen(0, '127.0.0.1')
  await once(http, 'listening')
  const origin = `http://127.0.0.1:${(http.address() as AddressInfo).port}`
  const standIns = await createStandIns(folder, origin)
  http.on('request', standIns.app)
  return {
    ...standIns,
    stop(): Promise<void> {
      http.close().closeAllConnections()
      return standIns.stop()
    },
  }
}
