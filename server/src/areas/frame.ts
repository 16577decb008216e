import type { Area, Backend } from '../lib/backend'
import { forgetOldKeys } from '../lib/idempotency'
import { deleteExpiredSessions } from '../models/sessions'
import { accountRoutes } from '../routes/accounts'
import { uploadRoutes } from '../routes/files'
import { notificationRoutes } from '../routes/notifications'
import { removeOwnerlessFiles } from '../services/files'

async function tidyUp(backend: Backend): Promise<void> {
  const { db, live } = backend
  await deleteExpiredSessions(db)
  await live.dropExpired()
  await forgetOldKeys(db)
  await removeOwnerlessFiles(backend)
  // The embedded database has no background workers to do these.
  if (db.embedded) for (const chore of ['VACUUM ANALYZE', 'CHECKPOINT']) await db.query(chore)
}

export const frameArea: Area = {
  routes: [accountRoutes, notificationRoutes, uploadRoutes],
  timed: [{ name: 'tidying up', everySeconds: 600, run: tidyUp }],
}
