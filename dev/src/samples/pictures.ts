import type { Client } from '../client'

/** Uploads a copy of a record's first picture, if it has one, and gives the ids to attach. */
export async function copyPicture(
  uploader: Client,
  from: { imageUrls: string[] } | undefined,
  purpose: 'photo' | 'public',
): Promise<string[]> {
  if (!from?.imageUrls[0]) return []
  const bytes = await (await fetch(uploader.origin + from.imageUrls[0])).arrayBuffer()
  return [
    (await uploader.upload(`/uploads?purpose=${purpose}`, new Uint8Array(bytes), 'sample.webp'))
      .body.id,
  ]
}
