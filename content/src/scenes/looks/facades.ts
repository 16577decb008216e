import type { IdeaStyle } from '@saoek/domain'
import { material, type Material } from '../../kit/material'
import { boards, masonry, paint, STOCK, wood } from '../../kit/palette'
import { bricks, mottle } from '../../kit/textures'

export type Detail =
  | 'lapped'
  | 'shutters'
  | 'surrounds'
  | 'pilasters'
  | 'arches'
  | 'piers'
  | 'brackets'
  | 'lattice'
  | 'slats'
  | 'hoods'
  | 'portal'
  | 'kalae'

/** How a style dresses the outside of a building. */
export interface Facade {
  wall: Material
  accent: Material
  /** The walls that take the accent: those of one bay, those under cover, or all upstairs. */
  accentOn: 'bay' | 'groundBay' | 'recess' | 'upstairs'
  frame: Material
  trim: Material
  post: Material
  postWidth: number
  roof: Material
  roofTrim: Material
  soffit: Material
  gable: Material
  /** The width and height of one pane of glass. */
  pane: [number, number]
  rail: 'glass' | 'steel' | 'timber'
  details: Detail[]
}

export const brickwork = (color: string): Material =>
  material(color, { texture: bricks, size: [1.4, 1.4], bump: 0.004, rough: 0.9 })
export const cement = (color: string): Material =>
  material(color, { texture: mottle, size: [3, 3], rough: 0.6 })
const roofing = (color: string): Material => material(color, { rough: 0.58, reflect: 0.025 })
const { white, charcoal, teak, oak, soffit } = STOCK

type Colours = [wall: Material, accent: Material, roof: string, frame?: Material]

/** One facade for each set of colours. */
const inColours = (shared: Partial<Facade>, ...sets: Colours[]): Facade[] =>
  sets.map(([wall, accent, roof, frame = charcoal]) => ({
    wall,
    accent,
    frame,
    soffit,
    roof: roofing(roof),
    accentOn: 'bay',
    trim: wall,
    post: wall,
    postWidth: 0.23,
    roofTrim: charcoal,
    gable: wall,
    pane: [1.3, 3],
    rail: 'glass',
    details: [],
    ...shared,
  }))

