// All that the server needs of this package. Nothing here loads the planner or the renderer.
import { readdir, readFile } from 'node:fs/promises'
import { join } from 'node:path'
import { fileURLToPath } from 'node:url'
import { libraryIdeaSchema, type LibraryIdea } from '@saoek/domain'

/** One idea a line, in browsing order. */
export const IDEAS_FILE = 'ideas.jsonl'
/** Holds that file and the `pictures` folder. */
export const LIBRARY_FOLDER = fileURLToPath(new URL('../library', import.meta.url))

/** Every idea with all the pictures planned for it, whether or not they are rendered. */
export async function readIdeas(folder: string): Promise<LibraryIdea[]> {
  const lines = (await readFile(join(folder, IDEAS_FILE), 'utf8')).split('\n').filter(Boolean)
  return lines.map((line) => libraryIdeaSchema.parse(JSON.parse(line)))
}

/** Every idea in browsing order, listing only the pictures that are in `folder`/pictures. */
export async function readLibrary(folder: string = LIBRARY_FOLDER): Promise<LibraryIdea[]> {
  const rendered = new Set(await readdir(join(folder, 'pictures')))
  return (await readIdeas(folder)).map((idea) => ({
    ...idea,
    pictures: idea.pictures.filter(({ file }) => rendered.has(file)),
  }))
}
