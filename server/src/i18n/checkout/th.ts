import {
  DECLINE_REASON_WORDS,
  formatBaht,
  formatDay,
  groupDigits,
  ORDER_STATUS_WORDS,
} from '@saoek/domain'
import type { en } from './en'

export const th: typeof en = {
  refusals: {
    address_not_found: 'ไม่พบที่อยู่นี้',
    address_required: 'กรุณาเลือกที่อยู่จัดส่ง',
    too_many_addresses: (most) => `บันทึกที่อยู่ได้สูงสุด ${most} แห่ง`,
    product_not_found: 'ไม่พบสินค้านี้',
    product_unavailable: (name) => `“${name.th}” เลิกจำหน่ายแล้ว`,
    service_not_for_cart: (name) => `“${name.th}” เป็นบริการ กรุณาขอใบเสนอราคา`,
    cart_full: (most) => `ตะกร้าใส่สินค้าได้สูงสุด ${most} รายการ`,
    quantity_too_large: (most) => `สั่งได้ไม่เกิน ${groupDigits(most)} หน่วยต่อรายการ`,
    cart_empty: 'ยังไม่มีสินค้าในตะกร้า',
    out_of_stock: (name, left) =>
      left ? `“${name.th}” เหลือเพียง ${groupDigits(left)}` : `“${name.th}” หมดแล้ว`,
    total_changed: (total, delivery, changes) =>
      [
        ...changes.map(
          ({ name, from, to }) =>
            `“${name.th}” เปลี่ยนราคาจาก ${formatBaht(from)} เป็น ${formatBaht(to)}`,
        ),
        `ยอดชำระล่าสุดคือ ${formatBaht(total)} รวมค่าจัดส่ง ${formatBaht(delivery)} และยังไม่มีการตัดเงิน`,
      ].join(' '),
    total_too_large: 'ยอดคำสั่งซื้อสูงเกินไป กรุณาแบ่งเป็นสองคำสั่งซื้อ',
    one_thing_an_order: 'หนึ่งคำสั่งซื้อชำระได้เพียงงานช่างหรืองานออกแบบอย่างใดอย่างหนึ่ง',
    too_many_points: (most) => `คำสั่งซื้อนี้ใช้ได้สูงสุด ${groupDigits(most)} คะแนน`,
    not_enough_points: (balance) => `คุณมีเพียง ${groupDigits(balance)} คะแนน`,
    delivery_day_unavailable: (first, last) =>
      `กรุณาเลือกวันจัดส่งระหว่าง ${formatDay(first, 'th')} ถึง ${formatDay(last, 'th')}`,
    order_not_found: 'ไม่พบคำสั่งซื้อนี้',
    order_cancelled: 'คำสั่งซื้อนี้ถูกยกเลิกแล้ว กรุณาสั่งซื้อใหม่',
    move_not_allowed: (from, to) =>
      `คำสั่งซื้อนี้อยู่ในสถานะ “${ORDER_STATUS_WORDS.th[from]}” จึงเปลี่ยนเป็น “${ORDER_STATUS_WORDS.th[to]}” จากหน้านี้ไม่ได้`,
    cannot_cancel: 'คำสั่งซื้อนี้ยกเลิกผ่านแอปไม่ได้แล้ว',
    not_shipped: 'คำสั่งซื้อนี้ยังไม่ได้จัดส่ง',
    not_enough_on_hand: (name, onHand) =>
      `“${name.th}” มีในคลังเพียง ${groupDigits(onHand)} กรุณาแก้ไขสต็อกก่อน`,
    orders_open: 'ยังมีคำสั่งซื้อหรือการคืนเงินที่ดำเนินการอยู่ กรุณาลองใหม่เมื่อเสร็จสิ้น',
    payments_unavailable: 'ร้านยังไม่เปิดรับชำระด้วยบัตร',
    payment_in_progress: 'กำลังยืนยันการชำระเงิน คุณจะไม่ถูกตัดเงินซ้ำ',
    payment_failed: 'ชำระเงินไม่สำเร็จและยังไม่มีการตัดเงิน กรุณาลองอีกครั้ง',
    card_declined: (reason) => DECLINE_REASON_WORDS.th[reason],
  },
  news: {
    paid: 'ได้รับชำระเงินแล้ว',
    paidBody: (order, total) => `คำสั่งซื้อ ${order} ชำระแล้ว ${total}`,
    shipped: 'สินค้ากำลังไปส่ง',
    shippedBody: (order) => `คำสั่งซื้อ ${order} ออกจากคลังแล้ว`,
    delivered: 'ส่งมอบเรียบร้อยแล้ว',
    deliveredBody: (order, points) => `คำสั่งซื้อ ${order} ได้รับ ${points} คะแนน`,
    cancelled: (order) => `ยกเลิกคำสั่งซื้อ ${order} แล้ว`,
    refundPending: 'รอคืนเงิน',
    refundPendingBody: (order, total) =>
      `กำลังคืนเงิน ${total} ของคำสั่งซื้อ ${order} และจะแจ้งให้ทราบเมื่อเรียบร้อย`,
    refunded: 'คืนเงินแล้ว',
    refundedBody: (order, total) => `คืนเงิน ${total} ของคำสั่งซื้อ ${order} เข้าบัตรของคุณแล้ว`,
  },
  receipt: {
    title: 'ใบเสร็จรับเงิน',
    number: 'เลขที่',
    date: 'วันที่',
    order: 'คำสั่งซื้อ',
    taxId: 'เลขประจำตัวผู้เสียภาษี',
    branch: 'สาขา',
    billedTo: 'ได้รับเงินจาก',
    item: 'รายการ',
    qty: 'จำนวน',
    unitPrice: 'ราคาต่อหน่วย',
    amount: 'จำนวนเงิน',
    subtotal: 'รวมค่าสินค้าและบริการ',
    delivery: 'ค่าจัดส่ง',
    points: 'ส่วนลดจากคะแนน',
    net: 'มูลค่าก่อนภาษี',
    vat: (rate) => `ภาษีมูลค่าเพิ่ม ${rate}%`,
    total: 'ยอดชำระทั้งสิ้น',
    paidBy: 'ชำระโดย',
    refund: { pending: 'ยอดชำระนี้อยู่ระหว่างคืนเงิน', refunded: 'ยอดชำระนี้คืนเงินแล้ว' },
    notTaxInvoice: 'ราคารวมภาษีมูลค่าเพิ่มแล้ว เอกสารนี้ไม่ใช่ใบกำกับภาษี',
  },
  mail: {
    subject: (order) => `ยืนยันคำสั่งซื้อ ${order}`,
    greeting: (name) => `ขอบคุณ คุณ${name} เราได้รับชำระเงินเรียบร้อยแล้ว`,
    deliveryOn: (day) => `วันที่สะดวกรับสินค้า: ${day}`,
    follow: 'ติดตามคำสั่งซื้อและดาวน์โหลดใบเสร็จได้ที่',
  },
  bankReturn: {
    title: 'กลับไปที่เสาเอก',
    body: 'ปิดหน้านี้ได้เลย แอปจะแสดงผลการชำระเงินให้ทราบ',
  },
}
