import { hash, randomUUID } from 'node:crypto'
import { getConfig, signInWithGoogle } from '@saoek/domain'
import type { Endpoint, Language, Profile, ReplyOf, Sent } from '@saoek/domain'
import { TEST_ACCOUNTS } from './accounts'

export interface Answer {
  status: number
  headers: Headers
  /** Parsed JSON, or a Buffer for any other reply. */
  body: ReturnType<typeof JSON.parse>
}

type HeaderMap = Record<string, string>
type Parts<E extends Endpoint> = { [P in 'params' | 'query' | 'body']?: Sent<E, P> }

/** Calls a running server over HTTP. Paths are below `/api`. */
export class Client {
  constructor(
    readonly origin: string,
    readonly token?: string,
    readonly language: Language = 'en',
  ) {}

  /** The same caller, reading another language. */
  in(language: Language): Client {
    return new Client(this.origin, this.token, language)
  }

  /** A string body is sent as it is, and any other but a form as JSON. */
  async send(method: string, path: string, body?: unknown, headers?: HeaderMap): Promise<Answer> {
    const isForm = body instanceof FormData
    const response = await fetch(`${this.origin}/api${path}`, {
      method: method.toUpperCase(),
      body: isForm || typeof body === 'string' ? body : JSON.stringify(body),
      headers: {
        'Accept-Language': this.language,
        ...(this.token && { Authorization: `Bearer ${this.token}` }),
        ...(body !== undefined && !isForm && { 'Content-Type': 'application/json' }),
        ...headers,
      },
    })
    const isJson = response.headers.get('Content-Type')?.includes('json')
    const read = isJson ? await response.json() : Buffer.from(await response.arrayBuffer())
    return { status: response.status, headers: response.headers, body: read }
  }

  get(path: string, query?: object): Promise<Answer> {
    return this.send('get', path + queryString(query))
  }

  post(path: string, body?: unknown, headers?: HeaderMap): Promise<Answer> {
    return this.send('post', path, body, headers)
  }

  put(path: string, body?: unknown): Promise<Answer> {
    return this.send('put', path, body)
  }

  patch(path: string, body?: unknown): Promise<Answer> {
    return this.send('patch', path, body)
  }

  delete(path: string): Promise<Answer> {
    return this.send('delete', path)
  }

  upload(path: string, content: Uint8Array | string, name: string): Promise<Answer> {
    const form = new FormData()
    form.set('file', new Blob([Buffer.from(content)]), name)
    return this.send('post', path, form)
  }

  /** A typed call that throws unless it succeeds with a reply of the declared shape. */
  async call<E extends Endpoint>(endpoint: E, parts: Parts<E> = {}): Promise<ReplyOf<E>> {
    const params: HeaderMap = Object(parts.params)
    const path = endpoint.path.replace(/:(\w+)/g, (_all, name) => encodeURIComponent(params[name]))
    const headers = endpoint.idempotent ? { 'Idempotency-Key': randomUUID() } : undefined
    const target = path + queryString(Object(parts.query))
    const { status, body } = await this.send(endpoint.method, target, parts.body, headers)
    if (status >= 300)
      throw new Error(`${endpoint.method} ${path}: ${status} ${JSON.stringify(body)}`)
    return (endpoint.produces ? body : endpoint.reply.parse(body)) as ReplyOf<E>
  }
}

/** A signed-in caller. */
export class Person extends Client {
  declare readonly token: string
  readonly id: string

  constructor(
    origin: string,
    token: string,
    readonly profile: Profile,
  ) {
    super(origin, token)
    this.id = profile.id
  }
}

function queryString(query: object = {}): string {
  const given = Object.entries(query).filter(([, value]) => value !== undefined)
  return given.length > 0 ? `?${new URLSearchParams(given)}` : ''
}

/** What the app posts to sign in, from the local provider that the server trusts. */
export async function credentialsFor(
  origin: string,
  claims: object,
): Promise<{ idToken: string; nonceSecret: string }> {
  const { issuer } = await new Client(origin).call(getConfig)
  const nonceSecret = randomUUID()
  const response = await fetch(`${issuer}/token`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ nonce: hash('sha256', nonceSecret), ...claims }),
  })
  return { ...((await response.json()) as { idToken: string }), nonceSecret }
}

/** Signs in as the app does, and makes the profile if it is new. */
export async function signInAt(origin: string, email: string): Promise<Person> {
  const known = TEST_ACCOUNTS.find((account) => account.email === email)
  const { displayName, phone } = known ?? { displayName: email.split('@')[0], phone: '0891234567' }
  const body = { ...(await credentialsFor(origin, { email })), displayName, phone }
  const { token, profile } = await new Client(origin).call(signInWithGoogle, { body })
  return new Person(origin, token, profile)
}
