import { promisify } from 'node:util'
import type { Request, Response } from 'express'
import multer from 'multer'
import { refuseFile } from '../i18n/files'
import type { Refusal } from './refusal'

export interface ReceivedFile {
  name: string
  bytes: Buffer
}

const LONGEST_NAME = 150

export function tooLarge(name: string, mostBytes: number): Refusal {
  return refuseFile(413, 'file_too_large', name, mostBytes / 2 ** 20).at('file')
}

/** Reads the multipart field `file`. */
export async function receiveFile(
  req: Request,
  res: Response,
  mostBytes: number,
): Promise<ReceivedFile> {
  let name = ''
  const read = multer({
    defParamCharset: 'utf8',
    limits: { fileSize: mostBytes, files: 1, fields: 10 },
    fileFilter: (_req, { originalname }, accept) => {
      name = originalname.replace(/\p{C}/gu, '').slice(-LONGEST_NAME).toWellFormed()
      accept(null, true)
    },
  }).single('file')
  const failure = await promisify(read)(req, res).catch((error: unknown) => error)
  if (failure instanceof multer.MulterError && failure.code === 'LIMIT_FILE_SIZE') {
    throw tooLarge(name, mostBytes)
  }
  if (failure || !req.file) throw refuseFile(422, 'file_required').at('file')
  return { name, bytes: req.file.buffer }
}
