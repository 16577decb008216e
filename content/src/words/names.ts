import type { IdeaStyle } from '@saoek/domain'
import type { Phrase } from './phrase'

// Each style draws its names from one field: light, calm, flowering trees, the sea, and so on.
const NAMES: Record<IdeaStyle, string> = {
  modern: `Horizon ขอบฟ้า, First Light แสงแรก, Polaris ดาวเหนือ, Skyline เส้นฟ้า, Daybreak รุ่งอรุณ, Moonbeam แสงจันทร์,
    Sunward รับตะวัน, Milky Way ทางช้างเผือก, Star Court ลานดาว, Comet ดาวหาง, Open Sky ฟ้าโปร่ง, Halo ทรงกลด,
    Long Light แสงทอด, Crescent จันทร์เสี้ยว, High Cloud เมฆสูง, Little Star ดาวน้อย, Twin Stars ดาวคู่,
    Zenith ยอดฟ้า, Afterglow แสงสนธยา, Full Moon จันทร์เพ็ญ, Sunbeam ลำแสง, Morning Star ประกายพรึก`,
  minimal: `Stillness สงบ, White Cloud เมฆขาว, Just Enough พอดี, One Line เส้นเดียว, Simplicity เรียบง่าย, Cotton ปุยฝ้าย,
    Linen ลินิน, Soft Light แสงนวล, Pencil ดินสอ, Ease สบาย, Paper กระดาษ, Feather ขนนก, Pause เว้นวรรค,
    Clarity กระจ่าง, Slow Day วันสบาย, Dewdrop น้ำค้าง, Balance สมดุล, Candle เทียนขาว, Contentment อิ่มใจ,
    Pearl ไข่มุก, Quiet Court ลานสงบ, Rice Grain เมล็ดข้าว`,
  contemporary: `Golden Shower ราชพฤกษ์, Jasmine มะลิ, Inthanin อินทนิล, Gardenia พุดซ้อน, Rain Tree จามจุรี, Lamduan ลำดวน,
    Pink Cassia กัลปพฤกษ์, Orange Jasmine ดอกแก้ว, Tabaek ตะแบก, Magnolia มณฑา, Champak จำปา, Padauk ประดู่,
    Flame Tree หางนกยูง, Ixora ดอกเข็ม, Pink Trumpet ชมพูพันธุ์ทิพย์, Ylang-Ylang กระดังงา, Cork Tree ดอกปีบ,
    Mahogany มะฮอกกานี, White Champak จำปี, Water Jasmine ดอกโมก, Butterfly Pea อัญชัน, Yellow Silk สุพรรณิการ์`,
  tropical: `Sea Breeze ลมทะเล, Lagoon ทะเลใน, Andaman อันดามัน, Palm Shade ร่มปาล์ม, Monsoon มรสุม, Twin Isles เกาะคู่,
    Long Beach หาดยาว, Coral ปะการัง, Frangipani ลีลาวดี, Emerald Bay อ่าวมรกต, Canopy เรือนยอด, Mangrove โกงกาง,
    Trade Wind ลมสินค้า, Coconut Grove สวนมะพร้าว, Waterfall น้ำตก, Hibiscus ชบา, Hornbill นกเงือก, Fern ใบเฟิร์น,
    Soft Rain ฝนพรำ, High Tide น้ำขึ้น, Rainforest ป่าฝน, Seashell เปลือกหอย`,
  thai_contemporary: `Royal Lotus บัวหลวง, Amphawa อัมพวา, Ayothaya อโยธยา, Phikun พิกุล, Canalside ริมคลอง, Chao Phraya เจ้าพระยา,
    Sukhothai สุโขทัย, Golden Rice รวงทอง, Bang Pa-In บางปะอิน, Tha Chin ท่าจีน, Lavo ละโว้, Water Lily บัวสาย,
    Mae Klong แม่กลอง, Pandan ใบเตย, U Thong อู่ทอง, Pa Sak ป่าสัก, Saraphi สารภี, Firefly หิ่งห้อย,
    Dvaravati ทวารวดี, Sugar Palm ตาลโตนด, Betel Leaf ใบพลู, Bunnak บุนนาค`,
  lanna: `Kasalong กาสะลอง, Mae Rim แม่ริม, Wiang Ping เวียงพิงค์, Mae Chaem แม่แจ่ม, Golden Teak สักทอง, Pai ปาย,
    Chiang Saen เชียงแสน, Hariphunchai หริภุญชัย, Ueang Phueng เอื้องผึ้ง, Kwan Phayao กว๊านพะเยา, Pua ปัว,
    Fai Kham ฝ้ายคำ, Mae Kampong แม่กำปอง, Chiang Dao เชียงดาว, Nam Wang น้ำวัง, Nanthaburi นันทบุรี,
    San Kamphaeng สันกำแพง, Khom Kham โคมคำ, Khelang เขลางค์, Yi Peng ยี่เป็ง, Doi Luang ดอยหลวง, Salah สล่า`,
  nordic: `Pine Ridge ทิวสน, Morning Mist หมอกเช้า, Aurora แสงเหนือ, Birch เบิร์ช, North Wind ลมเหนือ, Twin Pines สนคู่,
    Fjord ฟยอร์ด, First Frost เหมยขาบ, Forest Clearing ลานสน, Pine Cone ลูกสน, Lakeside ริมทะเลสาบ, Acorn ลูกโอ๊ก,
    Winter Sun แดดหนาว, Summit ยอดดอย, Valley หุบเขา, Spruce สปรูซ, Moss มอส, Sea of Mist ทะเลหมอก,
    Warm Hearth ไออุ่น, Cool Stream ธารเย็น, Tall Fir สนสูง, Heather ดอกเฮเทอร์`,
  japanese: `Engawa เอ็นงาวะ, Hinoki ฮิโนกิ, Komorebi โคโมเรบิ, Sakura ซากุระ, Stone Garden สวนหิน, Maple เมเปิล,
    Bamboo Grove ป่าไผ่, Tea Leaf ใบชา, Plum Blossom ดอกบ๊วย, Machiya มาจิยะ, Persimmon ลูกพลับ, Wisteria วิสทีเรีย,
    Ginkgo แปะก๊วย, Paper Crane นกกระเรียน, Moon Viewing ชมจันทร์, Cedar ซีดาร์, Yuzu ยูซุ, Camellia สึบากิ,
    Wind Chime กระดิ่งลม, Koi ปลาคาร์ป, Lantern โคมกระดาษ, Hydrangea อาจิไซ`,
  loft: `Foundry โรงหล่อ, Red Brick อิฐแดง, Clock Tower หอนาฬิกา, Printworks โรงพิมพ์, Rice Mill โรงสี, Warehouse โกดัง,
    Studio สตูดิโอ, Black Steel เหล็กดำ, Kiln เตาเผา, Boatyard อู่เรือ, Platform ชานชาลา, Chimney ปล่องอิฐ,
    Bare Cement ปูนเปลือย, Workshop โรงช่าง, Powerhouse โรงจักร, Weaving Shed โรงทอ, Rivet หมุดเหล็ก, Sawmill โรงเลื่อย,
    Copper ทองแดง, Iron Bridge สะพานเหล็ก, Roastery โรงคั่ว, Railway ทางรถไฟ`,
  colonial: `Charoen Krung เจริญกรุง, Bang Rak บางรัก, Sathon สาทร, Chanthabun จันทบูร, Dusit ดุสิต, Talat Noi ตลาดน้อย,
    Phaya Thai พญาไท, Thalang ถลาง, Singora สิงขร, Phra Athit พระอาทิตย์, Hua Hin หัวหิน, Cha-am ชะอำ,
    Ratchadamnoen ราชดำเนิน, Kudi Chin กุฎีจีน, Song Wat ทรงวาด, Takua Pa ตะกั่วป่า, Samsen สามเสน, Kantang กันตัง,
    Surawong สุรวงศ์, Tha Rae ท่าแร่, Phraeng Nara แพร่งนรา, Thewet เทเวศร์`,
  farmhouse: `Harvest ฤดูเก็บเกี่ยว, Mango Orchard สวนมะม่วง, Field’s End ปลายนา, Khao Yai เขาใหญ่, Sunflower ทานตะวัน,
    Vineyard ไร่องุ่น, Meadow ทุ่งหญ้า, Threshing Yard ลานข้าว, Cornfield ไร่ข้าวโพด, Windmill กังหันลม, Haystack กองฟาง,
    Granary ยุ้งข้าว, Tamarind ร่มมะขาม, Seedling ต้นกล้า, Pasture ทุ่งเลี้ยงม้า, Dovecote รังพิราบ, Longan Grove สวนลำไย,
    Honeycomb รวงผึ้ง, Muak Lek มวกเหล็ก, Wang Nam Khiao วังน้ำเขียว, Mulberry ลูกหม่อน, Golden Field ทุ่งทอง`,
}

const THAI_WORD_FOR_HOUSE: Partial<Record<IdeaStyle, string>> = {
  thai_contemporary: 'เรือน',
  lanna: 'เฮือน',
}

export function houseName(style: IdeaStyle, index: number): Phrase {
  const words = NAMES[style].split(',')[index].trim().split(' ')
  return [
    `${words.slice(0, -1).join(' ')} House`,
    `${THAI_WORD_FOR_HOUSE[style] ?? 'บ้าน'}${words.at(-1)}`,
  ]
}
