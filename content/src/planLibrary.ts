// Usage: npm run plan. Draws every design afresh and rewrites the library's list of ideas.
import { writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { IDEA_STYLES, type IdeaStyle, type LibraryIdea, type PictureView } from '@saoek/domain'
import { IDEAS_FILE, LIBRARY_FOLDER } from './index'
import { seeded } from './kit/random'
import { briefsOf } from './planner/briefs'
import { planHouse } from './planner/houses'
import { BATHROOMS } from './planner/spaces/bathrooms'
import { GARAGES } from './planner/spaces/garages'
import { GARDENS } from './planner/spaces/gardens'
import { KITCHENS } from './planner/spaces/kitchens'
import { LIVING_ROOMS } from './planner/spaces/livingRooms'
import type { SpaceLayout } from './planner/spaces/space'
import { describeHouse } from './words/houseWords'
import { houseName } from './words/names'
import { paragraph } from './words/phrase'
import { Rota } from './words/rota'
import { spaceWords } from './words/spaceWords'

function withPictures(
  { model, ...idea }: Omit<LibraryIdea, 'slug' | 'pictures'>,
  views: PictureView[],
): LibraryIdea {
  const slug = idea.title.en.toLowerCase().replace('’', '').replaceAll(' ', '-')
  return {
    slug,
    ...idea,
    pictures: views.map((view) => ({ view, file: `${slug}.${view}.webp` })),
    model,
  }
}

function housesIn(style: IdeaStyle, takenPlans: Set<string>): LibraryIdea[] {
  const houses: LibraryIdea[] = []
  const rota = new Rota(seeded(style))
  for (const [index, brief] of briefsOf(style).entries()) {
    const title = paragraph(houseName(style, index))
    const model = planHouse(
      seeded(style + index),
      brief,
      houses.map((house) => house.model),
      takenPlans,
    )
    const description = describeHouse(rota, brief, model)
    houses.push(
      withPictures({ category: 'house', style, title, description, model }, [
        'street',
        'dusk',
        'cutaway',
      ]),
    )
  }
  return houses
}

function spacesLike(layout: SpaceLayout): LibraryIdea[] {
  return layout.styles.map((style) => {
    const model = layout.draw(seeded(style + layout.name[0]), style)
    const idea = { category: layout.category, style, ...spaceWords(layout, style, model), model }
    return withPictures(idea, ['eye_level', model.scope === 'room' ? 'cutaway' : 'dusk'])
  })
}

/** Spreads each group evenly through one list, so that any page of it is a mix. */
const interleave = (groups: LibraryIdea[][]): LibraryIdea[] =>
  groups
    .flatMap((group, order) =>
      group.map((idea, index) => ({ idea, place: (index + order / groups.length) / group.length })),
    )
    .sort((a, b) => a.place - b.place)
    .map(({ idea }) => idea)

const takenPlans = new Set<string>()
const spaces = interleave(
  [BATHROOMS, GARDENS, KITCHENS, GARAGES, LIVING_ROOMS].map((layouts) =>
    interleave(layouts.map(spacesLike)),
  ),
)
const houses = interleave(IDEA_STYLES.map((style) => housesIn(style, takenPlans)))
const lines = interleave([houses, spaces]).map((idea) => `${JSON.stringify(idea)}\n`)
await writeFile(join(LIBRARY_FOLDER, IDEAS_FILE), lines.join(''))
console.log(`Planned ${houses.length} houses and ${spaces.length} other ideas.`)
