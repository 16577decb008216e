// Fixed glass above the height at which a plan is cut: fanlights, and the windows in gables.
import { sideOfRect, type PlanRun } from './edges'
import {
  isIndoorRoom,
  type DesignModel,
  type DesignRoof,
  type PlanRect,
  type PlanSide,
} from './model'
import { anyRectContains, growRect } from './rects'
import { toHundredths } from './sums'
import { storeyWalls } from './walls'

/** A fanlight is half an ellipse, as wide as the opening below it and this high. */
export const FANLIGHT_RISE_M = 0.4

/** It lies in the wall along this run, and looks out through `side`. */
export interface HighGlass extends PlanRun {
  kind: 'fanlight' | 'gable_window'
  side: PlanSide
  areaM2: number
}

/** A five-sided window under the ridge. Its heights are above the eaves. */
export interface GablePane {
  halfWidth: number
  sill: number
  headAt(offset: number): number
}

/** The window for a gable whose slopes each cover `run`, if there is room for one. */
export function gablePane(run: number, gradient: number): GablePane | undefined {
  const halfWidth = Math.min(1.5, run - 0.9)
  const headAt = (offset: number): number => (run - Math.abs(offset)) * gradient - 0.65
  return halfWidth < 0.5 || headAt(halfWidth) < 0.1 ? undefined : { halfWidth, sill: 0.05, headAt }
}

const spanOf = ({ ridge, width, depth }: DesignRoof): number => (ridge === 'y' ? width : depth)

/** What stands taller than a roof, and so buries any gable that runs into it. */
function tallerThan(roof: DesignRoof, { roofs, storeys }: DesignModel): PlanRect[] {
  const gables = roofs.filter(
    (other) =>
      other.storey === roof.storey && other.form === 'gable' && spanOf(other) > spanOf(roof),
  )
  return [...gables, ...(storeys[roof.storey + 1]?.rooms.filter(isIndoorRoom) ?? [])]
}

function gableWindows(roof: DesignRoof, model: DesignModel): HighGlass[] {
  const pane = gablePane(spanOf(roof) / 2 + roof.overhang, Math.tan((roof.pitch * Math.PI) / 180))
  if (!roof.glazed || !pane) return []
  const { halfWidth, sill, headAt } = pane
  const areaM2 = toHundredths(halfWidth * (headAt(0) + headAt(halfWidth) - 2 * sill))
  const ends: PlanSide[] = roof.ridge === 'y' ? ['front', 'back'] : ['left', 'right']
  return ends.flatMap((side): HighGlass[] => {
    const end = sideOfRect(roof, side)
    const middle = end[end.axis] + end.length / 2
    const before = { ...sideOfRect(growRect(roof, 0.3), side), [end.axis]: middle }
    if (anyRectContains(tallerThan(roof, model), before.x, before.y)) return []
    const run = { ...end, [end.axis]: middle - halfWidth, length: 2 * halfWidth }
    return [{ ...run, kind: 'gable_window', side, areaM2 }]
  })
}

export function highGlassOf(model: DesignModel, level: number): HighGlass[] {
  const fanlights = storeyWalls(model.storeys[level]).flatMap(({ openings, side }) =>
    openings
      .filter(({ fanlight }) => fanlight)
      .map(({ axis, x, y, width }): HighGlass => {
        const areaM2 = toHundredths((Math.PI / 4) * width * FANLIGHT_RISE_M)
        return { kind: 'fanlight', axis, x, y, length: width, side, areaM2 }
      }),
  )
  const roofs = model.roofs.filter(({ storey }) => storey === level)
  return [...fanlights, ...roofs.flatMap((roof) => gableWindows(roof, model))]
}
