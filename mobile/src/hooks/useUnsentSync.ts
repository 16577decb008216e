import { useEffect } from 'react'
import { useOnline } from '../lib/connection'
import { unsentNow, useUnsent } from '../store/unsent'
import { sendPlan } from './budget'
import { advanceMessage } from './outbox'

const RETRY_MS = 5000

/** Sends a queue one item at a time, in order, and stops at a failure until it is called again. */
function drainer<T>(next: () => T | undefined, send: (item: T) => Promise<void>): () => void {
  let running = false
  async function drain(): Promise<void> {
    running = true
    try {
      for (let item = next(); item; item = next()) await send(item)
    } finally {
      running = false
    }
  }
  return () => running || drain().catch(() => undefined)
}

const sendPlans = drainer(() => unsentNow().plans.find(({ refusal }) => !refusal), sendPlan)
const sendMessages = drainer(
  () => unsentNow().messages.find(({ refusal }) => !refusal),
  advanceMessage,
)

function sendAll(): void {
  sendPlans()
  sendMessages()
}

export function useUnsentSync(): void {
  const online = useOnline()
  const unsent = useUnsent()
  useEffect(() => {
    if (!online) return
    sendAll()
    const retry = setInterval(sendAll, RETRY_MS)
    return () => clearInterval(retry)
  }, [online, unsent])
}
