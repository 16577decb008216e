import { readSettings } from '../config/settings'
import { createLog } from '../lib/log'
import { loadPaymentAdapter } from '../lib/payments'
import { collectGarbageEarly, openBackend, startServer, stopOnSignal } from '../server'

export async function checkSettings(): Promise<void> {
  const { PAYMENT_ADAPTER } = readSettings(process.env)
  if (PAYMENT_ADAPTER) await loadPaymentAdapter(PAYMENT_ADAPTER)
  console.log('The settings are complete.')
}

export async function start(): Promise<void> {
  const settings = readSettings(process.env)
  collectGarbageEarly()
  const server = await startServer(await openBackend(settings, createLog(settings.LOG_LEVEL)))
  stopOnSignal(server.stop)
  if (!settings.PAYMENT_ADAPTER) console.error('No PAYMENT_ADAPTER is set, so Pay is disabled.')
  if (!settings.SMTP_URL) console.error('No SMTP_URL is set, so no e-mail is sent.')
  console.error(
    `Saoek serves ${settings.PUBLIC_ORIGIN}, listening on ${settings.HOST}:${server.port}`,
  )
}
