import { Directory, File, Paths } from 'expo-file-system'

// Not the cache, which the phone may empty. iOS moves this folder on an update, so only keys are stored.
const folder = (): Directory => new Directory(Paths.document, 'unsent')

/** Copies a picked file to where it outlives a restart. */
export async function keepFile(key: string, uri: string): Promise<void> {
  folder().create({ idempotent: true })
  await new File(uri).copy(new File(folder(), key))
}

export async function keptFileUri(key: string): Promise<string | undefined> {
  const file = new File(folder(), key)
  return file.exists ? file.uri : undefined
}

export async function eraseKeptFile(key: string): Promise<void> {
  const file = new File(folder(), key)
  if (file.exists) file.delete()
}
