// All that the server needs of this package. Nothing here loads the planner or the renderer.
import { readdir } from 'node:fs/promises'
import { join } from 'node:path'
import { fileURLToPath } from 'node:url'
import { libraryIdeaSchema, type LibraryIdea, type PictureView } from '@saoek/domain'
import { readJsonLines, readManifest, type RenderedPicture } from './manifest'

/** One idea a line, in browsing order. */
export const IDEAS_FILE = 'ideas.jsonl'
/** Holds that file, the `pictures` folder and its manifest. */
export const LIBRARY_FOLDER = fileURLToPath(new URL('../library', import.meta.url))

export interface PicturedIdea extends LibraryIdea {
  pictures: (RenderedPicture & { view: PictureView })[]
}

/** Every idea with all the pictures planned for it, whether or not they are rendered. */
export async function readIdeas(folder: string): Promise<LibraryIdea[]> {
  return libraryIdeaSchema.array().parse(await readJsonLines(join(folder, IDEAS_FILE)))
}

/** Every idea in browsing order, listing only the pictures that are in `folder`/pictures. */
export async function readLibrary(folder: string = LIBRARY_FOLDER): Promise<PicturedIdea[]> {
  const onDisk = new Set(await readdir(join(folder, 'pictures')))
  const manifest = await readManifest(folder)
  return (await readIdeas(folder)).map((idea) => ({
    ...idea,
    pictures: idea.pictures.flatMap(({ view, file }) => {
      const rendered = manifest.get(file)
      return rendered && onDisk.has(file) ? [{ view, ...rendered }] : []
    }),
  }))
}
