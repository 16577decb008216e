import { PLACE_TITLE, toArabicDigits, type Language, type ThaiPlace } from '@saoek/domain'

interface Entry {
  place: ThaiPlace
  subdistrict: string
  district: string
  /** As typed by someone who narrows a common name by its district or province. */
  narrowed: string[]
}

/** Romanised names are spaced in many ways: "Bang Na", "Bangna". */
function fold(name: string): string {
  return toArabicDigits(name)
    .toLowerCase()
    .replace(/[\s\u200B-]/g, '')
    .replaceAll('เเ', 'แ')
}

async function readEntries(): Promise<Record<Language, Entry[]>> {
  const data = await import('thai-address-universal')
  const read = async (inEnglish: boolean): Promise<Entry[]> => {
    await data.setEngMode(inEnglish)
    await data.getProvinceAll()
    return data
      .getDatabase()
      .map(({ sub_district: subdistrict, district, province, postal_code: postcode }) => ({
        place: { subdistrict, district, province, postcode },
        subdistrict: fold(subdistrict),
        district: fold(district),
        narrowed: [subdistrict + district + province, subdistrict + province].map(fold),
      }))
  }
  return { en: await read(true), th: await read(false) }
}

let entries: ReturnType<typeof readEntries> | undefined

/** Every match, best first, in the script that was typed. A postcode follows `language`. */
export async function matchPlaces(typed: string, language: Language): Promise<ThaiPlace[]> {
  const sought = fold(typed.replace(PLACE_TITLE, '') || typed)
  const script = /[a-z]/.test(sought) ? 'en' : /[ก-ฮ]/.test(sought) ? 'th' : language
  const all = (await (entries ??= readEntries()))[script]
  const matches = [
    all.filter(({ subdistrict }) => subdistrict === sought),
    all.filter(({ place }) => place.postcode.startsWith(sought)),
    all.filter(({ subdistrict }) => subdistrict.startsWith(sought)),
    all.filter(({ district }) => district.startsWith(sought)),
    all.filter(
      ({ subdistrict, district }) => subdistrict.includes(sought) || district.includes(sought),
    ),
    all.filter(({ narrowed }) => narrowed.some((name) => name.startsWith(sought))),
  ]
  return [...new Set(matches.flat())].map(({ place }) => place)
}
