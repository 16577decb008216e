import { expect, it } from 'vitest'
import { material } from './material'
import { Mesh } from './mesh'
import { Scene } from './scene'
import { shareInSight } from './sightline'
import { DAY } from './skies'

const skin = material('#ffffff')
const eye = [0, 1, 10]
const row = [-3, -1, 1, 3].map((x) => [x, 1, 0])

it('hides what lies behind a wall, but not behind glass or before a wall', () => {
  const scene = new Scene(DAY)
  scene.box(skin, [-9, 0, -1], [18, 3, 0.1])
  scene.clear.box(skin, [-9, 0, 3], [18, 3, 0.1])
  expect(shareInSight(scene, eye, row)).toBe(1)
  scene.box(skin, [0, 0, 5], [9, 3, 0.1])
  expect(shareInSight(scene, eye, row)).toBe(0.5)
})

it('follows a placed mesh through its turn and scale', () => {
  const board = new Mesh()
  board.box(skin, [0, 0, 0], [0.05, 0.6, 1])
  const scene = new Scene(DAY)
  // Turned a quarter and doubled, it spans x from 1 to 3.
  scene.place(board, [1, 0, 5], 2, Math.PI / 2)
  expect(row.map((point) => shareInSight(scene, eye, [point]))).toEqual([1, 1, 1, 0])
})
