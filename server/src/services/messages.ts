import { CHAT_EVENTS, totalOfLines, type ChatMessage } from '@saoek/domain'
import { PLANNING_WORDS, refusePlanning } from '../i18n/planning'
import type { Acting } from '../lib/acting'
import {
  findSentMessage,
  insertMessage,
  type MessageRow,
  type NewMessage,
} from '../models/messages'
import { attachFiles } from './attachments'
import { linkFiles, type FileAccess } from './files'
import { notify } from './notify'
import { requireThread } from './threads'

const PREVIEW_LENGTH = 140

export async function asChatMessages(
  access: FileAccess,
  rows: MessageRow[],
): Promise<ChatMessage[]> {
  const photos = await linkFiles(
    access,
    rows.flatMap(({ photoId }) => photoId ?? []),
  )
  return rows.map(({ photoId, lines, ...message }) => ({
    ...message,
    photo: photos.find(({ id }) => id === photoId) ?? null,
    estimate: lines && {
      id: message.id,
      threadId: message.threadId,
      lines,
      totalTHB: totalOfLines(lines),
      createdBy: message.senderId,
    },
  }))
}

export async function postMessage(acting: Acting, sent: NewMessage): Promise<ChatMessage> {
  const { db, account } = acting
  const thread = await requireThread(db, account, sent.threadId, true)
  const earlier = await findSentMessage(db, account.id, sent)
  if (earlier) return (await asChatMessages(acting, [earlier]))[0]

  const fromOwner = account.id === thread.userId
  if (thread.status === 'closed') throw refusePlanning(422, 'thread_closed')
  if ((!fromOwner || sent.lines) && thread.advisorId !== account.id)
    throw refusePlanning(422, 'thread_not_taken')
  if (sent.photoId) {
    const [file] = await attachFiles(acting, {
      ids: [sent.photoId],
      field: 'photoId',
      uploaderId: account.id,
      ownerId: thread.userId,
    })
    if (!file.thumbhash) throw refusePlanning(422, 'not_a_photo').at('photoId')
  }

  const kind = sent.lines ? 'estimate' : sent.text ? 'text' : 'photo'
  const preview = [...sent.text].slice(0, PREVIEW_LENGTH).join('')
  const [message] = await asChatMessages(acting, [
    await insertMessage(db, account.id, sent, { kind, text: preview }),
  ])
  const event = sent.lines ? CHAT_EVENTS.estimate : CHAT_EVENTS.message
  const readerId = fromOwner ? thread.advisorId : thread.userId
  if (readerId) {
    db.tell(readerId, event, message)
    await notify(db, {
      userId: readerId,
      type: 'chat',
      targetType: 'thread',
      targetId: thread.id,
      text: (language) => ({
        title: (fromOwner ? thread.userName : thread.advisorName) ?? '',
        body: kind === 'text' ? preview : PLANNING_WORDS[language].chat[kind],
      }),
    })
  }
  db.tell(account.id, event, message)
  return message
}
