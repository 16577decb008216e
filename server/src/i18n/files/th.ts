import type { en } from './en'

export const th: typeof en = {
  refusals: {
    file_required: 'กรุณาแนบไฟล์ 1 ไฟล์',
    file_too_large: (name, megabytes) => `“${name}” มีขนาดเกิน ${megabytes} MB`,
    photo_too_large: (name, megapixels) => `“${name}” มีความละเอียดเกิน ${megapixels} ล้านพิกเซล`,
    file_damaged: (name) => `“${name}” ไม่สมบูรณ์หรือเสียหาย`,
    file_mislabelled: (name) => `“${name}” ไม่ใช่ไฟล์ชนิดเดียวกับที่นามสกุลระบุ`,
    file_kind_refused: (name, kinds) => `ใช้ “${name}” ที่นี่ไม่ได้ รองรับเฉพาะ ${kinds}`,
    file_not_found: 'ไม่พบไฟล์ที่แนบ กรุณาแนบใหม่อีกครั้ง',
    link_expired: 'ลิงก์นี้หมดอายุแล้ว กรุณาเปิดไฟล์จากแอปอีกครั้ง',
  },
}
