import {
  formatBaht,
  formatDay,
  formatPostalAddress,
  orderLineTotal,
  type Order,
  type Profile,
} from '@saoek/domain'
import { createTransport, type SendMailOptions } from 'nodemailer'
import type { Settings } from '../config/settings'
import { CHECKOUT_WORDS } from '../i18n/checkout'
import type { Backend } from '../lib/backend'
import { quantityOf, sumsOf } from '../lib/receipt'
import { findProfile } from '../models/accounts'
import { findOrder, toOrder } from '../models/orders'
import { claimDueMail, postponeMail, removeMail } from '../models/outbox'

/** A mail server that hangs must be given up on before the mail's claim runs out. */
function withTimeLimits(smtpUrl: string): string {
  const url = new URL(smtpUrl)
  for (const limit of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    url.searchParams.set(limit, '15000')
  }
  return url.href
}

function confirmationOf(order: Order, buyer: Profile, settings: Settings): SendMailOptions {
  const { language } = buyer
  const { mail: words, receipt } = CHECKOUT_WORDS[language]
  const { hostname } = new URL(settings.PUBLIC_ORIGIN)
  const sums = [...sumsOf(order, language), [receipt.total, formatBaht(order.payTHB)]]
  const paragraphs = [
    [words.greeting(buyer.displayName)],
    order.items.map(
      (item) => `${item.name}, ${quantityOf(item, language)}: ${formatBaht(orderLineTotal(item))}`,
    ),
    sums.map((cells) => cells.join(': ')),
    order.address && order.deliveryDay
      ? [
          words.deliveryOn(formatDay(order.deliveryDay, language)),
          formatPostalAddress(order.address),
        ]
      : [],
    [words.follow, `${settings.PUBLIC_ORIGIN}/orders/${order.id}`],
  ]
  return {
    from: settings.MAIL_FROM ?? { name: settings.SELLER_NAME, address: `orders@${hostname}` },
    to: { name: buyer.displayName, address: buyer.email! },
    subject: words.subject(order.number),
    text: paragraphs
      .map((lines) => lines.join('\n'))
      .filter(Boolean)
      .join('\n\n'),
    // Lets a mailbox drop the twin, if the server dies between sending and noting it.
    messageId: `<${order.id}@${hostname}>`,
  }
}

async function sendConfirmation({ db, settings, log }: Backend, orderId: string): Promise<void> {
  const order = (await findOrder(db, orderId))!
  const buyer = order.userId ? await findProfile(db, order.userId) : undefined
  try {
    if (buyer?.email) {
      const mail = confirmationOf(toOrder(order, buyer.language), buyer, settings)
      await createTransport(withTimeLimits(settings.SMTP_URL!)).sendMail(mail)
    }
  } catch (err) {
    log.warn({ err, order: order.number }, 'confirmation not sent')
    const { command, responseCode } = Object(err)
    const noSuchMailbox = command === 'RCPT TO' && responseCode === 550
    if (!noSuchMailbox) return postponeMail(db, orderId)
  }
  await removeMail(db, orderId)
}

export async function sendDueMail(backend: Backend): Promise<void> {
  if (!backend.settings.SMTP_URL) return
  await Promise.all((await claimDueMail(backend.db)).map((id) => sendConfirmation(backend, id)))
}
