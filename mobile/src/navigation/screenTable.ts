import type { Role } from '@saoek/domain'
import type { ReactNode } from 'react'

export interface ScreenEntry {
  component: (props: never) => ReactNode
  /** Its URL, with `:name` parameters. Other parameters go in the query, as strings. */
  path: string
  /** Left out, every role has the screen. */
  roles?: Role[]
}

export type ScreenTable<Params> = Record<keyof Params, ScreenEntry>
