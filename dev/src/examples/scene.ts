import { randomUUID } from 'node:crypto'
import type { Role } from '@saoek/domain'
import sharp from 'sharp'
import type { Answer, Person } from '../client'

/** What a shop already holds: its staff, some materials on sale and an idea with a model. */
export interface Stage extends Record<Exclude<Role, 'homeowner'>, Person> {
  productIds: string[]
  ideaId: string
}

export type Scene = Stage & { owner: Person }

export interface ExampleCall {
  /** The path's one parameter. */
  id?: string
  query?: Record<string, unknown>
  body?: object
  file?: { name: string; content: Buffer | string }
}

/** By "METHOD path". Each makes whatever its call needs in order to succeed. */
export type Examples = Record<string, (scene: Scene) => ExampleCall | Promise<ExampleCall>>

export const PHOTO = await sharp({
  create: { width: 800, height: 600, channels: 3, background: 'teal' },
})
  .jpeg()
  .toBuffer()

/** The id of what a call made. */
export async function made(call: Promise<Answer>): Promise<string> {
  const { status, body } = await call
  if (status >= 300) throw new Error(`${status} ${JSON.stringify(body)}`)
  return body.id
}

export function photoOf(person: Person, purpose = 'photo'): Promise<string> {
  return made(person.upload(`/uploads?purpose=${purpose}`, PHOTO, 'site.jpg'))
}

export function newProduct(): object {
  return {
    sku: randomUUID(),
    kind: 'material',
    category: 'cement',
    nameEn: 'Cement',
    unit: 'bag',
    priceTHB: '100.00',
    stock: 1_000_000,
    specs: { colour: 'grey' },
  }
}

export async function setStage(signIn: (role: Role) => Promise<Person>): Promise<Stage> {
  const [ops, advisor, designer] = [
    await signIn('ops'),
    await signIn('advisor'),
    await signIn('designer'),
  ]
  const productIds = [
    await made(ops.post('/ops/products', newProduct())),
    await made(ops.post('/ops/products', newProduct())),
  ]
  const ideaId = (await ops.get('/ideas', { category: 'house' })).body.items[0].id
  return { ops, advisor, designer, productIds, ideaId }
}

/** An example for a record that `make` provides. */
export function on(
  make: (scene: Scene) => string | Promise<string>,
  body?: object,
  query?: ExampleCall['query'],
): Examples[string] {
  return async (scene) => ({ id: await make(scene), body, query })
}
