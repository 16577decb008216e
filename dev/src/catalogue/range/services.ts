import { line, type Look, type Pair, type Sample } from '../sample'

type Service = [
  code: string,
  Pair,
  unit: string,
  from: number,
  days: string,
  warranty: number,
  scene: string,
  includes: Pair,
  installs?: string,
]

// prettier-ignore
const OFFERED: Record<string, Service[]> = {
  new_build: [
    ['HS1', ['Build a one-storey house', 'รับสร้างบ้านชั้นเดียว'], 'm2', 12400, '150–210', 10, 'plot:bungalow', ['Site survey and permit drawings; Foundations, structure and roof; Wiring, plumbing and finishes; Handover inspection', 'สำรวจพื้นที่และแบบขออนุญาต; ฐานราก โครงสร้าง และหลังคา; งานไฟฟ้า ประปา และตกแต่งผิว; ตรวจรับก่อนส่งมอบ']],
    ['HS2', ['Build a two-storey house', 'รับสร้างบ้านสองชั้น'], 'm2', 14200, '210–300', 10, 'plot:storeys', ['Soil test and permit drawings; Piles, structure and roof; Wiring, plumbing and finishes; Handover inspection', 'เจาะสำรวจดินและแบบขออนุญาต; เสาเข็ม โครงสร้าง และหลังคา; งานไฟฟ้า ประปา และตกแต่งผิว; ตรวจรับก่อนส่งมอบ']],
    ['HSR', ['Build a raised house', 'รับสร้างบ้านยกพื้น ใต้ถุนสูง'], 'm2', 13500, '180–240', 10, 'plot:raised', ['Permit drawings; Columns, raised floor and stair; Roof, walls and finishes; Concrete undercroft floor', 'แบบขออนุญาต; เสา พื้นยก และบันได; หลังคา ผนัง และตกแต่งผิว; เทพื้นใต้ถุน']],
    ['FEN', ['Build a boundary wall', 'สร้างรั้วบ้าน'], 'metre', 1800, '10–20', 2, 'plot:wall', ['Footings and posts; Block wall 1.8 m high; Render and paint on both faces', 'ฐานรากและเสา; ก่อผนังสูง 1.8 ม.; ฉาบและทาสีสองด้าน'], 'blocks'],
    ['PIL', ['Micropile driving', 'ตอกเสาเข็มไมโครไพล์'], 'pile', 9500, '1–3', 5, 'plot:piles', ["Engineer's layout; Piles driven to firm ground; A load record for each pile", 'วิศวกรกำหนดตำแหน่ง; ตอกถึงชั้นดินแข็ง; รายงานการรับน้ำหนักทุกต้น']],
    ['SLB', ['Pour a concrete slab', 'เทพื้นคอนกรีต'], 'm2', 650, '2–5', 1, 'plot:slab', ['Levelling and a sand bed; Formwork and mesh; 10 cm of concrete, finished and cured', 'ปรับระดับและลงทราย; ตั้งแบบและวางไวร์เมช; เทหนา 10 ซม. ขัดหน้าและบ่ม'], 'concrete'],
  ],
  extension: [
    ['KIT', ['Kitchen extension', 'ต่อเติมครัวหลังบ้าน'], 'm2', 9500, '25–40', 2, 'room:kitchen', ['Its own piles and slab; Walls, roof and windows; Tiled counter with sink; Water, drain and power points', 'เสาเข็มและพื้นแยกโครงสร้าง; ผนัง หลังคา และหน้าต่าง; เคาน์เตอร์ปูกระเบื้องพร้อมอ่าง; จุดน้ำดี น้ำทิ้ง และไฟฟ้า']],
    ['BED', ['Room extension', 'ต่อเติมห้องนอน'], 'm2', 11000, '30–50', 2, 'plot:wing', ['Its own piles and slab; Walls, roof and ceiling; Door, windows and wiring; Floor and paint', 'เสาเข็มและพื้นแยกโครงสร้าง; ผนัง หลังคา และฝ้า; ประตู หน้าต่าง และไฟฟ้า; ปูพื้นและทาสี']],
    ['CAR', ['Carport roof', 'ต่อเติมหลังคาโรงรถ'], 'm2', 2200, '5–10', 2, 'plot:carport', ['Steel posts and frame; Rust-proofing and paint; Metal sheet roof with gutter', 'เสาและโครงเหล็ก; ทากันสนิมและสีจริง; หลังคาเมทัลชีทพร้อมรางน้ำ'], 'steel'],
    ['AWN', ['Awning installation', 'ติดตั้งกันสาด'], 'm2', 1600, '2–4', 1, 'plot:awning', ['Wall brackets and frame; Solid or translucent sheet; Flashing sealed to the wall', 'ขายึดและโครง; แผ่นทึบหรือโปร่งแสง; ปิดรอยต่อกับผนัง']],
    ['DCK', ['Terrace and deck', 'ต่อเติมระเบียงไม้'], 'm2', 2900, '5–12', 2, 'plot:deck', ['Footings and steel joists; Composite deck boards; Steps and edging', 'ฐานและตงเหล็ก; ปูไม้พื้นเทียม; บันไดและเก็บขอบ']],
    ['PAV', ['Paving and garden paths', 'ปูบล็อกทางเดินและจัดสวน'], 'm2', 550, '3–7', 1, 'plot:paving', ['Digging and compacting; Sand bed and kerbs; Laying and joint sand', 'ขุดปรับและบดอัด; ลงทรายและวางขอบ; ปูบล็อกและอุดร่องทราย'], 'garden'],
  ],
  renovation: [
    ['BTH', ['Bathroom renovation', 'รีโนเวทห้องน้ำ'], 'room', 45000, '10–18', 2, 'room:bathroom', ['Strip-out and disposal; New pipes and waterproofing; Floor and wall tiling; Fitting the sanitary ware', 'รื้อถอนและขนทิ้ง; เดินท่อใหม่และทำกันซึม; ปูกระเบื้องพื้นและผนัง; ติดตั้งสุขภัณฑ์']],
    ['KRN', ['Kitchen renovation', 'รีโนเวทห้องครัว'], 'room', 65000, '12–20', 2, 'room:cabinets', ['Strip-out and disposal; Counter and cabinets; Splashback tiling; Sink and power points', 'รื้อถอนและขนทิ้ง; เคาน์เตอร์และตู้; กรุกระเบื้องกันเปื้อน; อ่างล้างจานและจุดไฟฟ้า']],
    ['TIL', ['Tiling service', 'บริการปูกระเบื้อง'], 'm2', 280, '2–6', 1, 'room:tiling', ['Levelling and setting out; Laying and cutting; Grouting and cleaning; Labour only', 'ปรับระดับและวางแนว; ปูและตัดกระเบื้อง; ยาแนวและทำความสะอาด; เฉพาะค่าแรง'], 'tiles'],
    ['FLR', ['Flooring installation', 'บริการติดตั้งพื้นไม้และ SPC'], 'm2', 150, '1–3', 1, 'room:flooring', ['Checking level and damp; Underlay and planks; Skirting and thresholds; Labour only', 'ตรวจระดับและความชื้น; ปูโฟมและแผ่นพื้น; ติดบัวและตัวจบ; เฉพาะค่าแรง'], 'flooring'],
    ['PNT', ['House painting service', 'บริการทาสีบ้าน'], 'm2', 120, '4–10', 1, 'room:painting', ['Washing and scraping; Filling hairline cracks; One coat of primer and two of paint', 'ล้างและขูดสีเดิม; โป๊วรอยแตกลายงา; รองพื้นหนึ่งเที่ยว สีจริงสองเที่ยว'], 'paint'],
    ['CEI', ['Ceiling and partition installation', 'บริการติดตั้งฝ้าและผนังเบา'], 'm2', 340, '2–5', 1, 'room:partition', ['Galvanised frame; Gypsum board; Taped and sanded joints', 'โครงกัลวาไนซ์; แผ่นยิปซัม; ฉาบและขัดรอยต่อ'], 'boards'],
    ['ROF', ['Re-roofing', 'บริการมุงและเปลี่ยนหลังคา'], 'm2', 850, '7–15', 5, 'plot:reroof', ['Removing the old roof; Checking the battens; New covering and ridge; A water test', 'รื้อหลังคาเดิม; ตรวจและปรับแป; มุงใหม่พร้อมครอบ; ทดสอบการรั่ว'], 'roofing'],
    ['DOR', ['Door installation', 'บริการติดตั้งประตู'], 'set', 1200, '1', 1, 'room:door', ['Removing the old door; Hanging and trimming; Fitting the lock', 'ถอดบานเดิม; ติดตั้งและปรับบาน; เจาะติดลูกบิด'], 'doors'],
    ['WIN', ['Window installation', 'บริการติดตั้งหน้าต่าง'], 'set', 1500, '1–2', 1, 'room:window', ['Removing the old frame; Squaring the opening; Fixing and sealing', 'รื้อวงกบเดิม; จับเซี้ยมช่องเปิด; ติดตั้งและยิงซิลิโคน'], 'windows'],
    ['SAN', ['Toilet and basin installation', 'บริการติดตั้งสุขภัณฑ์'], 'point', 900, '1', 1, 'room:toilet', ['Removing the old fixture; Fixing and connecting; A leak test', 'รื้อของเดิม; ติดตั้งและต่อท่อ; ทดสอบการรั่วซึม'], 'sanitary'],
    ['INS', ['Insulation installation', 'บริการปูฉนวนกันความร้อน'], 'm2', 90, '1', 1, 'room:insulation', ['Checking the ceiling and wiring; Laying the rolls; Clearance round lamps; Labour only', 'ตรวจฝ้าและสายไฟ; ปูฉนวน; เว้นระยะรอบโคมไฟ; เฉพาะค่าแรง'], 'insulation'],
  ],
  repair: [
    ['LEK', ['Roof leak repair', 'ซ่อมหลังคารั่ว'], 'job', 3500, '1–2', 1, 'plot:ladder', ['Tracing the leak; Replacing broken tiles; Sealing ridge and flashing', 'ตรวจหาจุดรั่ว; เปลี่ยนแผ่นที่แตก; อุดครอบและรอยต่อ']],
    ['WPF', ['Roof deck waterproofing service', 'บริการทำกันซึมดาดฟ้า'], 'm2', 350, '3–5', 3, 'plot:flat', ['Cleaning and crack repair; Mesh at the corners; Three coats and a ponding test', 'ล้างพื้นและซ่อมรอยร้าว; เสริมตาข่ายตามมุม; ทาสามเที่ยวและขังน้ำทดสอบ'], 'waterproofing'],
    ['CRK', ['Wall crack repair', 'ซ่อมผนังร้าว'], 'metre', 350, '1–3', 1, 'room:crack', ['Finding the cause; Cutting out and filling; Skimming and touching up', 'ตรวจหาสาเหตุ; กรีดและอุดรอยร้าว; สกิมและเก็บสี'], 'cement'],
    ['ELC', ['Wiring and electrical repair', 'เดินสายไฟและซ่อมระบบไฟฟ้า'], 'point', 600, '1–3', 1, 'room:wiring', ['Testing the circuit; Wire in conduit; Switch or socket; An earth test', 'ตรวจวงจร; เดินสายร้อยท่อ; ติดสวิตช์หรือเต้ารับ; ทดสอบสายดิน'], 'electrical'],
    ['PLB', ['Plumbing repair', 'ซ่อมประปาและท่อรั่ว'], 'point', 700, '1–2', 1, 'room:plumbing', ['Tracing the leak; Replacing pipe and fittings; A pressure test', 'ตรวจหาจุดรั่ว; เปลี่ยนท่อและข้อต่อ; ทดสอบแรงดัน'], 'plumbing'],
    ['GUT', ['Gutter replacement', 'เปลี่ยนและซ่อมรางน้ำฝน'], 'metre', 550, '1–2', 2, 'plot:gutter', ['Removing the old gutter; Brackets set to a fall; Downpipes', 'รื้อรางเดิม; ติดตะขอและปรับความลาด; ต่อท่อน้ำลง']],
    ['TRM', ['Termite treatment', 'กำจัดปลวก'], 'house', 4500, '1', 1, 'plot:stations', ['A survey of the house and garden; Soil treatment and bait stations; Return visits for a year', 'สำรวจบ้านและสวน; อัดน้ำยาลงดินและวางเหยื่อ; ตรวจซ้ำตลอดหนึ่งปี']],
    ['INP', ['Home inspection', 'ตรวจบ้านก่อนโอน'], 'house', 4500, '1', 0, 'plot:lens', ['Structure, roof and finishes; Wiring and plumbing tests; A report with photos; One second visit', 'โครงสร้าง หลังคา และงานผิว; ทดสอบไฟฟ้าและประปา; รายงานพร้อมภาพ; ตรวจซ้ำหนึ่งครั้ง']],
  ],
}

export const SERVICES: Sample[] = Object.entries(OFFERED).flatMap(([category, services]) =>
  services.flatMap(([code, name, unit, price, days, warranty, scene, includes, installs]) => {
    const [shape, style] = scene.split(':') as [Look['shape'], string]
    const specs = {
      duration_days: days,
      warranty_years: warranty || undefined,
      includes_en: includes[0],
      includes_th: includes[1],
      installs,
    }
    return line({ code: `SVC-${code}`, category, unit }, [
      { name, price, specs, looks: [{ shape, style }] },
    ])
  }),
)
