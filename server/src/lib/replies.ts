import type { Response } from 'express'

/** What a handler returns when its reply is not a plain object. */
export class RawReply {
  constructor(readonly send: (res: Response) => void) {}
}

/** JSON that is already text, such as a page that PostgreSQL put together. */
export function jsonText(text: string | Buffer): RawReply {
  return new RawReply((res) => {
    const bytes = typeof text === 'string' ? Buffer.from(text) : text
    res.setHeader('Content-Type', 'application/json; charset=utf-8')
    res.setHeader('Content-Length', bytes.length)
    res.end(bytes)
  })
}

/** A file to save. Its name may be Thai, and its ending decides the media type. */
export function attachment(name: string, content: Buffer | string): RawReply {
  return new RawReply((res) => res.attachment(name.replace(/[/\\]/g, '-')).send(content))
}
