import type { Backend } from '../lib/backend'
import { findProfile } from '../models/accounts'
import { deleteAccountRow, findPrivateFileIds, readPersonalRows } from '../models/personalData'
import { deleteSessions } from '../models/sessions'
import { linkFiles, removeOwnerlessFiles } from './files'
import { requireNoOpenOrders } from './orderMoves'
import { assignWaitingThreads } from './threads'

export async function gatherPersonalData(
  backend: Backend,
  userId: string,
): Promise<Record<string, unknown>> {
  const { db, settings } = backend
  const files = await linkFiles(backend, await findPrivateFileIds(db, userId))
  return {
    profile: await findProfile(db, userId),
    files: files.map(({ id, name, url }) => ({ id, name, url: settings.PUBLIC_ORIGIN + url })),
    ...(await readPersonalRows(db, userId)),
  }
}

export async function eraseAccount(backend: Backend, userId: string): Promise<void> {
  await backend.db.transaction(async (tx) => {
    await requireNoOpenOrders(tx, userId)
    const sessions = await deleteSessions(tx, userId)
    tx.afterCommit(() => backend.live.endSessions(sessions))
    await deleteAccountRow(tx, userId)
    await assignWaitingThreads(tx)
  })
  await removeOwnerlessFiles(backend)
}
