import type { DesignModel } from '@saoek/domain'
import { cheapest, times } from '../../kit/lists'
import type { Scene } from '../../kit/scene'
import { shareInSight } from '../../kit/sightline'
import type { Vector } from '../../kit/vector'

/** A cover shows at least this share of the front door. A post or a rail may cross the rest. */
export const LEAST_DOOR_IN_SIGHT = 0.4

/** In radians, toward the preferred side. The dusk view already stands near -0.27. */
const OTHER_ANGLES = [0.42, 0.34, 0.26, 0.18, 0.1, -0.1, -0.18, -0.26, -0.34, -0.42]
const [COLUMNS, ROWS] = [5, 4]
/** Just clear of the leaf's handle. */
const PROUD_M = 0.1

/** The share of the front door that shows from `eye`, or all of it where there is none to hide. */
export function frontDoorInSight(scene: Scene, model: DesignModel, eye: Vector): number {
  const door = model.storeys[0].openings.find(({ kind }) => kind === 'entrance')
  if (!door) return 1
  const points = times(COLUMNS * ROWS, (index): Vector => [
    door.x + (door.width * ((index % COLUMNS) + 0.5)) / COLUMNS,
    model.floorHeight + (door.head * (Math.floor(index / COLUMNS) + 0.5)) / ROWS,
    door.y + PROUD_M,
  ])
  return shareInSight(scene, eye, points)
}

/** The preferred angle, unless it hides the door. Then the clearest, and of those the most oblique. */
export function angleShowingDoor(preferred: number, inSight: (angle: number) => number): number {
  if (inSight(preferred) >= LEAST_DOOR_IN_SIGHT) return preferred
  const hand = Math.sign(preferred)
  const best = cheapest(
    OTHER_ANGLES,
    (angle) => -Math.min(0.8, inSight(hand * angle)) - Math.abs(angle) / 2 - (angle > 0 ? 0.1 : 0),
  )
  return best === undefined ? preferred : hand * best
}
