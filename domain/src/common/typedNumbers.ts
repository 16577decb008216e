const THAI_ZERO = 0x0e50
const DECORATION = /฿|บาท|thb|baht|\.-$|[\u200B\uFEFF]/gi

const PLAIN = /^(\d+\.?\d*|\.\d+)$/
const COMMA_GROUPED = /^[1-9]\d{0,2}([,\s]\d{3})+(\.\d+)?$/
const COMMA_DECIMAL = /^\d+,\d{1,2}$|^0,\d+$|^[1-9]\d{0,2}([.\s]\d{3})+,\d{1,2}$/

export function toArabicDigits(typed: string): string {
  return typed.replace(/[๐-๙]/g, (digit) => String(digit.charCodeAt(0) - THAI_ZERO))
}

/**
 * A number as people type it ("฿1,250.00", "๑๒๐", "12,5") as a plain decimal string, with its
 * decimal places as written. Undefined when it is no number or can be read two ways.
 */
export function readTypedNumber(typed: string): string | undefined {
  const bare = toArabicDigits(typed).trim().replace(DECORATION, '').trim()
  const sign = /^[-−]/.test(bare) ? '-' : ''
  const digits = bare.replace(/^[-−+]/, '')
  if (PLAIN.test(digits)) return sign + digits.replace(/^\./, '0.').replace(/\.$/, '')
  if (COMMA_GROUPED.test(digits)) return sign + digits.replace(/[,\s]/g, '')
  if (COMMA_DECIMAL.test(digits)) return sign + digits.replace(/[.\s]/g, '').replace(',', '.')
  return undefined
}
