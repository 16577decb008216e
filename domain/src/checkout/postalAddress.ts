import { z } from 'zod'

export const ThaiPlace = z.object({
  subdistrict: z.string(),
  district: z.string(),
  province: z.string(),
  postcode: z.string(),
})
export type ThaiPlace = z.infer<typeof ThaiPlace>

/** The words, long or short, that people put before a sub-district, district or province. */
export const PLACE_TITLE = /^(ตำบล|แขวง|อำเภอ|เขต|จังหวัด|[ตอจ]\.)\s*/
const THAI_LETTER = /[ก-ฮ]/

/** Small to large. In Thai, Bangkok has แขวง and เขต where the provinces have ตำบล and อำเภอ. */
export function formatPlace({ subdistrict, district, province, postcode }: ThaiPlace): string {
  const parts = [subdistrict, district, province]
  if (!THAI_LETTER.test(province)) return `${parts.join(', ')} ${postcode}`
  const titles = /กรุงเทพ|กทม/.test(province) ? ['แขวง', 'เขต', ''] : ['ต.', 'อ.', 'จ.']
  const titled = parts.map((part, index) => (PLACE_TITLE.test(part) ? part : titles[index] + part))
  return [...titled, postcode].join(' ')
}

export function formatPostalAddress(address: ThaiPlace & { line: string }): string {
  return `${address.line}${THAI_LETTER.test(address.province) ? '' : ','} ${formatPlace(address)}`
}
