/** Each line is a category and type, then what English and Thai names call it. The first fit wins. */
const TYPE_NAMES = `
tiles mosaic; mosaic(?: tile)?: (?:กระเบื้อง)?โมเส[กค]
tiles porcelain; (?:porcelain|granito).*tile; (?:กระเบื้อง.*)?(?:พอร์ซเลน|แกรนิต?โต้)
paint primer; primer|undercoat; สี.{0,12}(?:รองพื้น|กันสนิม)|(?:น้ำยา)?รองพื้น
paint ceiling; ceiling paint; สี(?:น้ำ)?ทาฝ้า
paint enamel; enamel(?: paint)?: สีน้ำมัน|สีเคลือบ
paint stain; stain; สีย้อม
sanitary toilet; toilet; ชักโครก|โถส้วม|(?:โถ)?สุขภัณฑ์
sanitary basin_tap; basin (?:tap|faucet|mixer); ก[๊็]อก.*ล้างหน้า
sanitary sink_tap; (?:sink|kitchen) (?:tap|faucet|mixer); ก[๊็]อก.*(?:ซิงค์|ล้างจาน)
sanitary basin; (?:wash)?basin; อ่างล้าง(?:หน้า|มือ)
sanitary sink; kitchen sink; อ่างล้างจาน|(?:อ่าง)?ซิงค์
sanitary shower; shower(?: set)?: (?:ชุด)?ฝักบัว
sanitary bathtub; bathtub; อ่างอาบน้ำ
sanitary sprayer; bidet spray(?:er)?: (?:ชุด)?สาย(?:ฉีด)?ชำระ
sanitary drain; floor drain; ตะแกรง(?:กันกลิ่น|น้ำทิ้ง)
sanitary mirror; mirror; กระจกเงา
cement skim; skim ?coat; (?:ปูน)?สกิม|ปูนฉาบบาง
cement render; render|plaster; ปูนฉาบ
cement mortar; mortar; ปูนก่อ(?!สร้าง)
cement screed; screed; ปูนเท
blocks aac; (?:aac|lightweight) block; อิฐมวลเบา
blocks block; concrete block; อิฐบล[็๊]อ[กค](?!แก้ว|ช่องลม)
blocks brick; (?:clay|red) brick; อิฐ(?:มอญ|แดง)
roofing gutter; gutter; รางน้ำ
roofing metal_sheet; metal (?:roof )?sheet; (?:แผ่น|หลังคา)*เมทัลชีท
roofing corrugated; corrugated sheet; กระเบื้อง.*ลอนคู่
roofing roof_tile; concrete roof tile; กระเบื้อง(?:หลังคา)?คอนกรีต
flooring underlay; underlay; (?:แผ่น)?โฟม|แผ่นรอง
flooring skirting; skirting(?: board)?|baseboard; (?:ไม้)?บัว
flooring laminate; laminate(?: floor(?:ing)?)?: (?:พื้น|ไม้)*ลามิเนต
doors frame; door frame; วงกบ
doors lock; door (?:lock|knob); ลูกบิด
doors bathroom; bathroom door; (?:บาน)?ประตู.*ห้องน้ำ
doors sliding; sliding door; ประตู.*บานเลื่อน
doors outer; (?:entrance|exterior) door; (?:บาน)?ประตู.*ภายนอก
doors inner; (?:room|interior) door; (?:บาน)?ประตู.*ภายใน
windows sliding; sliding window; หน้าต่าง.*เลื่อน
windows casement; casement window; หน้าต่าง.*บานเปิด
windows awning; awning window; หน้าต่าง.*กระทุ้ง
windows louvre; louv(?:re|er) window; หน้าต่าง.*เกล็ด
adhesive tile_adhesive; tile (?:adhesive|glue); ปูนกาว|กาวซีเมนต์|กาว.*กระเบื้อง
adhesive sealant; sealant|silicone; (?:กาว)?ซิลิโคน
adhesive glue; glue|epoxy; กาว(?!ยาแนว)
grout trim; trim; คิ้ว
waterproofing acrylic; acrylic.*; .*อะคร[ิี]ลิ[กค]
waterproofing polyurethane; (?:pu|polyurethane) .*; .*โพลียูรีเทน
boards gypsum; gypsum board|plasterboard|drywall; (?:แผ่น|ฝ้า)*ยิ[ปบ]ซั่?ม
insulation foil; foil; แผ่นสะท้อน|(?:แผ่น)?ฟอยล์
steel mesh; wire mesh; (?:ตะแกรง)?ไวร์เมช
concrete sand; sand; ทราย
plumbing pump; water pump; ปั[๊้]มน้ำ
garden paver; paver|paving block; บล[็๊]อ[กค](?:ปูพื้น|ตัวหนอน)
tools roller; paint roller; ลูกกลิ้ง
tools trowel; trowel; เกรียง`

// Thai names a thing first and English last, which tells a toilet from a toilet seat.
const TYPES = TYPE_NAMES.trim()
  .split('\n')
  .map((line) => {
    const [shelf, english, thai] = line.split('; ')
    const [category, type] = shelf.split(' ')
    const pattern = new RegExp(`\\b(?:${english})s?(?:$|,| [(\\d])|^[^ก-๙]*(?:${thai})`)
    return { category, type, pattern }
  })

/** The type that a folded name gives a product of this category, if it is plain. */
export function typeNamed(category: string, name: string): string | undefined {
  const [thing] = name.split(/ (?:for|with) /)
  return TYPES.find((known) => known.category === category && known.pattern.test(thing))?.type
}
