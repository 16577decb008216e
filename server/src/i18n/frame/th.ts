import type { en } from './en'

export const th: typeof en = {
  refusals: {
    not_signed_in: 'กรุณาเข้าสู่ระบบก่อนใช้งาน',
    sign_in_failed: 'เข้าสู่ระบบไม่สำเร็จ',
    profile_required: 'กรอกชื่อและเบอร์โทรศัพท์เพื่อสมัครใช้งานให้เสร็จ',
    wrong_role: 'บัญชีของคุณไม่มีสิทธิ์ทำรายการนี้',
    not_found: 'ไม่พบรายการนี้',
    invalid_input: (field, fault) => `${field}: ${fault.th}`,
    malformed_request: 'อ่านข้อมูลที่ส่งมาไม่ได้',
    value_out_of_range: 'มีข้อมูลที่ใหญ่เกินไปหรือบันทึกไม่ได้',
    body_too_large: 'ข้อมูลที่ส่งมามีขนาดเกิน 1 MB',
    stale_cursor: 'รายการมีการเปลี่ยนแปลง กรุณาโหลดใหม่ตั้งแต่ต้น',
    idempotency_key_reused: 'Idempotency-Key นี้ถูกใช้กับคำขออื่นไปแล้ว',
    too_many_requests: 'ทำรายการถี่เกินไป กรุณารอสักครู่แล้วลองใหม่',
    unavailable: 'เสาเอกขัดข้องชั่วคราว กรุณาลองใหม่ในอีกสักครู่',
    server_error: 'ระบบขัดข้อง กรุณาลองใหม่อีกครั้ง',
  },
}
