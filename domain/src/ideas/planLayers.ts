import {
  drawStorey,
  growRect,
  highGlassOf,
  isCoveredRoom,
  isIndoorRoom,
  type DesignFurniture,
  type DesignModel,
  type DesignRoom,
  type HighGlass,
  type PlanLine,
  type PlanPoint,
  type PlanRect,
  type RoomKind,
} from '../design'

/** An SVG path in metres, which the app and the PDF both draw. */
export interface PlanLayer {
  path: string
  fill?: string
  stroke?: string
  strokeWidth?: number
}

/** A plan is ink on paper in dark mode too, as a printed one is. */
export const PLAN_INKS = {
  paper: '#fbfaf7',
  wall: '#22262b',
  line: '#5c5c68',
  furniture: '#b4b0a8',
  glass: '#3f8fd2',
}

const FLOORS: Partial<Record<RoomKind, string>> = {
  bedroom: '#fbeedd',
  closet: '#fbeedd',
  bathroom: '#e1eefa',
  laundry: '#e1eefa',
  kitchen: '#fdf5d5',
  thai_kitchen: '#fdf5d5',
  carport: '#e9e9ec',
  lawn: '#d5ebc4',
  planting: '#b9dba8',
  pond: '#bfe0ee',
  pool: '#b3e2f2',
  deck: '#ecd9bd',
}

function floorOf(room: DesignRoom): string {
  return (
    FLOORS[room.kind] ??
    (isIndoorRoom(room) ? '#ffffff' : isCoveredRoom(room) ? '#e6f2e4' : '#ecebe7')
  )
}

export function rectPath({ x, y, width, depth }: PlanRect): string {
  return `M${x} ${y}h${width}v${depth}h${-width}Z`
}

function ovalPath({ x, y, width, depth }: PlanRect): string {
  const half = `a${width / 2} ${depth / 2} 0 1 0`
  return `M${x} ${y + depth / 2}${half} ${width} 0${half} ${-width} 0Z`
}

function through(points: PlanPoint[]): string {
  return `M${points.map((point) => point.join(' ')).join('L')}`
}

function linesPath(lines: PlanLine[]): string {
  return lines.map(({ from, to }) => through([from, to])).join('')
}

/** The strip along the back of a piece: its pillows, backrest or cistern. */
function backOf(piece: DesignFurniture, share: number): PlanRect {
  const { x, y, width, depth, faces } = piece
  if (faces === 'front' || faces === 'back')
    return { x, y: faces === 'front' ? y : y + depth * (1 - share), width, depth: depth * share }
  return { x: faces === 'right' ? x : x + width * (1 - share), y, width: width * share, depth }
}

function furniturePath(piece: DesignFurniture): string {
  const inner = (share: number): PlanRect =>
    growRect(piece, -share * Math.min(piece.width, piece.depth))
  switch (piece.kind) {
    case 'plant':
    case 'tree':
      return ovalPath(piece)
    case 'toilet':
      return rectPath(backOf(piece, 0.25)) + ovalPath(inner(0.1))
    case 'basin':
    case 'bathtub':
      return rectPath(piece) + ovalPath(inner(0.15))
    case 'dining_table':
      return rectPath(inner(0.22))
    case 'double_bed':
    case 'single_bed':
    case 'sofa':
    case 'armchair':
    case 'lounger':
    case 'car':
      return rectPath(piece) + rectPath(backOf(piece, 0.24))
    default:
      return rectPath(piece)
  }
}

function arrowPath(points: PlanPoint[]): string {
  const [[fromX, fromY], [x, y]] = points.slice(-2)
  const [dx, dy] = [Math.sign(x - fromX) * 0.16, Math.sign(y - fromY) * 0.16]
  return (
    through(points) +
    through([
      [x - dx - dy, y - dy - dx],
      [x, y],
      [x - dx + dy, y - dy + dx],
    ])
  )
}

/** Dashes just outside the wall, as a plan shows whatever is overhead. */
function overheadLines({ axis, x, y, length, side }: HighGlass): PlanLine[] {
  const out = side === 'front' || side === 'right' ? 0.24 : -0.24
  const dashes = Math.round(length / 0.3)
  const at = (dash: number): PlanPoint => {
    const along = (length * dash) / (dashes - 0.6)
    return axis === 'x' ? [x + along, y + out] : [x + out, y + along]
  }
  return Array.from({ length: dashes }, (_, dash) => ({ from: at(dash), to: at(dash + 0.4) }))
}

/** From the floor up. */
export function planLayers(model: DesignModel, level: number): PlanLayer[] {
  const storey = model.storeys[level]
  const { walls, windows, sliders, doors, stairs } = drawStorey(storey)
  const glazing = linesPath([...windows, ...sliders])
  const swings = doors.map(
    ({ hinge, open, closed, radius, sweep }) =>
      `${through([hinge, open])}A${radius} ${radius} 0 0 ${sweep} ${closed.join(' ')}`,
  )
  const layers: PlanLayer[] = [
    ...storey.rooms.map((room) => ({
      path: rectPath(room),
      fill: floorOf(room),
      stroke: PLAN_INKS.furniture,
      strokeWidth: 0.015,
    })),
    {
      path: storey.furniture.map(furniturePath).join(''),
      stroke: PLAN_INKS.furniture,
      strokeWidth: 0.025,
    },
    {
      path:
        stairs.map(({ treads, path }) => linesPath(treads) + arrowPath(path)).join('') +
        swings.join(''),
      stroke: PLAN_INKS.line,
      strokeWidth: 0.025,
    },
    { path: glazing, stroke: PLAN_INKS.glass, strokeWidth: 0.14 },
    { path: linesPath(windows), stroke: PLAN_INKS.paper, strokeWidth: 0.05 },
    { path: linesPath(sliders), stroke: PLAN_INKS.paper, strokeWidth: 0.09 },
    {
      path: linesPath(highGlassOf(model, level).flatMap(overheadLines)),
      stroke: PLAN_INKS.glass,
      strokeWidth: 0.06,
    },
    {
      path: linesPath(walls.filter(({ outer }) => !outer)),
      stroke: PLAN_INKS.wall,
      strokeWidth: 0.1,
    },
    {
      path: linesPath(walls.filter(({ outer }) => outer)),
      stroke: PLAN_INKS.wall,
      strokeWidth: 0.16,
    },
  ]
  return layers.filter(({ path }) => path)
}
