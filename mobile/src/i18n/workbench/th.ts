import type { en } from './en'

export const th: typeof en = {
  caption: 'ฝ่ายปฏิบัติการ',
  queues: 'คิวงาน',
  editors: 'แคตตาล็อกและการตั้งค่า',
  tools: {
    OpsOrders: { label: 'คำสั่งซื้อ', hint: 'จัดส่ง ยืนยันการรับ และคืนเงิน' },
    OpsJobs: { label: 'งานบริการ', hint: 'ใบเสนอราคา ขั้นตอนงาน และรูปหน้างาน' },
    OpsLoans: { label: 'งานสินเชื่อ', hint: 'บันทึกผลพิจารณาจากผู้ให้กู้' },
    OpsRedemptions: { label: 'รายการแลกรางวัล', hint: 'ของรางวัลที่รอส่งมอบ' },
    OpsCatalogue: { label: 'แคตตาล็อก', hint: 'สินค้า บริการ นำเข้า และส่งออก' },
    OpsIdeas: { label: 'คลังไอเดีย', hint: 'เพิ่ม แก้ไข และเลิกเผยแพร่' },
    OpsRewards: { label: 'ของรางวัล', hint: 'สิ่งที่ใช้คะแนนแลกได้' },
    OpsDelivery: { label: 'ค่าจัดส่ง', hint: 'ตามเขตและน้ำหนัก' },
    OpsRates: { label: 'ตารางอัตรา', hint: 'ค่าก่อสร้างต่อตารางเมตร' },
    OpsPromotion: { label: 'ส่งโปรโมชัน', hint: 'ถึงเจ้าของบ้านทุกคน' },
  },
  emptyQueue: 'รายการนี้อัปเดตโดยอัตโนมัติ',
  showAll: 'แสดงทั้งหมด',
  noOrders: 'ยังไม่มีคำสั่งซื้อ',
  trackingCorrections: 'ประวัติการแก้ไขเลขติดตาม',
  promotion: {
    titleTh: 'หัวข้อภาษาไทย',
    bodyTh: 'ข้อความภาษาไทย',
    titleEn: 'หัวข้อภาษาอังกฤษ',
    bodyEn: 'ข้อความภาษาอังกฤษ',
    warning: 'ข้อความจะถึงเจ้าของบ้านทุกคนทันที และเรียกคืนไม่ได้',
    send: 'ส่งถึงเจ้าของบ้านทุกคน',
    sent: 'ส่งโปรโมชันแล้ว',
  },
}
