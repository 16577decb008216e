import type { en } from './en'

export const th: typeof en = {
  required: 'กรุณากรอกข้อมูลนี้',
  invalid: 'ข้อมูลนี้ไม่ถูกต้อง',
  choose: 'กรุณาเลือกจากตัวเลือกที่มี',
  number: 'กรอกเป็นตัวเลข เช่น 1,250.50',
  wholeNumber: 'กรอกเป็นจำนวนเต็ม',
  phone: 'กรอกเบอร์โทรศัพท์ เช่น 081 234 5678',
  day: 'กรอกวันที่ให้ถูกต้อง',
  hiddenCharacter: 'มีอักขระที่บันทึกไม่ได้',
  places: (most) => `ใช้ทศนิยมได้ไม่เกิน ${most} ตำแหน่ง`,
  atLeast: (bound) => `ต้องไม่น้อยกว่า ${bound}`,
  above: (bound) => `ต้องมากกว่า ${bound}`,
  atMost: (bound) => `ต้องไม่เกิน ${bound}`,
  below: (bound) => `ต้องน้อยกว่า ${bound}`,
  shortest: (bound) => `ต้องมีอย่างน้อย ${bound} ตัวอักษร`,
  longest: (bound) => `ใช้ได้ไม่เกิน ${bound} ตัวอักษร`,
  fewest: (bound) => `ต้องมีอย่างน้อย ${bound} รายการ`,
  most: (bound) => `เพิ่มได้ไม่เกิน ${bound} รายการ`,
  months: 'ม.ค. ก.พ. มี.ค. เม.ย. พ.ค. มิ.ย. ก.ค. ส.ค. ก.ย. ต.ค. พ.ย. ธ.ค.'.split(' '),
  weekdays: ['อา.', 'จ.', 'อ.', 'พ.', 'พฤ.', 'ศ.', 'ส.'],
}
