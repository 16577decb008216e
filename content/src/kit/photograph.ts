import sharp from 'sharp'
import type { Tracer } from '../tracer/index'
import type { SceneData } from '../tracer/sceneData'

/** Foliage costs bytes, so a leafy picture steps down until it fits. */
const QUALITIES = [86, 79, 70, 64, 58, 51, 44, 37, 30, 15]

/** Renders a scene to the best WebP that fits in `maxBytes`. */
export async function photograph(
  tracer: Tracer,
  scene: SceneData,
  maxBytes: number,
): Promise<Buffer> {
  const { width, height } = scene
  const picture = sharp(await tracer.render(scene), { raw: { width, height, channels: 3 } })
  for (const quality of QUALITIES) {
    const bytes = await picture.clone().webp({ quality, effort: 6 }).toBuffer()
    if (bytes.length <= maxBytes) return bytes
  }
  throw new Error('The picture has too much fine detail for its byte limit.')
}
