import { material, type Material } from '@saoek/content/kit/material'
import { wood } from '@saoek/content/kit/palette'
import { grit } from '@saoek/content/kit/textures'

// prettier-ignore
const SWATCHES: Record<string, string> = {
  white: '#f3f2ee', cream: '#eadfc3', beige: '#d2bd9c', grey: '#a3a5a6', charcoal: '#54585d', black: '#2c2d30',
  brown: '#7b563c', oak: '#d6b083', teak: '#b07a47', walnut: '#77523a', terracotta: '#c16c42', red: '#a83a2d',
  pink: '#e2b1a8', yellow: '#ecc94e', green: '#6c9a7c', blue: '#7db2d6', navy: '#2e4a7d', silver: '#d3d6d9',
  gold: '#dcb574', clear: '#d5e6e6', pvc: '#2f97d4',
}

export const swatch = (colour = 'white'): string => SWATCHES[colour]
export const glossy = (colour?: string): Material => material(swatch(colour), { rough: 0.16 })
export const plastic = (colour?: string): Material => material(swatch(colour), { rough: 0.38 })

export const gritty = (colour?: string, scale = 0.22): Material =>
  material(swatch(colour), { texture: grit, size: [scale, scale], bump: scale / 250, rough: 1 })

/** Timber, bare metal or a coating, as the colour's name suggests. */
export function finishOf(colour = 'white'): Material {
  if (['oak', 'teak', 'walnut'].includes(colour)) return wood(swatch(colour))
  if (colour === 'silver') return material('#b9bdc2', { metal: 1, rough: 0.28 })
  return colour === 'gold' ? material(swatch(colour), { metal: 1, rough: 0.3 }) : plastic(colour)
}

export const STEEL = finishOf('silver')
export const DARK = plastic('black')
export const WHITE = plastic('white')
