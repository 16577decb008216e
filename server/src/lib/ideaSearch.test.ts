import { expect, it } from 'vitest'
import { readIdeaWish } from './ideaSearch'

const house = { category: 'house' }

it.each([
  ['บ้านชั้นเดียว 3 ห้องนอน', { ...house, storeys: 1, exactBedrooms: 3 }],
  ['แบบบ้านชั้นเดียว๓ห้องนอน', { ...house, storeys: 1, exactBedrooms: 3 }],
  ['3 bedroom single storey', { ...house, storeys: 1, exactBedrooms: 3 }],
  ['Three-bed two-story home', { ...house, storeys: 2, exactBedrooms: 3 }],
  ['3 นอน 2 น้ำ', { ...house, exactBedrooms: 3, exactBathrooms: 2 }],
  ['บ้าน2ชั้น 4ห้องนอน 3ห้องน้ำ', { ...house, storeys: 2, exactBedrooms: 4, exactBathrooms: 3 }],
  ['บ้านสองชั้นสไตล์มูจิ', { ...house, storeys: 2, style: 'japanese' }],
  ['งบ 8 แสน', { maxCostTHB: '800000.00' }],
  ['บ้านล้านห้า', { ...house, maxCostTHB: '1500000.00' }],
  ['บ้านล้านนา', { ...house, style: 'lanna' }],
  ['บ้านล้านนา งบไม่เกิน 2 ล้านบาท', { ...house, style: 'lanna', maxCostTHB: '2000000.00' }],
  ['modern house under 2.5 million', { ...house, style: 'modern', maxCostTHB: '2500000.00' }],
  ['under 1,200,000', { maxCostTHB: '1200000.00' }],
  ['Thai contemporary', { style: 'thai_contemporary' }],
  ['house with thai kitchen', { ...house, features: ['thai_kitchen'] }],
  ['บ้านใต้ถุนสูง หน้าแคบ', { ...house, features: ['raised_floor', 'narrow_plot'] }],
  ['ห้องน้ำมินิมอล', { category: 'bathroom', style: 'minimal' }],
  ['จัดสวนหน้าบ้าน', { category: 'garden' }],
  ['โรงรถ 2 คัน', { category: 'garage', parking: 2 }],
  ['บ้านหลังคาจั่ว', { ...house, rest: 'หลังคาจั่ว' }],
  ['บ้านล้านครึ่ง', { ...house, maxCostTHB: '1500000.00' }],
  ['งบ 2 ล้าน 5 แสน', { maxCostTHB: '2500000.00' }],
  ['บ้านยกพื้นใต้ถุนสูง', { ...house, features: ['raised_floor'] }],
  ['บ้านสวยๆ 3นอน2น้ำ', { ...house, exactBedrooms: 3, exactBathrooms: 2 }],
  ['แต่งห้องน้ำลอฟท์', { category: 'bathroom', style: 'loft' }],
  ['โรงจอดรถ 2 คัน', { category: 'garage', parking: 2 }],
  ['house with 2 car garage', { ...house, parking: 2 }],
  ['small bungalow', { ...house, storeys: 1, maxAreaM2: 100 }],
  ['บ้านไม่เกิน 100 ตรม', { ...house, maxAreaM2: 100 }],
  ['200 ตร.ม. ขึ้นไป', { minAreaM2: 200 }],
  ['100 m² house', { ...house, minAreaM2: 85, maxAreaM2: 115 }],
  ['ที่ดิน 50 ตารางวา', { plotAreaM2: 200 }],
  ['house for a 15 x 20 m plot', { ...house, plotWidthM: 15, plotDepthM: 20, plotAreaM2: 300 }],
  ['at least 3 bedrooms', { bedrooms: 3 }],
  ['4 ห้องนอนขึ้นไป', { bedrooms: 4 }],
  ['house 1.5m baht', { ...house, maxCostTHB: '1500000.00' }],
  ['contempory villa', { ...house, style: 'contemporary' }],
  ['house with lift', { ...house, rest: 'lift' }],
  ['loft kitchen', { category: 'other', style: 'loft', rest: 'kitchen' }],
  ['(100%_', { rest: '(100%_' }],
])('reads %s', (typed, wish) => {
  expect(readIdeaWish(typed)).toEqual({ rest: '', features: [], ...wish })
})
