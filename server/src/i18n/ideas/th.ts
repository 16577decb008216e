import type { en } from './en'

export const th: typeof en = {
  refusals: {
    idea_not_found: 'ไอเดียนี้ไม่อยู่ในคลังแล้ว',
    board_not_found: 'ไม่พบบอร์ดนี้',
    too_many_boards: (most) => `สร้างบอร์ดได้ไม่เกิน ${most} บอร์ด`,
    idea_needs_photo: 'เพิ่มรูปอย่างน้อยหนึ่งรูป',
    idea_needs_cost: 'ระบุราคาต่ำสุดและสูงสุด',
    cost_range_reversed: 'ราคาต่ำสุดมากกว่าราคาสูงสุด',
  },
  pdf: {
    facts: 'ข้อมูลสำคัญ',
    cost: 'ราคาโดยประมาณ',
    range: 'ช่วงราคา',
    street: 'ถนน',
    tiers: { basic: 'ประหยัด', standard: 'มาตรฐาน', premium: 'พรีเมียม' },
  },
}
