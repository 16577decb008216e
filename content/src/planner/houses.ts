// Draw, check and reject, until a plan meets its brief.
import {
  designFacts,
  rectAround,
  type DesignModel,
  type DesignStorey,
  type PlanSide,
} from '@saoek/domain'
import { cheapest } from '../kit/lists'
import { pick, type Random } from '../kit/random'
import type { Brief } from './briefs'
import { accessFault, furnitureFault, layoutFault } from './checks'
import { placeDoors } from './doors'
import { draftRoom, GRID_M, nameRooms, type Draft } from './draft'
import { FAMILIES } from './families'
import { furnish } from './furnishing'
import { placeRoofs } from './roofing'
import { planSignature } from './signature'
import { STYLE_RULES } from './styleRules'
import { addFanlights, placeWindows } from './windows'

const MOST_DRAWS = 40_000
/** Plans to choose from for the smallest house. Larger ones are rarer, and get fewer. */
const SHORTLIST = 24
const STILTS_M = 2.3
const RISER_M = 0.18
const MIRRORED: Partial<Record<PlanSide, PlanSide>> = { left: 'right', right: 'left' }

interface Candidate {
  draft: Draft
  model: DesignModel
  signature: string
}

/** Adds the steps of a raised floor, and moves the plan to the origin, mirrored or not. */
function settle([ground, ...upper]: Draft, floorHeight: number, mirrored: boolean): Draft {
  const steps = ground
    .filter(({ kind }) => kind === 'porch' && floorHeight >= 0.9)
    .map(({ x, y, width, depth }) => {
      const inset = Math.max(0, Math.floor((width - 1.5) / 2 / GRID_M)) * GRID_M
      return draftRoom('steps', 'steps', [
        x + inset,
        y + depth,
        width - 2 * inset,
        Math.floor(floorHeight / RISER_M) * GRID_M,
      ])
    })
  const draft = [[...ground, ...steps], ...upper]
  const bounds = rectAround(draft.flat())
  return draft.map((rooms) =>
    rooms.map((room) => ({
      kind: room.kind,
      wing: room.wing,
      width: room.width,
      depth: room.depth,
      x: mirrored ? bounds.x + bounds.width - room.x - room.width : room.x - bounds.x,
      y: room.y - bounds.y,
      climbs: room.climbs && mirrored ? (MIRRORED[room.climbs] ?? room.climbs) : room.climbs,
    })),
  )
}

/** One attempt: a plan that keeps every rule, or the first rule that it breaks. */
function attempt(
  random: Random,
  brief: Brief,
  floorHeight: number,
  taken: Set<string>,
): Candidate | string {
  const drawn = FAMILIES[brief.family](random, brief)
  if (drawn.flat().filter(({ kind }) => kind === 'bedroom').length !== brief.bedrooms)
    return 'wrong number of bedrooms'
  const draft = settle(drawn, floorHeight, random() < 0.5)
  const { levels, ensuites } = nameRooms(draft)
  const misdrawn = layoutFault(levels)
  if (misdrawn) return misdrawn
  const signature = planSignature(levels)
  if (taken.has(signature)) return 'repeated plan'

  const { glazing } = STYLE_RULES[brief.style]
  const storeys = levels.map((rooms, level): DesignStorey => {
    const doors = placeDoors(rooms, {
      ensuites,
      glazing,
      hasBackDoor: level === 0 && floorHeight < 0.9,
    })
    const openings = addFanlights([...doors, ...placeWindows(rooms, doors, glazing)], glazing)
    return { rooms, openings, furniture: [] }
  })
  const cutOff = accessFault(storeys)
  if (cutOff) return cutOff
  for (const storey of storeys) storey.furniture = furnish(storey.rooms, storey.openings)
  const model: DesignModel = {
    scope: 'building',
    floorHeight,
    storeyHeight: 3.2,
    ceilingHeight: 2.75,
    storeys,
    roofs: [],
  }
  return furnitureFault(storeys) ?? { draft, model, signature }
}

/** How far a plan is from the size that its brief suggests, less how unlike its siblings it is. */
function drawback(model: DesignModel, targetM2: number, siblings: DesignModel[]): number {
  const own = designFacts(model)
  const distances = siblings
    .map(designFacts)
    .map(
      (other) =>
        Math.abs(own.widthM - other.widthM) +
        Math.abs(own.depthM - other.depthM) +
        4 * Math.abs(own.storeys - other.storeys),
    )
  return (
    (20 * Math.abs(own.areaM2 - targetM2)) / targetM2 +
    Math.max(0, own.widthM - 11) / 2 +
    Math.max(0, own.depthM - 15) -
    Math.min(3, ...distances)
  )
}

/** A house for the brief whose signature is not yet in `taken`, to which it is then added. */
export function planHouse(
  random: Random,
  brief: Brief,
  siblings: DesignModel[],
  taken: Set<string>,
): DesignModel {
  const rules = STYLE_RULES[brief.style]
  const floorHeight = brief.onStilts
    ? STILTS_M
    : brief.family === 'narrow' && brief.cars
      ? 0.3
      : pick(random, rules.floorHeights)
  const shortlist: Candidate[] = []
  const faults: Record<string, number> = {}
  for (
    let draws = 0;
    draws < MOST_DRAWS && shortlist.length < SHORTLIST / brief.bedrooms / brief.storeys ** 2;
    draws++
  ) {
    const result = attempt(random, brief, floorHeight, taken)
    if (typeof result === 'string') faults[result] = (faults[result] ?? 0) + 1
    else shortlist.push(result)
  }
  const targetM2 =
    random(0.8, 1.25) *
    (4 + brief.bedrooms * (brief.bedrooms > 4 ? 50 : 33) + (brief.storeys - 1) * 45)
  const best = cheapest(shortlist, ({ model }) => drawback(model, targetM2, siblings))
  if (!best) throw new Error(`No plan meets ${JSON.stringify(brief)}: ${JSON.stringify(faults)}`)
  taken.add(best.signature)
  return { ...best.model, roofs: placeRoofs(best.draft, rules, floorHeight) }
}
