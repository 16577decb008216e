import { expect, test, vi } from 'vitest'
import { serverForTests } from '../../test/server'
import { addProduct, buyGoods, orderGoods } from '../../test/shop'
import { PdfWriter } from './pdf'
import { breakLines, stackMarks } from './pdfText'

const server = serverForTests({ SELLER_NAME: 'บริษัท น้ำดี จำกัด' })

test('a receipt for three lines of 10.00 is numbered, and shows 28.04 + VAT 1.96', async () => {
  const buyer = await server.signIn()
  const ids = await Promise.all([1, 2, 3].map(() => addProduct(server.db, { price: '10.00' })))
  const order = await buyGoods(buyer, Object.fromEntries(ids.map((id) => [id, 1])))
  const written = vi.spyOn(PdfWriter.prototype, 'textAt')
  const { body } = await buyer.in('th').get(`/orders/${order.id}/receipt`)
  expect(String(body)).toMatch(/^%PDF.*Sarabun/s)
  expect(written.mock.calls.map(([text]) => text)).toEqual(
    expect.arrayContaining(['บริษัท น้ำดี จำกัด', 'ใบเสร็จรับเงิน RC0000001', '฿28.04', '฿1.96', '฿30.00']),
  )
  const unpaid = await orderGoods(buyer, { [ids[0]]: 1 })
  expect((await buyer.get(`/orders/${unpaid.id}/receipt`)).status).toBe(404)
})

test('a tone mark goes above the ring of ำ, also after Latin letters', () => {
  expect(stackMarks('PVCน้ำ')).toBe('PVCน\u0E4D\u0E49า')
})

test('Thai breaks between words, and a longer word between letters', () => {
  const fits = (line: string) => line.length <= 10
  expect(breakLines('กระเบื้องปูพื้นห้องน้ำ', fits)[0]).toBe('กระเบื้อง')
  expect(breakLines('กว้าง 12 ม. ลึก', fits)).toEqual(['กว้าง 12', 'ม. ลึก'])
  expect(breakLines('พื้นที่ (ตร.ม.)', fits)).toEqual(['พื้นที่', '(ตร.ม.)'])
  expect(breakLines('abcdefghijkl\nm', fits)).toEqual(['abcdefghij', 'kl', 'm'])
})