export const FACADES: Record<IdeaStyle, Facade[]> = {
  modern: inColours(
    { pane: [1.5, 3], details: ['portal'] },
    [white, boards('#b3835a'), '#777777'],
    [white, masonry('#77787a'), '#777777'],
    [paint('#d9d4cb'), paint('#505357'), '#777777'],
    [paint('#85878a'), boards('#bd8f62'), '#777777'],
  ),
  minimal: inColours(
    {
      accentOn: 'recess',
      pane: [1.7, 3],
      postWidth: 0.12,
      roofTrim: white,
      soffit: boards('#dcc09a'),
      details: ['hoods'],
    },
    [white, boards('#dcb98c'), '#b9bbbd', oak],
    [paint('#ece4d6'), boards('#cfa677'), '#a5a29b', oak],
    [white, paint('#c5c9bf'), '#85888b'],
  ),
  contemporary: inColours(
    {
      accentOn: 'groundBay',
      trim: white,
      post: white,
      postWidth: 0.36,
      roofTrim: material('#40362f'),
      soffit: white,
      pane: [0.8, 3],
      rail: 'steel',
      details: ['surrounds', 'piers'],
    },
    [paint('#e6dccd'), masonry('#bda88c'), '#4a4a4e'],
    [paint('#ded0b8'), masonry('#a08a72'), '#5e4538'],
    [paint('#d3d5d4'), masonry('#8e9094'), '#3f4a58'],
  ),
  tropical: inColours(
    { trim: white, post: charcoal, postWidth: 0.14, details: ['slats'] },
    [white, masonry('#a39d94'), '#777777'],
    [paint('#e2d5bf'), masonry('#b79a78'), '#777777', wood('#5a4130')],
    [cement('#cfcac0'), boards('#a2734b'), '#777777'],
  ),
  thai_contemporary: inColours(
    {
      accentOn: 'upstairs',
      trim: wood('#6b4a33'),
      post: wood('#7d5537'),
      postWidth: 0.2,
      roofTrim: white,
      gable: boards('#a9784d'),
      pane: [0.5, 1.2],
      rail: 'timber',
      details: ['surrounds', 'brackets'],
    },
    [white, boards('#b08256'), '#a65b3c', teak],
    [paint('#efe3cb'), boards('#9a6a45'), '#80412f', teak],
    [white, boards('#a87b52'), '#5c6a58', teak],
  ),
  lanna: inColours(
    {
      accentOn: 'recess',
      trim: wood('#463226'),
      post: wood('#6d472e'),
      postWidth: 0.17,
      roofTrim: wood('#412d22'),
      pane: [0.65, 3],
      rail: 'timber',
      details: ['lapped', 'shutters', 'surrounds', 'kalae', 'brackets'],
    },
    [boards('#8c6546'), boards('#9a7150'), '#94583c', wood('#946a48')],
    [boards('#80654f'), boards('#98785a'), '#75675b', wood('#9a7859')],
    [boards('#a67d55'), boards('#a67d55'), '#7a4634', wood('#77533a')],
  ),
  nordic: inColours(
    {
      accentOn: 'recess',
      postWidth: 0.23,
      gable: boards('#c79f70'),
      pane: [1.05, 3],
    },
    [paint('#565a5f'), boards('#c79f70'), '#34373b'],
    [white, boards('#c79f70'), '#34373b'],
    [paint('#586a66'), boards('#d0ad82'), '#3a3f40'],
    [paint('#b9bcbd'), boards('#bb9064'), '#43474d'],
  ),
  japanese: inColours(
    {
      accentOn: 'groundBay',
      trim: wood('#7a5c42'),
      post: wood('#b48c60'),
      postWidth: 0.14,
      roofTrim: wood('#5a4636'),
      soffit: STOCK.floor,
      pane: [0.8, 3],
      rail: 'timber',
      details: ['lattice'],
    },
    [paint('#efe9dc'), boards('#d9b88c'), '#55585d', oak],
    [paint('#e3d7c0'), boards('#54483f'), '#45484c', oak],
    [white, boards('#c49c6c'), '#646a70', wood('#a57c52')],
  ),
  loft: inColours(
    {
      trim: charcoal,
      post: charcoal,
      postWidth: 0.16,
      soffit: material('#55575a'),
      pane: [0.6, 0.55],
      rail: 'steel',
    },
    [cement('#b4b2ad'), brickwork('#b5694a'), '#3a3c3f'],
    [brickwork('#a9634a'), cement('#aaa9a5'), '#3a3c3f'],
    [cement('#8f9090'), brickwork('#c48560'), '#2f3133'],
  ),
  colonial: inColours(
    {
      accentOn: 'recess',
      trim: white,
      post: white,
      postWidth: 0.3,
      roofTrim: white,
      soffit: white,
      pane: [0.5, 0.55],
      rail: 'timber',
      details: ['shutters', 'surrounds', 'pilasters', 'arches'],
    },
    [paint('#e8d08f'), paint('#ecd9a6'), '#a65b3c', material('#4f7565')],
    [paint('#bcd2c4'), paint('#cfdfd3'), '#9a5038', material('#f0ede4')],
    [paint('#e8c2b2'), paint('#eed2c5'), '#8a4a38', material('#5b6f70')],
    [paint('#f0e9da'), paint('#f0e9da'), '#a65b3c', material('#4a6c8a')],
  ),
  farmhouse: inColours(
    {
      accentOn: 'recess',
      trim: white,
      post: teak,
      postWidth: 0.17,
      roofTrim: white,
      soffit: white,
      pane: [0.5, 0.55],
      rail: 'steel',
      details: ['lapped', 'surrounds', 'brackets'],
    },
    [white, white, '#393c40'],
    [paint('#a5b09c'), paint('#a5b09c'), '#6f7478'],
    [paint('#96463a'), paint('#96463a'), '#55595d'],
    [paint('#ece3d0'), paint('#ece3d0'), '#4b6154'],
  ),
}
