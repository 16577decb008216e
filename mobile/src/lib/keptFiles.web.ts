// A page served over plain HTTP has no `caches`, and then keeps a file only until it is closed.
const openShelf = async (): Promise<Cache | undefined> => globalThis.caches?.open('saoek.unsent')

const uris = new Map<string, string>()

export async function keepFile(key: string, uri: string): Promise<void> {
  const blob = await (await fetch(uri)).blob()
  await (await openShelf())?.put(`/${key}`, new Response(blob))
  uris.set(key, URL.createObjectURL(blob))
}

export async function keptFileUri(key: string): Promise<string | undefined> {
  const blob = !uris.has(key) && (await (await (await openShelf())?.match(`/${key}`))?.blob())
  if (blob && !uris.has(key)) uris.set(key, URL.createObjectURL(blob))
  return uris.get(key)
}

export async function eraseKeptFile(key: string): Promise<void> {
  URL.revokeObjectURL(uris.get(key) ?? '')
  uris.delete(key)
  await (await openShelf())?.delete(`/${key}`)
}
