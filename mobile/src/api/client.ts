import type { Endpoint, ReplyOf, Sent } from '@saoek/domain'
import { create, isCancel } from 'axios'
import { noteAnswer, noteSilence } from '../lib/connection'
import { ORIGIN } from '../lib/origin'
import { usePreferences } from '../store/preferences'
import { useSession } from '../store/session'
import { ApiFailure } from './failure'

export interface CallOptions<E extends Endpoint> {
  params?: Sent<E, 'params'>
  query?: Sent<E, 'query'>
  body?: Sent<E, 'body'>
  idempotencyKey?: string
  signal?: AbortSignal
  timeoutMs?: number
}

const READ_TIMEOUT_MS = 10_000
const WRITE_TIMEOUT_MS = 30_000
const GATEWAY_FAILURES = [502, 503, 504]

const http = create({ validateStatus: null })

export function addressOf<E extends Endpoint>(endpoint: E, options: CallOptions<E> = {}): string {
  const params = (options.params ?? {}) as Record<string, string>
  const path = endpoint.path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(params[name]),
  )
  // An array becomes "a,b,c", which is how the server reads lists.
  const given = Object.entries(options.query ?? {})
    .map(([name, value]) => [name, String(value ?? '')])
    .filter(([, value]) => value !== '')
  return `${ORIGIN}/api${path}${given.length ? `?${new URLSearchParams(given)}` : ''}`
}

export function requestHeaders(): Record<string, string> {
  const { token } = useSession.getState()
  return {
    'Accept-Language': usePreferences.getState().language,
    ...(token && { Authorization: `Bearer ${token}` }),
  }
}

/** Gives the body of a success and throws every failure in one shape, whatever carried the call. */
export async function settle<T>(exchange: Promise<{ status: number; data: unknown }>): Promise<T> {
  const { token } = useSession.getState()
  const { status, data } = await exchange.catch((error: unknown) => {
    if (isCancel(error)) throw error
    return { status: 0, data: undefined }
  })
  if (status === 0 || GATEWAY_FAILURES.includes(status)) {
    noteSilence()
    throw new ApiFailure(0)
  }
  noteAnswer()
  if (status < 300) return data as T
  // A late answer to the last session's call must not end this one.
  if (status === 401 && token === useSession.getState().token) useSession.setState({ token: null })
  throw new ApiFailure(status, data)
}

export function call<E extends Endpoint>(
  endpoint: E,
  options: CallOptions<E> = {},
): Promise<ReplyOf<E>> {
  const { body, idempotencyKey, signal, timeoutMs } = options
  return settle(
    http.request({
      method: endpoint.method,
      url: addressOf(endpoint, options),
      data: body,
      headers: { ...requestHeaders(), 'Idempotency-Key': idempotencyKey },
      timeout: timeoutMs ?? (endpoint.method === 'get' ? READ_TIMEOUT_MS : WRITE_TIMEOUT_MS),
      signal,
    }),
  )
}
