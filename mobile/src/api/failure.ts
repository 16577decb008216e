import { ErrorReply } from '@saoek/domain'
import { wordsNow } from '../i18n'

/** Every failed call. `message` is fit to show, and `status` is 0 when no answer came. */
export class ApiFailure extends Error {
  readonly status: number
  readonly code: string
  readonly fields: Record<string, string>
  /** The whole reply, for refusals that carry more. */
  readonly reply: unknown

  constructor(status: number, reply?: unknown) {
    const refusal = ErrorReply.safeParse(reply).data
    const words = wordsNow('common')
    super(refusal?.message ?? (status ? words.unexpected : words.unreachable))
    this.status = status
    this.code = refusal?.code ?? (status ? 'unexpected' : 'unreachable')
    this.fields = refusal?.fields ?? {}
    this.reply = reply
  }
}

/** The server understood and said no, so sending the same again will not help. */
export function isRefusal(error: unknown): error is ApiFailure {
  return error instanceof ApiFailure && [400, 403, 404, 409, 413, 422].includes(error.status)
}

export function messageOf(error: unknown): string {
  return error instanceof ApiFailure ? error.message : wordsNow('common').unexpected
}
