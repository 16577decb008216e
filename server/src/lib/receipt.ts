import {
  formatBaht,
  formatMoment,
  formatPostalAddress,
  groupDigits,
  orderLineTotal,
  splitVat,
  unitLabel,
  type Language,
  type Order,
  type OrderItem,
} from '@saoek/domain'
import type { Settings } from '../config/settings'
import { CHECKOUT_WORDS } from '../i18n/checkout'
import { PDF_COLOURS, writePdf, type Column } from './pdf'

const { faint, forest } = PDF_COLOURS
const MONEY: Column = { width: 90, align: 'right' }

export function quantityOf({ qty, unit }: OrderItem, language: Language): string {
  return unit ? `${groupDigits(qty)} ${unitLabel(unit, language, qty)}` : String(qty)
}

/** The labelled sums between an order's lines and its total. */
export function sumsOf(order: Order, language: Language): string[][] {
  const words = CHECKOUT_WORDS[language].receipt
  return [
    [words.subtotal, formatBaht(order.subtotalTHB)],
    ...(order.kind === 'cart' ? [[words.delivery, formatBaht(order.deliveryTHB)]] : []),
    ...(order.pointsUsed > 0 ? [[words.points, formatBaht(-order.pointsUsed)]] : []),
  ]
}

const lines = (...given: (string | null | undefined)[]): string => given.filter(Boolean).join('\n')

export function writeReceipt(
  order: Order,
  buyerName: string | undefined,
  settings: Settings,
  language: Language,
): Promise<Buffer> {
  const words = CHECKOUT_WORDS[language].receipt
  const { SELLER_NAME, SELLER_ADDRESS, SELLER_TAX_ID } = settings
  const { address, taxInvoice, card } = order
  const paidAt = order.timeline.find(({ status }) => status === 'paid')!.at
  const { netTHB, vatTHB } = splitVat(order.payTHB, order.vatRatePct)
  const title = [...new Set([CHECKOUT_WORDS.th.receipt.title, words.title])].join(' / ')
  const buyer = taxInvoice
    ? lines(
        taxInvoice.name,
        taxInvoice.address,
        `${words.taxId} ${taxInvoice.taxId}  ${words.branch} ${taxInvoice.branch}`,
      )
    : lines(address?.recipient ?? buyerName, address && formatPostalAddress(address))

  return writePdf(`${words.title} ${order.receiptNumber}`, (pdf) => {
    const headline = { size: 16, bold: true, colour: forest }
    pdf.row([headline, { ...headline, width: 200, align: 'right' }], [SELLER_NAME, title])
    pdf.row(
      [
        { colour: faint },
        { width: 80, colour: faint, align: 'right' },
        { width: 110, align: 'right' },
      ],
      [
        lines(SELLER_ADDRESS, SELLER_TAX_ID && `${words.taxId} ${SELLER_TAX_ID}`),
        lines(words.number, words.date, words.order, card && words.paidBy),
        lines(
          order.receiptNumber,
          formatMoment(paidAt, language),
          order.number,
          card && `${card.brand} •••• ${card.last4}`,
        ),
      ],
    )
    pdf.rule()
    if (buyer) {
      pdf.paragraph(words.billedTo, { size: 9, bold: true, colour: faint })
      pdf.paragraph(buyer)
    }
    pdf.y += 14
    pdf.table(
      [
        { title: words.item },
        { ...MONEY, width: 80, title: words.qty },
        { ...MONEY, width: 80, title: words.unitPrice },
        { ...MONEY, title: words.amount },
      ],
      order.items.map((item) => [
        item.name,
        quantityOf(item, language),
        formatBaht(item.unitPrice),
        formatBaht(orderLineTotal(item)),
      ]),
    )

    pdf.makeRoom(180)
    const sumColumns: Column[] = [
      { align: 'right', colour: faint },
      { ...MONEY, width: 130 },
    ]
    const tax = [
      [words.net, formatBaht(netTHB)],
      [words.vat(order.vatRatePct), formatBaht(vatTHB)],
    ]
    for (const cells of sumsOf(order, language)) pdf.row(sumColumns, cells)
    pdf.rule()
    for (const cells of tax) pdf.row(sumColumns, cells)
    pdf.rule(forest)
    const total: Column = { size: 13, bold: true, colour: forest, align: 'right' }
    pdf.row([total, { ...total, width: 130 }], [words.total, formatBaht(order.payTHB)])
    pdf.y += 14
    if (order.refundState) pdf.paragraph(words.refund[order.refundState], { bold: true })
    pdf.paragraph(words.notTaxInvoice, { size: 9, colour: faint })
  })
}
