import { Directory, File, Paths, UploadType } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'
import type { PickedFile } from '../lib/pickFiles'
import { requestHeaders, settle } from './client'

function downloads(): Directory {
  return new Directory(Paths.cache, 'downloads')
}

/** Posts a file as the multipart field `file`. Progress runs from 0 to 1. */
export function sendFile<T>(
  address: string,
  file: PickedFile,
  onProgress?: (share: number) => void,
  signal?: AbortSignal,
): Promise<T> {
  const exchange = new File(file.uri).upload(address, {
    uploadType: UploadType.MULTIPART,
    fieldName: 'file',
    mimeType: file.contentType,
    // The picker's copy has a random name.
    parameters: { name: file.name },
    headers: requestHeaders(),
    signal,
    onProgress: ({ bytesSent, totalBytes }) => onProgress?.(bytesSent / totalBytes),
  })
  return settle(exchange.then(({ status, body }) => ({ status, data: JSON.parse(body) })))
}

/** Fetches a file from the server and offers the apps that can open, save or send it. */
export async function receiveFile(address: string, name: string): Promise<void> {
  const folder = downloads()
  folder.create({ idempotent: true })
  const target = new File(folder, name.replace(/[/\\]/g, '-'))
  const file = await File.downloadFileAsync(address, target, {
    headers: requestHeaders(),
    idempotent: true,
  })
  await shareAsync(file.uri, { dialogTitle: name })
}

export function eraseReceivedFiles(): void {
  const folder = downloads()
  if (folder.exists) folder.delete()
}
