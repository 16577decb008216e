// The triangular end of a roof, drawn from X = 0 to its span, facing +Z.
import { gablePane } from '@saoek/domain'
import { material } from '../../kit/material'
import { STOCK } from '../../kit/palette'
import { add, mix, TAU, type Vector } from '../../kit/vector'
import { border } from '../frames'
import type { Roofer } from './slopes'

export interface GableEnd {
  run: number
  gradient: number
  /** How far the wall stands behind the verge. */
  setback: number
  /** The height of the wall's top, below the eaves if negative. */
  foot: number
  infill: 'sunburst' | 'glass' | 'vent'
  isLit: boolean
}

const DARK_GLASS = material('#6f7f88', { metal: 1, rough: 0 })
const LIT_GLASS = material('#ffffff', { emit: [0.85, 0.5, 0.22] })

/** One horn of the crossed, carved finial on a Lanna gable. */
function kalae({ mesh, facade }: Roofer, apex: Vector, hand: number, gradient: number): void {
  let at = apex
  for (let joint = 0; joint < 8; joint++) {
    const angle = Math.atan(gradient) + joint * joint * 0.012 - 0.1
    const next = add(at, [hand * Math.cos(angle), Math.sin(angle), 0], 0.13)
    mesh.beam(facade.roofTrim, at, mix(at, next, 1.1), 0.045, 0.19 - joint * 0.019)
    if (joint > 1)
      mesh.prism(
        facade.roofTrim,
        [at, next, add(next, [hand * 0.22, -0.02, 0], 1.1 - joint * 0.07)],
        [0, 0, 0.02],
      )
    at = next
  }
}

function sunburstBoards({ mesh }: Roofer, { run, gradient, setback }: GableEnd): void {
  for (let ray = 0; ray <= 18; ray++) {
    const out: Vector = [Math.cos((ray * TAU) / 36) + 1e-3, Math.sin((ray * TAU) / 36), 0]
    const reach = (run * gradient - 0.45) / (out[1] + gradient * Math.abs(out[0]))
    const hub: Vector = [run, 0.35, 0.03 - setback]
    mesh.beam(STOCK.teak, add(hub, out, 0.2), add(hub, out, reach), 0.07, 0.07)
  }
}

function gableWindow({ mesh, facade }: Roofer, { run, gradient, setback, isLit }: GableEnd): void {
  const pane = gablePane(run, gradient)
  if (!pane) return
  const { halfWidth: half, sill, headAt } = pane
  const z = 0.02 - setback
  const under = (offset: number): Vector => [run + offset, headAt(offset), z]
  const outline: Vector[] = [
    [run - half, sill, z],
    [run + half, sill, z],
    under(half),
    under(0),
    under(-half),
  ]
  mesh.face(isLit ? LIT_GLASS : DARK_GLASS, outline)
  outline.forEach((corner, i) =>
    mesh.beam(facade.frame, corner, outline[(i + 1) % outline.length], 0.07, 0.07),
  )
  for (const offset of [-half / 3, half / 3])
    mesh.beam(facade.frame, [run + offset, sill, z], under(offset), 0.05, 0.05)
}

function vent({ mesh, facade }: Roofer, { run, gradient, setback }: GableEnd): void {
  const corner: Vector = [run - 0.3, run * gradient * 0.38, -setback]
  if (run * gradient < 1.5) return
  mesh.box(STOCK.charcoal, corner, [0.6, 0.6, 0.015])
  border(mesh, facade.trim, add(corner, [-0.05, -0.05, 0]), [0.7, 0.7, 0.05], 0.07)
  for (let y = 0.07; y < 0.55; y += 0.11)
    mesh.box(facade.trim, add(corner, [0, y, 0]), [0.6, 0.06, 0.035])
}

const INFILLS = { sunburst: sunburstBoards, glass: gableWindow, vent }

export function drawGableEnd(roofer: Roofer, end: GableEnd): void {
  const { mesh, facade } = roofer
  const { run, gradient, setback, foot } = end
  const rise = run * gradient
  const inset = Math.max(0, foot / gradient)
  const shoulder = Math.max(foot + 0.001, 0)
  mesh.face(facade.gable, [
    [inset, foot, -setback],
    [2 * run - inset, foot, -setback],
    [2 * run - inset, shoulder, -setback],
    [run, rise, -setback],
    [inset, shoulder, -setback],
  ])
  for (const hand of [-1, 1]) {
    const z = 0.03 + hand * 0.012
    mesh.beam(
      facade.roofTrim,
      [run + hand * (run + 0.05), -0.07, z],
      [run - hand * 0.05, rise + 0.01, z],
      0.05,
      0.24,
    )
    if (facade.details.includes('kalae')) kalae(roofer, [run, rise, z], hand, gradient)
  }
  INFILLS[end.infill](roofer, end)
}
