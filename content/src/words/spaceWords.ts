import {
  designBounds,
  type DesignModel,
  type IdeaStyle,
  type LibraryIdea,
  type RoofCovering,
} from '@saoek/domain'
import type { SpaceLayout } from '../planner/spaces/space'
import { paragraph, type Phrase } from './phrase'
import { STYLE_WORDS } from './styleWords'

const ROOFS: Record<RoofCovering, Phrase> = {
  concrete_slab: [
    'The flat concrete roof is quiet in the rain.',
    'หลังคาคอนกรีตแบนไม่มีเสียงดังเวลาฝนตก',
  ],
  concrete_tile: [
    'Its concrete roof tiles can match those of the house.',
    'หลังคากระเบื้องคอนกรีตเลือกสีให้เข้ากับตัวบ้านได้',
  ],
  clay_tile: [
    'Clay tiles keep the space under the roof cool.',
    'หลังคากระเบื้องดินเผาช่วยให้ข้างใต้เย็นสบาย',
  ],
  metal_sheet: ['The metal roof is light and quick to put up.', 'หลังคาเมทัลชีทน้ำหนักเบาและติดตั้งได้เร็ว'],
}

export function spaceWords(
  { name, pitch }: SpaceLayout,
  style: IdeaStyle,
  model: DesignModel,
): Pick<LibraryIdea, 'title' | 'description'> {
  const { name: styleName, inside } = STYLE_WORDS[style]
  const { width, depth } = designBounds(model)
  const finish =
    model.scope === 'room'
      ? [inside]
      : model.roofs.slice(0, 1).map(({ covering }) => ROOFS[covering])
  // "Thai contemporary Thai kitchen" would stutter.
  const nameEn = styleName[0].startsWith('Thai') ? name[0].replace('Thai ', 'back ') : name[0]
  return {
    title: paragraph([`${styleName[0]} ${nameEn}`, `${name[1]} สไตล์${styleName[1]}`]),
    description: paragraph(pitch, ...finish, [
      `In the ${styleName[0]} style shown, it takes ${width} × ${depth} m.`,
      `แบบสไตล์${styleName[1]}นี้ใช้พื้นที่ ${width} × ${depth} ม.`,
    ]),
  }
}
