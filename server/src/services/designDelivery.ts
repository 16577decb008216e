import { takesDeliverables, type DesignRequest } from '@saoek/domain'
import { refusePlanning } from '../i18n/planning'
import type { Acting } from '../lib/acting'
import { attachFiles } from './attachments'
import { lockQueuedRequest, reviseDesignRequest, withDesignFiles } from './designRequests'
import { deliverWork } from './orderMoves'

export async function deliverDesignFiles(
  acting: Acting,
  id: string,
  fileIds: string[],
): Promise<DesignRequest> {
  const row = await lockQueuedRequest(acting, id)
  if (!takesDeliverables(row.status) || !row.orderId) throw refusePlanning(422, 'design_not_paid')
  const ids = fileIds.filter((fileId) => !row.deliverableIds.includes(fileId))
  await attachFiles(acting, {
    ids,
    field: 'fileIds',
    uploaderId: acting.account.id,
    ownerId: row.userId,
  })
  const delivered = await reviseDesignRequest(acting.db, row, {
    status: 'delivered',
    designerId: acting.account.id,
    deliverableIds: [...row.deliverableIds, ...ids],
  })
  await deliverWork(acting.db, row.orderId)
  return withDesignFiles(acting, delivered)
}
