import { COLOURS } from '@saoek/domain'

/** Each line is one thing, as buyers and builders name it in either language. */
const SAME_THING = `
cement, ปูน, ซีเมนต์, ปูนซีเมนต์, ซีเมน, ซิเมนต์
concrete, คอนกรีต
ready mix, readymix, ผสมเสร็จ, ซีแพค, cpac
mortar, ปูนก่อ, มอร์ตาร์
render, plaster, ปูนฉาบ
skim coat, skimcoat, สกิมโค้ท, สกิม, ฉาบบาง
sand, ทราย
stone, หิน
pebble, gravel, กรวด
aac, lightweight block, aerated block, อิฐมวลเบา, มวลเบา, คิวคอน, qcon
clay brick, red brick, อิฐมอญ, อิฐแดง
brick, อิฐ
block, บล็อก, บล็อค, บล๊อก, บล๊อค
steel, metal, เหล็ก
rebar, reinforcing bar, เหล็กเส้น
deformed, ข้ออ้อย
galvanised, galvanized, กัลวาไนซ์, ชุบสังกะสี
wire mesh, wiremesh, ไวร์เมช, วายเมท
aluminium, aluminum, อะลูมิเนียม, อลูมิเนียม
stainless, stainless steel, สเตนเลส, สแตนเลส
brass, ทองเหลือง
pvc, พีวีซี
upvc, ยูพีวีซี
ppr, pp r, พีพีอาร์
acrylic, อะคริลิก, อะคริลิค, อะครีลิค
roof, roofing, หลังคา
metal sheet, metalsheet, metal roof sheet, metal roof, เมทัลชีท, เมทัลชีส, เมทอลชีท, หลังคาเหล็ก, สังกะสี
corrugated, ลอนคู่
ridge, ครอบสัน, ครอบหลังคา
gutter, guttering, รางน้ำ, รางน้ำฝน
insulation, ฉนวน
heat, กันร้อน, กันความร้อน, สะท้อนความร้อน
gypsum, drywall, plasterboard, ยิปซัม, ยิปซั่ม, ยิบซั่ม, แผ่นฝ้า
ceiling, ฝ้า, เพดาน, ฝ้าเพดาน
frosted, กระจกฝ้า
fibre cement, fiber cement, cement board, ไฟเบอร์ซีเมนต์, สมาร์ทบอร์ด, เฌอร่า, ซีเมนต์บอร์ด
plywood, ไม้อัด
tile, tiling, กระเบื้อง, กะเบื้อง, กระเบือง
ceramic, เซรามิก, เซรามิค
porcelain, granito, พอร์ซเลน, แกรนิตโต้, แกรนิโต้
mosaic, โมเสก, โมเสค
floor, flooring, พื้น, ปูพื้น
wall, ผนัง, บุผนัง, ปูผนัง, ติดผนัง, กรุผนัง, กำแพง
spc, vinyl, lvt, กระเบื้องยาง, ไวนิล
laminate, ลามิเนต
underlay, โฟมรองพื้น
skirting, baseboard, บัวพื้น, บัวเชิงผนัง
tile adhesive, tile glue, thinset, ปูนกาว, กาวซีเมนต์, กาวปูกระเบื้อง, กาวติดกระเบื้อง
adhesive, glue, กาว
grout, ยาแนว, กาวยาแนว
silicone, sealant, caulk, ซิลิโคน, ซิลิโคลน
waterproofing, waterproof, กันซึม, กันรั่ว, กันรั่วซึม
paint, painting, สี, สีทา, สีทาบ้าน, สีน้ำ, ทาสี
primer, undercoat, รองพื้น, สีรองพื้น, ไพรเมอร์
enamel, oil paint, สีน้ำมัน
door, ประตู
entrance, front, หน้าบ้าน
door frame, วงกบ
lock, knob, ลูกบิด, กลอน, กุญแจ
window, หน้าต่าง
sliding, บานเลื่อน
screen, mosquito net, มุ้งลวด, มุ้ง
bathroom, restroom, washroom, ห้องน้ำ
kitchen, ครัว, ห้องครัว
toilet, toilet bowl, wc, ชักโครก, ชักโคก, โถส้วม, ส้วม, สุขภัณฑ์, โถสุขภัณฑ์
basin, washbasin, bathroom sink, อ่างล้างหน้า, อ่างล้างมือ
sink, อ่างล้างจาน, ซิงค์, ซิงค์ล้างจาน
bathtub, bath, tub, อ่างอาบน้ำ
tap, faucet, ก๊อก, ก็อก, ก๊อกน้ำ, ก็อกน้ำ
shower, ฝักบัว
bidet spray, สายฉีดชำระ, สายชำระ
mirror, กระจกเงา
pipe, ท่อ, ท่อน้ำ, ท่อประปา, แป๊บ
elbow, ข้องอ
tank, water tank, ถังเก็บน้ำ, ถังน้ำ, แท็งก์, แท็งก์น้ำ, แทงค์, แทงค์น้ำ
septic tank, septic, ถังบำบัด, ถังแซท, บ่อเกรอะ
pump, ปั๊ม, ปั้ม
wire, cable, electrical wire, electrical cable, สายไฟ
switch, สวิตช์, สวิตซ์, สวิทซ์, สวิทช์
socket, outlet, power point, เต้ารับ, ปลั๊ก, ปลั๊กไฟ
downlight, ดาวน์ไลท์, ดาวไลท์
bulb, light bulb, หลอดไฟ
paver, paving, บล็อกปูพื้น, ตัวหนอน
deck, decking, terrace, ระเบียง
artificial grass, fake grass, turf, หญ้าเทียม
fence, รั้ว
service, contractor, บริการ, ช่าง, ผู้รับเหมา, รับเหมา
renovation, renovate, remodel, รีโนเวท, ปรับปรุง
extension, extend, ต่อเติม
repair, fix, ซ่อม, ซ่อมแซม
installation, install, ติดตั้ง
carport, garage, โรงรถ, โรงจอดรถ, ที่จอดรถ`

