import axios from 'axios'
import type { PickedFile } from '../lib/pickFiles'
import { requestHeaders, settle } from './client'

export async function sendFile<T>(
  address: string,
  file: PickedFile,
  onProgress?: (share: number) => void,
  signal?: AbortSignal,
): Promise<T> {
  const form = new FormData()
  form.append('file', await (await fetch(file.uri)).blob(), file.name)
  return settle(
    axios.post(address, form, {
      headers: requestHeaders(),
      validateStatus: null,
      signal,
      onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
    }),
  )
}

export async function receiveFile(address: string, name: string): Promise<void> {
  const blob = await settle<Blob>(
    fetch(address, { headers: requestHeaders() }).then(async (reply) => ({
      status: reply.status,
      data: await (reply.ok ? reply.blob() : reply.json()),
    })),
  )
  const href = URL.createObjectURL(blob)
  Object.assign(document.createElement('a'), { href, download: name }).click()
  URL.revokeObjectURL(href)
}

/** A browser's downloads belong to the person, not to the app. */
export function eraseReceivedFiles(): void {}
