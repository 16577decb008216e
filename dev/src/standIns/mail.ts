import { once } from 'node:events'
import { mkdir, writeFile } from 'node:fs/promises'
import type { AddressInfo } from 'node:net'
import { join } from 'node:path'
import { text } from 'node:stream/consumers'
import { SMTPServer } from 'smtp-server'

export interface MailCatcher {
  url: string
  stop(): Promise<void>
}

/** A real SMTP listener that keeps each message in `folder` as an .eml file. */
export async function startMailCatcher(folder: string, port = 0): Promise<MailCatcher> {
  await mkdir(folder, { recursive: true })
  let received = 0
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, _session, done): void {
      const file = join(folder, `${Date.now()}-${++received}.eml`)
      text(stream)
        .then((message) => writeFile(file, message))
        .then(() => done(), done)
    },
  })
  // A sender that is killed resets its connection.
  smtp.on('error', () => {})
  const listener = smtp.listen(port, '127.0.0.1')
  await once(listener, 'listening')
  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    stop: () => new Promise((closed) => smtp.close(closed)),
  }
}
