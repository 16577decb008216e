import { randomUUID } from 'node:crypto'
import { EditableIdea, IdeaForm, type RateTable } from '@saoek/domain'
import { refuseIdea } from '../i18n/ideas'
import type { Acting } from '../lib/acting'
import type { Db, Tx } from '../lib/db'
import { fieldsOf, ideaColumns, type IdeaFields, type IdeaSource } from '../lib/ideaRecord'
import { firstPlace, lockLibrary, readIdeaSources, writeIdeas } from '../models/ideas'
import { readRates, writeRates } from '../models/rates'
import { requirePublicPictures } from './files'

const LibraryEdit = IdeaForm.pick({
  style: true,
  titleEn: true,
  titleTh: true,
  descriptionEn: true,
  descriptionTh: true,
  published: true,
}).partial()

export function asEditable(source: IdeaSource): EditableIdea {
  return EditableIdea.parse({
    ...fieldsOf(source),
    id: source.id,
    fromLibrary: source.model !== null,
  })
}

export async function requireSource(db: Db, id: string): Promise<IdeaSource> {
  const [source] = await readIdeaSources(db, [id])
  if (!source) throw refuseIdea(404, 'idea_not_found')
  return source
}

function requireComplete({ photos, costMinTHB, costMaxTHB }: IdeaFields): void {
  if (photos.length === 0) throw refuseIdea(422, 'idea_needs_photo').at('pictureIds')
  if (!costMinTHB || !costMaxTHB)
    throw refuseIdea(422, 'idea_needs_cost').at(costMinTHB ? 'costMaxTHB' : 'costMinTHB')
  if (Number(costMinTHB) > Number(costMaxTHB))
    throw refuseIdea(422, 'cost_range_reversed').at('costMinTHB')
}

async function store(
  acting: Acting,
  source: IdeaSource,
  { pictureIds, ...change }: Partial<IdeaForm>,
): Promise<EditableIdea> {
  const photos = pictureIds && (await requirePublicPictures(acting, pictureIds, 'pictureIds'))
  const pictures = photos && {
    photos,
    pictures: photos.map(({ url, thumbhash }) => ({ url, thumbhash })),
  }
  // A field sent back as it shipped is no edit, and stays open to an upgrade.
  const edits = Object.entries({ ...source.edits, ...change, ...pictures }).filter(
    ([name, value]) => value !== source.shipped[name as keyof IdeaFields],
  )
  const edited = { ...source, edits: Object.fromEntries(edits) }
  if (!source.model) requireComplete(fieldsOf(edited))
  await writeIdeas(acting.db, [ideaColumns(edited, await readRates(acting.db))])
  return asEditable(edited)
}

export async function addIdea(acting: Acting, form: IdeaForm): Promise<EditableIdea> {
  await lockLibrary(acting.db)
  const place = (await firstPlace(acting.db)) - 1
  return store(
    acting,
    { id: randomUUID(), place, shipped: {}, edits: {}, model: null, fingerprint: null },
    form,
  )
}

export async function editIdea(
  acting: Acting,
  id: string,
  change: Partial<IdeaForm>,
): Promise<EditableIdea> {
  await lockLibrary(acting.db)
  const source = await requireSource(acting.db, id)
  return store(acting, source, source.model ? LibraryEdit.parse(change) : change)
}

export async function changeRates(tx: Tx, rates: RateTable): Promise<RateTable> {
  await lockLibrary(tx)
  await writeRates(tx, rates)
  await writeIdeas(
    tx,
    (await readIdeaSources(tx)).map((source) => ideaColumns(source, rates)),
  )
  return rates
}
