import type { DesignModel, DesignRoof } from './model'
import { growRect, rectArea, unionArea } from './rects'
import { toHundredths } from './sums'

export interface MeasuredRoof extends Pick<DesignRoof, 'form' | 'covering' | 'pitch'> {
  /** Seen from above, eaves included. */
  planM2: number
  /** Along the slope. */
  areaM2: number
  /** Ridges and hips, which take the same capping. */
  ridgeM: number
  /** The low edges, where a gutter would go. */
  eavesM: number
}

function ridgeLength({ form, ridge, pitch, ...roof }: DesignRoof): number {
  const { width, depth } = growRect(roof, roof.overhang)
  if (form === 'gable' || form === 'tiered') return ridge === 'x' ? width : depth
  if (form !== 'hip') return 0
  const run = Math.min(width, depth) / 2
  return Math.abs(width - depth) + 4 * Math.hypot(run, run, run * Math.tan((pitch * Math.PI) / 180))
}

function eavesLength({ form, ridge, ...roof }: DesignRoof): number {
  const { width, depth } = growRect(roof, roof.overhang)
  if (form === 'hip' || form === 'tiered') return 2 * (width + depth)
  if (roof.covering === 'concrete_slab') return 0
  return (ridge === 'x' ? width : depth) * (form === 'gable' ? 2 : 1)
}

/** Where roofs at one height run into each other, the later one counts only for what it adds. */
export function measureRoofs({ roofs }: DesignModel): MeasuredRoof[] {
  return roofs.map((roof, index) => {
    const { form, covering, pitch } = roof
    const eaves = growRect(roof, roof.overhang)
    const earlier = roofs
      .slice(0, index)
      .filter(({ storey, base }) => storey === roof.storey && base === roof.base)
    const planM2 = unionArea(
      [eaves],
      earlier.map((other) => growRect(other, other.overhang)),
    )
    const exposed = planM2 / rectArea(eaves)
    return {
      form,
      covering,
      pitch,
      planM2: toHundredths(planM2),
      areaM2: toHundredths(planM2 / Math.cos((pitch * Math.PI) / 180)),
      ridgeM: toHundredths(ridgeLength(roof) * exposed),
      eavesM: toHundredths(eavesLength(roof) * exposed),
    }
  })
}
