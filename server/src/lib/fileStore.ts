import { createHmac, timingSafeEqual } from 'node:crypto'
import { rm } from 'node:fs/promises'
import { join } from 'node:path'

// A link stays the same within a window, so that it caches, and lives one window longer.
const LINK_WINDOW_SECONDS = 450

/** Where uploads lie on disk, and the links that reach them. */
export class FileStore {
  readonly publicDir: string

  constructor(
    private readonly dataDir: string,
    private readonly secret: string,
  ) {
    this.publicDir = join(dataDir, 'uploads', 'public')
  }

  pathOf(id: string, isPublic: boolean): string {
    return isPublic
      ? join(this.publicDir, `${id}.jpg`)
      : join(this.dataDir, 'uploads', 'private', id.slice(0, 2), id)
  }

  /** The folder for the derived widths of one picture. */
  cacheDirOf(folder: string, file: string): string {
    return join(this.dataDir, 'cache', folder, file)
  }

  async removePrivate(id: string): Promise<void> {
    await rm(this.pathOf(id, false), { force: true })
    await rm(this.cacheDirOf('private', id), { force: true, recursive: true })
  }

  linkTo(id: string, isPublic: boolean): string {
    if (isPublic) return `/pictures/uploads/${id}.jpg`
    const expires = (Math.floor(Date.now() / 1000 / LINK_WINDOW_SECONDS) + 2) * LINK_WINDOW_SECONDS
    return `/files/${id}?expires=${expires}&signature=${this.sign(id, expires).toString('hex')}`
  }

  admits(id: string, expires: number, signature: string): boolean {
    const signed = timingSafeEqual(this.sign(id, expires), Buffer.from(signature, 'hex'))
    return signed && expires * 1000 > Date.now()
  }

  private sign(id: string, expires: number): Buffer {
    return createHmac('sha256', this.secret).update(`${id} ${expires}`).digest()
  }
}
