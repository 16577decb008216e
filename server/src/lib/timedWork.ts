import { setTimeout as sleep } from 'node:timers/promises'
import type { Backend } from './backend'

/** Runs on every server, so `run` claims its rows with FOR UPDATE SKIP LOCKED. */
export interface TimedWork {
  name: string
  everySeconds: number
  run(backend: Backend): Promise<unknown>
}

/** Each piece runs at once, to catch up after a stop. The result stops them all and waits. */
export function startTimedWork(backend: Backend, pieces: TimedWork[]): () => Promise<void> {
  const running = pieces.map((piece) => {
    const stopper = new AbortController()
    return { stopper, done: repeat(backend, piece, stopper.signal) }
  })
  return async () => {
    for (const { stopper } of running) stopper.abort()
    await Promise.all(running.map(({ done }) => done))
  }
}

async function repeat(backend: Backend, piece: TimedWork, signal: AbortSignal): Promise<void> {
  while (!signal.aborted) {
    await piece.run(backend).catch((err) => backend.log.error({ err }, `${piece.name} failed`))
    await sleep(piece.everySeconds * 1000, undefined, { signal }).catch(() => {})
  }
}
