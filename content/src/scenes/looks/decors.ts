import type { IdeaStyle } from '@saoek/domain'
import { material, type Material, type Texture } from '../../kit/material'
import { boards, cloth, masonry, paint, STOCK, wood } from '../../kit/palette'
import { chequer, glazed, squareTiles, subwayTiles, terrazzo, tiles } from '../../kit/textures'
import { brickwork, cement } from './facades'

interface Finishes {
  floor: Material
  wall: Material
  /** The one wall that stands out. */
  feature: Material
}

/** How a style dresses a room. */
export interface Decor {
  dry: Finishes
  wet: Finishes
  /** For a floor too bold to run through every dry room. */
  living?: Finishes
  timber: Material
  cabinet: Material
  worktop: Material
  metal: Material
  upholstery: Material
  accents: Material[]
}

const tiled = (color: string, texture: Texture, size = 1.2): Material =>
  material(color, { texture, size: [size, size], rough: 0.2, bump: 0.0012 })
const stone = (color: string): Material => ({ ...tiled(color, tiles, 2.4), rough: 0.32 })
const lacquer = (color: string): Material => material(color, { rough: 0.4 })
const finishes = (floor: Material, feature: Material, wall = STOCK.white): Finishes => ({
  floor,
  feature,
  wall,
})
const fabrics = (
  upholstery: string,
  ...accents: string[]
): Pick<Decor, 'upholstery' | 'accents'> => ({
  upholstery: cloth(upholstery),
  accents: accents.map(cloth),
})

const { teak, oak, brass, steel, charcoal, marble } = STOCK
const walnut = wood('#7a5a42')
const paleFloor = boards('#dcc2a0')

export const DECORS: Record<IdeaStyle, Decor> = {
  modern: {
    dry: finishes(stone('#d9d6d0'), walnut),
    wet: finishes(stone('#8f9092'), marble, stone('#dcdbd8')),
    timber: walnut,
    cabinet: lacquer('#4a4e53'),
    worktop: marble,
    metal: charcoal,
    ...fabrics('#b4b3b0', '#3f5a72', '#b98a4e'),
  },
  minimal: {
    dry: finishes(paleFloor, paint('#e4ddd0')),
    wet: finishes(tiled('#e4e0d8', terrazzo), tiled('#f0ece4', squareTiles, 1), stone('#f2f0ec')),
    timber: oak,
    cabinet: lacquer('#ece9e2'),
    worktop: oak,
    metal: steel,
    ...fabrics('#e2dbcd', '#b9a58a', '#98a18f'),
  },
  contemporary: {
    dry: finishes(STOCK.floor, paint('#c4b5a0')),
    wet: finishes(stone('#c9bfb0'), stone('#a8937a'), stone('#e4dccf')),
    timber: teak,
    cabinet: lacquer('#b3a692'),
    worktop: marble,
    metal: brass,
    ...fabrics('#cfc4b2', '#b5633f', '#3f5a72'),
  },
  tropical: {
    dry: finishes(boards('#b98f66'), masonry('#cbbba2')),
    wet: finishes(stone('#c4bcae'), tiled('#4f7f68', squareTiles, 1), stone('#dcd4c7')),
    timber: teak,
    cabinet: teak,
    worktop: cement('#d9d5cc'),
    metal: brass,
    ...fabrics('#e6dfd0', '#4f7058', '#c99a4a'),
  },
  thai_contemporary: {
    dry: finishes(boards('#b58a60'), boards('#b98d62')),
    wet: finishes(stone('#cfc5b5'), tiled('#d2dcc4', glazed), stone('#e2dacc')),
    timber: teak,
    cabinet: teak,
    worktop: stone('#55565a'),
    metal: brass,
    ...fabrics('#ddd0b8', '#9a3f36', '#c99a4a'),
  },
  lanna: {
    dry: finishes(boards('#a27a56'), boards('#96704f'), STOCK.inside),
    wet: finishes(tiled('#b98463', squareTiles, 2.4), brickwork('#c08a68'), cement('#efe4d2')),
    timber: walnut,
    cabinet: walnut,
    worktop: cement('#cfc8bb'),
    metal: brass,
    ...fabrics('#d9cdb6', '#34466b', '#a8503a'),
  },
  nordic: {
    dry: finishes(paleFloor, paint('#9fb0b8')),
    wet: finishes(
      tiled('#d5d6d4', terrazzo),
      tiled('#a3bac6', subwayTiles),
      tiled('#f2f2ef', subwayTiles),
    ),
    timber: oak,
    cabinet: lacquer('#8ba0ac'),
    worktop: oak,
    metal: charcoal,
    ...fabrics('#c6c8c8', '#d0a548', '#5f7a8c'),
  },
  japanese: {
    dry: finishes(paleFloor, boards('#e0c49c'), STOCK.inside),
    wet: finishes(stone('#85847f'), boards('#dcbc90'), stone('#cfcabf')),
    timber: oak,
    cabinet: oak,
    worktop: stone('#e6e2d9'),
    metal: charcoal,
    ...fabrics('#dad2c0', '#74805f', '#3d4c66'),
  },
  loft: {
    dry: finishes(cement('#b5b3ae'), brickwork('#b06e52'), cement('#e2e0db')),
    wet: finishes(cement('#999895'), brickwork('#b06e52'), cement('#d6d4cf')),
    timber: wood('#96704c'),
    cabinet: lacquer('#36393c'),
    worktop: cement('#c4c2bc'),
    metal: charcoal,
    ...fabrics('#96623f', '#4b5058', '#c2b59b'),
  },
  colonial: {
    dry: finishes(boards('#b08a62'), paint('#8fae9f')),
    living: finishes(tiled('#f0ece2', chequer), paint('#8fae9f')),
    wet: finishes(
      tiled('#f0ece2', chequer, 0.8),
      tiled('#6f9c8e', subwayTiles),
      tiled('#f4f1e8', subwayTiles),
    ),
    timber: walnut,
    cabinet: lacquer('#ebe4d2'),
    worktop: marble,
    metal: brass,
    ...fabrics('#e6dcc6', '#3f6b5c', '#c0806c'),
  },
  farmhouse: {
    dry: finishes(boards('#c9a172'), paint('#b4bda6')),
    wet: finishes(boards('#c4a580'), tiled('#f2efe6', subwayTiles), paint('#d5dac9')),
    timber: wood('#c29660'),
    cabinet: lacquer('#8a9a7f'),
    worktop: wood('#cfa672'),
    metal: brass,
    ...fabrics('#e4dccb', '#7d8f72', '#b5633f'),
  },
}
