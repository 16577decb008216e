import { CHAT_EVENTS, Language, OutgoingMessage, type SendReceipt } from '@saoek/domain'
import { refuse } from '../i18n/frame'
import type { Backend } from '../lib/backend'
import type { LiveSocket } from '../lib/live'
import { Refusal } from '../lib/refusal'
import { parseInput } from '../lib/serve'
import { postMessage } from '../services/messages'

const MOST_QUEUED = 100

export function chatEvents(socket: LiveSocket, { db, files, log }: Backend): void {
  const language = Language.catch('en').parse(socket.handshake.auth.language)
  const refused = (refusal: Refusal): SendReceipt => ({
    status: refusal.status,
    error: refusal.reply(language),
  })

  async function receive(payload: unknown): Promise<SendReceipt> {
    try {
      const sent = parseInput(OutgoingMessage, payload)
      const { account } = socket.data
      return {
        message: await db.transaction((tx) =>
          postMessage({ db: tx, files, account, language }, sent),
        ),
      }
    } catch (err) {
      if (err instanceof Refusal) return refused(err)
      log.error({ err }, 'message not stored')
      return refused(refuse(500, 'server_error'))
    }
  }

  // One after another, so that messages sent in a burst are numbered in the order sent.
  let last: Promise<unknown> = Promise.resolve()
  let queued = 0
  socket.on(CHAT_EVENTS.send, (payload: unknown, acknowledge: unknown) => {
    const reply = (receipt: SendReceipt): void =>
      void (typeof acknowledge === 'function' && acknowledge(receipt))
    if (queued >= MOST_QUEUED) return reply(refused(refuse(429, 'too_many_requests')))
    queued++
    last = last
      .then(() => receive(payload))
      .then(reply)
      .finally(() => queued--)
  })
}
