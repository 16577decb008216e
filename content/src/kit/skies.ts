import type { SkyData } from '../tracer/sceneData'
import { grey } from './vector'

export interface Sky extends Omit<SkyData, 'cloudTexture'> {
  exposure: number
  /** Strength of the electric lights: 0 off, 1 as at dusk. */
  lamps: number
}

export const DAY: Sky = {
  sunDir: [0.62, 0.56, 0.62],
  sun: [4.6, 4, 3.15],
  sunSize: 0.012,
  zenith: [0.1, 0.31, 0.8],
  horizon: [0.75, 0.95, 1.12],
  glow: [0.5, 0.4, 0.25],
  glowDir: [-1, 0, 1],
  cloudLit: [1.7, 1.65, 1.58],
  cloudShade: [0.72, 0.8, 0.96],
  cover: 0.4,
  drift: 0.2,
  haze: 0.0022,
  exposure: 0.95,
  lamps: 0,
}
export const GOLDEN: Sky = {
  ...DAY,
  sunDir: [-0.45, 0.38, 0.8],
  sun: [6.4, 4.7, 2.8],
  zenith: [0.1, 0.28, 0.6],
  horizon: [0.95, 0.95, 0.85],
  glow: [3, 1.6, 0.4],
  glowDir: [-1, 0, 0.2],
  cloudLit: [1.7, 1.4, 1.1],
  cloudShade: [0.7, 0.68, 0.76],
  drift: 0.13,
  exposure: 1.05,
  lamps: 0.4,
}
export const DUSK: Sky = {
  ...DAY,
  sunDir: [-0.6, 0.6, 0.5],
  sun: [0.62, 0.72, 0.95],
  sunSize: 0.5,
  zenith: [0.008, 0.075, 0.25],
  horizon: [0.12, 0.36, 0.6],
  glow: [2.8, 1.15, -0.2],
  glowDir: [1, 0, -0.25],
  cloudLit: [0.55, 0.38, 0.38],
  cloudShade: [0.07, 0.13, 0.26],
  cover: 0.33,
  drift: 0.4,
  haze: 0.003,
  exposure: 1.15,
  lamps: 1,
}
export const STUDIO: Sky = {
  ...DAY,
  sunDir: [-0.6, 0.85, 0.45],
  sun: [2.3, 2.2, 2.05],
  sunSize: 0.25,
  zenith: [0.62, 0.64, 0.68],
  horizon: grey(0.5),
  glow: grey(0),
  cover: 0,
  haze: 0,
  lamps: 0,
}
