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

function tidyName(name: string): string {
  return name.slice(-LONGEST_NAME).replace(/\p{C}/gu, '')
}

/** Reads the multipart field `file`. A phone sends a copy, so a `name` field may name it. */
export async function receiveFile(
  req: Request,
  res: Response,
  mostBytes: number,
): Promise<ReceivedFile> {
  let partName = ''
  const name = (): string => tidyName(typeof req.body?.name === 'string' ? req.body.name : partName)
  const read = multer({
    defParamCharset: 'utf8',
    limits: { fileSize: mostBytes, files: 1, fields: 10 },
    fileFilter: (_req, { originalname }, accept) => {
      partName = originalname
      accept(null, true)
    },
  }).single('file')
  const failure = await promisify(read)(req, res).catch((error: unknown) => error)
  if (failure instanceof multer.MulterError && failure.code === 'LIMIT_FILE_SIZE') {
    throw tooLarge(name(), mostBytes)
  }
  if (failure || !req.file) throw refuseFile(422, 'file_required').at('file')
  return { name: name(), bytes: req.file.buffer }
}
