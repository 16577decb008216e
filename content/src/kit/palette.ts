import { material, type Material } from './material'
import * as textures from './textures'

export const paint = (color: string): Material =>
  material(color, { texture: textures.plaster, size: [3, 3], bump: 0.0006 })
export const wood = (color: string): Material =>
  material(color, { texture: textures.grain, size: [0.7, 2], rough: 0.62, reflect: 0.02 })
export const boards = (color: string): Material =>
  material(color, {
    texture: textures.planks,
    size: [4, 3],
    rough: 0.58,
    reflect: 0.02,
    bump: 0.003,
  })
export const masonry = (color: string): Material =>
  material(color, { texture: textures.stone, size: [2.6, 2.6], bump: 0.014 })
export const cloth = (color: string): Material =>
  material(color, { texture: textures.ripples, size: [1.6, 1.6], bump: 0.018, rough: 1 })

/** Materials that many scenes share. */
export const STOCK = {
  white: paint('#f1eee8'),
  inside: paint('#efe8dc'),
  charcoal: material('#2b2d30', { rough: 0.45 }),
  teak: wood('#ab7c50'),
  oak: wood('#d6b083'),
  soffit: boards('#bb9064'),
  deck: boards('#a98666'),
  floor: boards('#d3ae84'),
  tile: material('#dcd6cb', { texture: textures.tiles, size: [2.4, 2.4], rough: 0.3, bump: 0.001 }),
  marble: material('#f2f0ec', { texture: textures.marble, size: [1.6, 1.6], rough: 0.12 }),
  concrete: material('#c9c5bc', { texture: textures.mottle, size: [3, 3] }),
  paving: material('#c2bbb0', { texture: textures.pavers, size: [4, 4], bump: 0.003, rough: 0.6 }),
  lawn: material('#6f8639', { texture: textures.sward, size: [9, 9], rough: 1, reflect: 0 }),
  soil: material('#42362a'),
  china: material('#f4f4f2', { rough: 0.08, reflect: 0.05 }),
  steel: material('#dcdee0', { metal: 1, rough: 0.26 }),
  brass: material('#dcb574', { metal: 1, rough: 0.3 }),
  mirror: material('#f0f3f2', { metal: 1, rough: 0 }),
  glass: material('#eef6f4', { kind: 'glass', reflect: 0.2 }),
  clearGlass: material('#f3faf7', { kind: 'glass', reflect: 0.06 }),
  curtain: material('#cfc9bd', { kind: 'leaf', rough: 1 }),
  water: material('#a9e6ee', {
    kind: 'water',
    reflect: 0.05,
    texture: textures.ripples,
    size: [4, 4],
    bump: 0.0045,
  }),
  glow: material('#ffffff', { emit: [7, 4.6, 2.3] }),
}
