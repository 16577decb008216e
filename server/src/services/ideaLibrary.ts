import { readLibrary } from '@saoek/content'
import type { Database } from '../lib/db'
import { sha256 } from '../lib/hash'
import { IDEA_COLUMNS_VERSION, ideaColumns, type IdeaSource } from '../lib/ideaRecord'
import { lockLibrary, readFingerprints, readIdeaSources, writeIdeas } from '../models/ideas'
import { readRates } from '../models/rates'

type Library = Awaited<ReturnType<typeof readLibrary>>

/** The same in every installation and release, so that shared links keep working. */
export function idOfSlug(slug: string): string {
  return sha256(slug).replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-8$3-a$4-$5')
}

function sourceOf(
  { slug, category, style, title, description, model, ...idea }: Library[number],
  place: number,
): IdeaSource {
  const pictures = idea.pictures.map(({ file, version, thumbhash }) => ({
    url: `/pictures/ideas/${file}?v=${version}`,
    thumbhash,
  }))
  const words = {
    titleEn: title.en,
    titleTh: title.th,
    descriptionEn: description.en,
    descriptionTh: description.th,
  }
  const source = {
    id: idOfSlug(slug),
    place,
    model,
    shipped: { category, style, pictures, ...words },
    edits: {},
  }
  return { ...source, fingerprint: sha256(IDEA_COLUMNS_VERSION + JSON.stringify(source)) }
}

/** Stores the shipped ideas that are new or have changed, under whatever ops has edited. */
export async function syncLibrary(db: Database, library?: Library): Promise<void> {
  const stored = await readFingerprints(db)
  const changed = (library ?? (await readLibrary()))
    .map(sourceOf)
    .filter(({ fingerprint }) => !stored.has(fingerprint))
  if (changed.length === 0) return
  await db.transaction(async (tx) => {
    await lockLibrary(tx)
    const before = await readIdeaSources(
      tx,
      changed.map(({ id }) => id),
    )
    const edits = new Map(before.map((source) => [source.id, source.edits]))
    const rates = await readRates(tx)
    await writeIdeas(
      tx,
      changed.map((source) => ideaColumns({ ...source, edits: edits.get(source.id) ?? {} }, rates)),
    )
  })
}
