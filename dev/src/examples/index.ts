import type { Endpoint } from '@saoek/domain'
import type { Answer, Person } from '../client'
import { BROWSING_EXAMPLES } from './browsing'
import { PLANNING_EXAMPLES } from './planning'
import type { ExampleCall, Examples, Scene } from './scene'
import { SHOPPING_EXAMPLES } from './shopping'

export { setStage, type ExampleCall, type Stage } from './scene'

export type ReadyCall = ExampleCall & { endpoint: Endpoint; caller: Person }

const EXAMPLES: Partial<Examples> = {
  ...BROWSING_EXAMPLES,
  ...SHOPPING_EXAMPLES,
  ...PLANNING_EXAMPLES,
}

export function nameOf({ method, path }: Endpoint): string {
  return `${method.toUpperCase()} ${path}`
}

/** A call to the route that will succeed. One that needs no input has no entry in the tables. */
export async function prepareCall(endpoint: Endpoint, scene: Scene): Promise<ReadyCall> {
  const [role] = typeof endpoint.access === 'string' ? (['homeowner'] as const) : endpoint.access
  const caller = role === 'homeowner' ? scene.owner : scene[role]
  return { endpoint, caller, ...(await EXAMPLES[nameOf(endpoint)]?.(scene)) }
}

export function pathOf({ endpoint, id = 'none', query = {} }: ReadyCall): string {
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    [value].flat().map((one) => [name, String(one)]),
  )
  const path = endpoint.path.replace(/:\w+/, () => encodeURIComponent(id.toWellFormed()))
  return `${path}?${new URLSearchParams(pairs as [string, string][])}`
}

/** `text`, if given, is sent in place of the body. */
export function sendCall(call: ReadyCall, text?: string): Promise<Answer> {
  const { caller, endpoint, file, body } = call
  return file
    ? caller.upload(pathOf(call), file.content, file.name)
    : caller.send(endpoint.method, pathOf(call), text ?? body)
}
