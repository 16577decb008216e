const openShelf = (): Promise<Cache> => caches.open('saoek.unsent')

const uris = new Map<string, string>()

export async function keepFile(key: string, uri: string): Promise<void> {
  const blob = await (await fetch(uri)).blob()
  await (await openShelf()).put(`/${key}`, new Response(blob))
}

export async function keptFileUri(key: string): Promise<string | undefined> {
  const kept = await (await openShelf()).match(`/${key}`)
  const blob = await kept?.blob()
  if (blob && !uris.has(key)) uris.set(key, URL.createObjectURL(blob))
  return uris.get(key)
}

export async function eraseKeptFile(key: string): Promise<void> {
  URL.revokeObjectURL(uris.get(key) ?? '')
  uris.delete(key)
  await (await openShelf()).delete(`/${key}`)
}
