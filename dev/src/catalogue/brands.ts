export interface Brand {
  en: string
  th: string
  /** The main and second colours of its packaging. */
  inks: [string, string]
}

/** Every brand here is invented. */
export const BRANDS = {
  phaKraeng: { en: 'Pha Kraeng', th: 'ผาแกร่ง', inks: ['#23456e', '#b8442c'] },
  khunKhao: { en: 'Khun Khao', th: 'ขุนเขา', inks: ['#2f6b3c', '#e0a526'] },
  naenNa: { en: 'Naen Na', th: 'แน่นหนา', inks: ['#b23a24', '#2b2d30'] },
  kaoTit: { en: 'Ko Tit', th: 'เกาะติด', inks: ['#5b3a8c', '#ee9b2e'] },
  romyen: { en: 'Romyen', th: 'ร่มเย็น', inks: ['#176b70', '#e9b44c'] },
  fahSang: { en: 'Fah Sang', th: 'ฟ้าสาง', inks: ['#1f5fae', '#f0793c'] },
  thongPrakai: { en: 'Prakai', th: 'ประกาย', inks: ['#23242a', '#c7a15a'] },
  dinFai: { en: 'Din Fai', th: 'ดินไฟ', inks: ['#a8502f', '#3b2a22'] },
  silarin: { en: 'Silarin', th: 'ศิลารินทร์', inks: ['#3c4650', '#b79b6b'] },
  khlueapKaeo: { en: 'Khlueap Kaeo', th: 'เคลือบแก้ว', inks: ['#1c6a5c', '#d8c08a'] },
  chaikha: { en: 'Chaikha', th: 'ชายคา', inks: ['#8c2f25', '#3d4852'] },
  lekPhupha: { en: 'Lek Phupha', th: 'เหล็กภูผา', inks: ['#37424d', '#d9822b'] },
  maiLamun: { en: 'Mai Lamun', th: 'ไม้ละมุน', inks: ['#7a5230', '#d9b98a'] },
  riapNian: { en: 'Riap Nian', th: 'เรียบเนียน', inks: ['#2a6f97', '#9bc1bc'] },
  lomChoi: { en: 'Lom Choi', th: 'ลมโชย', inks: ['#3b7ea1', '#22333b'] },
  tharaSai: { en: 'Thara Sai', th: 'ธาราใส', inks: ['#1b74b8', '#7cc6e8'] },
  namKhang: { en: 'Nam Khang', th: 'น้ำค้าง', inks: ['#28536b', '#c2a878'] },
  hingHoi: { en: 'Hing Hoi', th: 'หิ่งห้อย', inks: ['#1f3b57', '#f2c230'] },
  lanSuan: { en: 'Lan Suan', th: 'ลานสวน', inks: ['#41692f', '#c98a3d'] },
  mueChang: { en: 'Mue Chang', th: 'มือช่าง', inks: ['#e07a1f', '#2b2d30'] },
} satisfies Record<string, Brand>
