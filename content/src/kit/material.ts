import type { MaterialData, TextureData } from '../tracer/sceneData'
import { grey, hex } from './vector'

export type Texture = () => TextureData

export interface Material extends Omit<MaterialData, 'texture'> {
  texture?: Texture
}

export const material = (color: string, more: Partial<Material> = {}): Material => ({
  color: hex(color),
  emit: grey(0),
  rough: 0.8,
  metal: 0,
  reflect: 0.04,
  kind: 'solid',
  size: [1, 1],
  bump: 0,
  ...more,
})
