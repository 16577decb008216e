import type { Role } from '@saoek/domain'
import type { Backend } from '@saoek/server/lib/backend'
import type { Person } from '../client'

export interface SampleContext {
  backend: Backend
  /** The test account of that role, calling the running server over HTTP. */
  signIn(role: Role): Promise<Person>
}