const SAME_QUALITY = `
leak, leaking, leaky, รั่ว, รั่วซึม
anti rust, rust, กันสนิม
marble, หินอ่อน
terrazzo, หินขัด, เทอร์ราซโซ
matt, matte, ผิวด้าน
gloss, glossy, ผิวเงา, ผิวมัน
anti slip, non slip, nonslip, slip resistant, กันลื่น, ไม่ลื่น
wood, wooden, timber, ไม้
interior, indoor, inside, ภายใน, ทาภายใน, ในบ้าน
exterior, outdoor, outside, ภายนอก, ทาภายนอก, นอกบ้าน
moisture resistant, moisture, ทนชื้น, กันชื้น, กันความชื้น
anti mould, anti mold, mould, mold, กันเชื้อรา, กันรา, เชื้อรา
litre, liter, l, ลิตร
kg, kilo, กก, โล, กิโล, กิโลกรัม
mm, มม, มิล, มิลลิเมตร
cm, ซม, เซนติเมตร
watt, w, วัตต์
inch, นิ้ว
1/2 inch, half inch, 1/2 นิ้ว, 4 หุน, ครึ่งนิ้ว, สี่หุน
2 หุน, สองหุน
3 หุน, สามหุน
3/4 inch, 3/4 นิ้ว, 6 หุน, หกหุน
3.785 l, 3.785 ลิตร, gallon, 1 gallon, แกลลอน, 1 แกลลอน, แกลอน
18.925 l, 18.925 ลิตร, 5 gallon, 5 แกลลอน
25x25, 1x1
50x50, 2x2
50x100, 100x50, 2x4, 4x2
20x20, 8x8, 200x200
20x30, 30x20, 8x12
25x40, 40x25, 10x16, 250x400
30x30, 12x12, 300x300
30x60, 60x30, 12x24, 300x600, 600x300
40x40, 16x16, 400x400
60x60, 24x24, 600x600
60x120, 120x60, 24x48, 600x1200
120x240, 240x120, 1.2x2.4, 1200x2400`

const groupsIn = (lines: string): string[][] =>
  lines
    .trim()
    .split('\n')
    .map((line) => line.split(', '))

export const TRADE_WORDS = groupsIn(SAME_THING)

export const DESCRIPTIVE_WORDS = [
  ...groupsIn(SAME_QUALITY),
  // สี alone is paint. Before a colour it only means colour.
  ...Object.values(COLOURS).map(({ en, th }) => [en, th, `สี${th}`, en.replace('Grey', 'Gray')]),
]
