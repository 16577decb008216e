import { BounceCache } from './bounceCache'
import { Camera } from './camera'
import { plainSamples } from './effort'
import type { Mesh } from './hit'
import { Lamps } from './lamps'
import { prepareMaterial } from './material'
import { RayCaster } from './rays'
import type { SceneData } from './sceneData'
import { Sky } from './sky'
import { Sun } from './sun'
import { Texture } from './texture'
import type { Trees } from './trees'

export interface World {
  scene: SceneData
  plainSamples: number
  caster: RayCaster
  meshes: Mesh[]
  camera: Camera
  sky: Sky
  sun: Sun
  lamps: Lamps
  bounceCache: BounceCache
}

/** One thread's view of a scene. The large arrays stay shared, and working space is its own. */
export function openWorld(scene: SceneData, trees: Trees, bounceCells: Uint32Array): World {
  const caster = new RayCaster(trees)
  const textures = scene.textures.map((texture) => new Texture(texture))
  const meshes: Mesh[] = scene.meshes.map(({ triangles, materials }) => ({
    triangles,
    materials: materials.map((material) => prepareMaterial(material, textures)),
  }))
  return {
    scene,
    plainSamples: plainSamples(scene),
    caster,
    meshes,
    camera: new Camera(scene),
    sky: new Sky(scene.sky, textures[scene.sky.cloudTexture]),
    sun: new Sun(scene.sky, caster),
    lamps: new Lamps(scene.lamps, caster),
    bounceCache: new BounceCache(bounceCells, scene.camera),
  }
}
