import {
  designBounds,
  type DesignModel,
  type IdeaStyle,
  type LibraryIdea,
  type RoofCovering,
} from '@saoek/domain'
import type { SpaceLayout } from '../planner/spaces/space'
import { paragraph, type Phrase } from './phrase'
import { SPACE_PITCHES } from './spacePitches'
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
  { name, styles }: SpaceLayout,
  style: IdeaStyle,
  model: DesignModel,
): Pick<LibraryIdea, 'title' | 'description'> {
  const { name: styleName, inside } = STYLE_WORDS[style]
  const { width, depth } = designBounds(model)
  const finish =
    model.scope === 'room'
      ? [inside]
      : model.roofs.slice(0, 1).map(({ covering }) => ROOFS[covering])
  const turn = styles.indexOf(style)
  const size = `${width} × ${depth}`
  const sizes: Phrase[] = [
    [`It takes ${size} m.`, `ใช้พื้นที่ ${size} ม.`],
    [`Allow ${size} m for it.`, `ควรเตรียมพื้นที่ไว้ ${size} ม.`],
    [`As drawn, it measures ${size} m.`, `ขนาดตามแบบคือ ${size} ม.`],
  ]
  // "Thai contemporary Thai kitchen" would stutter.
  const nameEn = styleName[0].startsWith('Thai') ? name[0].replace('Thai ', 'back ') : name[0]
  return {
    title: paragraph([`${styleName[0]} ${nameEn}`, `${name[1]} สไตล์${styleName[1]}`]),
    description: paragraph(SPACE_PITCHES[name[0]][turn], ...finish, sizes[turn % sizes.length]),
  }
}
