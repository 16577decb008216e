import type { Language } from '../common'
import { byOtherName, entryOf, idFor, labelled } from './labels'

/** The units that Saoek can name in both languages. A shop may use others. */
export const SELLING_UNITS = labelled({
  piece: ['piece', 'ชิ้น'],
  bag: ['bag', 'ถุง'],
  box: ['box', 'กล่อง'],
  block: ['block', 'ก้อน'],
  sheet: ['sheet', 'แผ่น'],
  length: ['length', 'เส้น'],
  roll: ['roll', 'ม้วน'],
  tin: ['tin', 'ถัง'],
  tube: ['tube', 'หลอด'],
  door: ['door', 'บาน'],
  set: ['set', 'ชุด'],
  pack: ['pack', 'แพ็ก'],
  half_m3: ['half m³', 'ครึ่งคิว'],
  m2: ['m²', 'ตร.ม.'],
  metre: ['metre', 'เมตร'],
  kg: ['kg', 'กก.'],
  litre: ['litre', 'ลิตร'],
  m3: ['m³', 'คิว'],
  room: ['room', 'ห้อง'],
  point: ['point', 'จุด'],
  pile: ['pile', 'ต้น'],
  house: ['house', 'หลัง'],
  job: ['job', 'งาน'],
})

const unitAlsoCalled = byOtherName({
  piece: 'pc, each, ea',
  bag: 'sack, กระสอบ',
  box: 'carton, ลัง',
  length: 'ท่อน',
  tin: 'can, bucket, pail, กระป๋อง',
  pack: 'แพ็ค, แพค, ห่อ',
  m2: 'sqm, square metre, square meter, ตารางเมตร',
  metre: 'm, meter, ม.',
  kg: 'kilogram, กิโล, กิโลกรัม',
  litre: 'l, liter',
  m3: 'cubic metre, cubic meter, ลบ.ม., ลูกบาศก์เมตร',
})

export function readUnit(typed: string): string {
  return idFor(SELLING_UNITS, typed) ?? unitAlsoCalled(typed) ?? typed
}

export function unitLabel(unit: string, language: Language, count = 1): string {
  const label = entryOf(SELLING_UNITS, unit)?.[language]
  if (label === undefined) return unit
  if (count === 1 || unit === 'kg' || !/[a-z]$/.test(label)) return label
  return label + (label.endsWith('x') ? 'es' : 's')
}

export const MEASURES = ['m2', 'litre', 'kg', 'm3', 'metre'] as const
export type Measure = (typeof MEASURES)[number]

const MEASURE_LABELS = labelled({
  m2: ['m²', 'ตร.ม.'],
  litre: ['L', 'ลิตร'],
  kg: ['kg', 'กก.'],
  m3: ['m³', 'คิว'],
  metre: ['m', 'ม.'],
})

export function measureLabel(measure: Measure, language: Language): string {
  return MEASURE_LABELS[measure][language]
}
