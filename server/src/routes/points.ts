import { listPoints } from '@saoek/domain'
import type { Router } from 'express'
import type { Backend } from '../lib/backend'
import { serve } from '../lib/serve'
import { pageOfPoints } from '../models/points'

export function pointsRoutes(router: Router, { db }: Backend): void {
  serve(router, listPoints, ({ account, query }) => pageOfPoints(db, account.id, query))
}
