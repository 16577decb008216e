import { pino, destination, type DestinationStream, type Logger } from 'pino'

export type Log = Logger

const CARD_LIKE = /\b(?:\d[ -]?){12,18}\d\b/g

/** An error's own fields can hold rows or a whole request, so only its code and stack are kept. */
function describeError(error: unknown): object {
  const { stack = String(error), code } = Object(error) as NodeJS.ErrnoException
  return { code, stack: stack.replace(CARD_LIKE, '[digits]') }
}

export function createLog(level: string, stream?: DestinationStream): Log {
  return pino(
    { level, base: undefined, serializers: { err: describeError } },
    stream ?? destination({ sync: false, minLength: 4096, periodicFlush: 250 }),
  )
}
