import { existsSync } from 'node:fs'
import { join } from 'node:path'
import { Id, LIMITS, PICTURE_WIDTHS, uploadFile } from '@saoek/domain'
import type { IRouter, Request, Response, Router } from 'express'
import { z } from 'zod'
import { refuseFile } from '../i18n/files'
import { refuse } from '../i18n/frame'
import type { Backend } from '../lib/backend'
import { pictureAtWidth } from '../lib/pictures'
import { serve } from '../lib/serve'
import { findFiles } from '../models/files'
import { storeFile } from '../services/files'

const PICTURE_NAME = /^\w[\w.-]{0,150}\.(jpg|png|webp)$/
const SignedLink = z.object({ id: Id, expires: z.coerce.number(), signature: z.hex().length(64) })

export function uploadRoutes(router: Router, backend: Backend): void {
  serve(
    router,
    uploadFile,
    ({ account, query, file }) => {
      const isPublic = query.purpose === 'public'
      if (isPublic && account.role !== 'ops') throw refuse(403, 'wrong_role')
      return storeFile(backend, file, { ownerId: account.id, isPublic }, query.purpose === 'photo')
    },
    { mostUploadBytes: LIMITS.designFileBytes },
  )
}

function widthAskedFor(req: Request): number | undefined {
  return PICTURE_WIDTHS.find((width) => width >= Number(req.query.w))
}

function send(res: Response, path: string, caching: string): void {
  res.sendFile(path, { dotfiles: 'allow', headers: { 'Cache-Control': caching } })
}

/** Pictures and signed links lie outside the API: an image tag sends no bearer header. */
export function mountFiles(
  app: IRouter,
  { db, files }: Backend,
  pictureFolders: Map<string, string>,
): void {
  app.get('/pictures/:folder/:file', async (req, res) => {
    const { folder, file } = req.params
    const dir = folder === 'uploads' ? files.publicDir : pictureFolders.get(folder)
    const source = dir && PICTURE_NAME.test(file) && join(dir, file)
    if (!source || !existsSync(source)) throw refuse(404, 'not_found')
    const width = widthAskedFor(req)
    const path = width
      ? await pictureAtWidth(source, files.cacheDirOf(folder, file), width)
      : source
    res.setHeader('Cross-Origin-Resource-Policy', 'cross-origin')
    send(res, path, 'public, max-age=31536000, immutable')
  })

  app.get('/files/:id', async (req, res) => {
    const link = SignedLink.safeParse({ ...req.query, ...req.params }).data
    if (!link || !files.admits(link.id, link.expires, link.signature)) {
      throw refuseFile(403, 'link_expired')
    }
    const [row] = await findFiles(db, [link.id])
    if (!row) throw refuse(404, 'not_found')
    const source = files.pathOf(row.id, false)
    const width = row.thumbhash && widthAskedFor(req)
    if (!width) res.attachment(row.name).type(row.contentType)
    const cacheDir = files.cacheDirOf('private', row.id)
    send(
      res,
      width ? await pictureAtWidth(source, cacheDir, width) : source,
      'private, max-age=450',
    )
  })
}
