import { readLibrary } from '@saoek/content'
import {
  countIdeaFacets,
  fitsLand,
  getIdea,
  IdeaSort,
  listIdeas,
  listIdeaShelves,
  listSimilarIdeas,
} from '@saoek/domain'
import { beforeAll, describe, expect, it } from 'vitest'
import { uploadPhoto } from '../../test/planning'
import { serverForTests } from '../../test/server'
import { idOfSlug, syncLibrary } from '../services/ideaLibrary'

const server = serverForTests()
let owner, ops, houses

async function everyIdea(query) {
  const ideas = []
  let cursor
  do {
    const page = await owner.call(listIdeas, { query: { limit: 100, ...query, cursor } })
    ideas.push(...page.items)
    cursor = page.nextCursor ?? undefined
  } while (cursor)
  return ideas
}

const idsOf = (ideas) => ideas.map(({ id }) => id)

beforeAll(async () => {
  ;[owner, ops] = [await server.signIn(), await server.signIn('ops')]
  houses = await Promise.all(
    (await everyIdea({ category: 'house' })).map((params) => owner.call(getIdea, { params })),
  )
})

describe('finding ideas', () => {
  it('ships more than 200 houses, and no minimal garage', async () => {
    expect(houses.length).toBeGreaterThanOrEqual(240)
    expect(await everyIdea({ category: 'garage', style: 'minimal' })).toEqual([])
    const { items } = await owner.call(listIdeaShelves)
    expect(items.reduce((sum, { total }) => sum + total, 0)).toBe(houses.length)
  })

  it.each(IdeaSort.options)('pages through each house once by %s', async (sort) => {
    const found = await everyIdea({ category: 'house', sort, limit: 37 })
    expect(idsOf(found).sort()).toEqual(idsOf(houses).sort())
    const keys = found.map(
      (idea) =>
        (sort.endsWith('desc') ? -1 : 1) *
        ({ cost: idea.costMinTHB, area: idea.areaM2 }[sort.split('_')[0]] ?? 1),
    )
    expect(keys).toEqual(keys.toSorted((a, b) => a - b))
  })

  it('keeps the facts of a search whose other words no idea has, if it names any', async () => {
    const wanted = idsOf(houses.filter(({ bedrooms }) => bedrooms === 2))
    for (const q of ['บ้านน่ารักๆ 2 ห้องนอน', 'cute 2 bedroom house']) {
      expect(idsOf(await everyIdea({ q }))).toEqual(wanted)
      expect((await owner.call(countIdeaFacets, { query: { q } })).total).toBe(wanted.length)
    }
    expect((await everyIdea({ q: '2 bedroom gable roof' })).length).toBeLessThan(wanted.length)
    expect(await everyIdea({ q: 'house with helipad' })).toEqual([])
  })

  it.each(['บ้านชั้นเดียว 3 ห้องนอน', '3 bedroom single storey'])(
    'finds just those for %s',
    async (q) => {
      const wanted = houses.filter(({ bedrooms, storeys }) => bedrooms === 3 && storeys === 1)
      expect(wanted.length).toBeGreaterThan(5)
      expect(idsOf(await everyIdea({ q }))).toEqual(idsOf(wanted))
    },
  )

  it('finds an idea by its name in either language', async () => {
    for (const { id, title } of houses.slice(0, 25)) {
      const thai = (await owner.in('th').get(`/ideas/${id}`)).body.title
      for (const q of [title, thai]) expect(idsOf(await everyIdea({ q }))).toContain(id)
    }
  })

  it('narrows by rooms, feature, budget and plot, as each detail says', async () => {
    const land = { plotWidthM: 15, plotDepthM: 20 }
    const wanted = houses.filter(
      (house) =>
        house.bedrooms >= 3 &&
        house.features.includes('ground_floor_bedroom') &&
        house.cost.byTier.standard <= 2_500_000 &&
        fitsLand(house.smallestPlot, land),
    )
    expect(wanted.length).toBeGreaterThan(2)
    const found = await everyIdea({
      bedrooms: '๓',
      features: 'ground_floor_bedroom',
      maxCostTHB: '2,500,000',
      plotWidthM: '15,0',
      plotDepthM: 20,
    })
    expect(idsOf(found)).toEqual(idsOf(wanted))
  })

  it('counts each option as the list would', async () => {
    const query = { bedrooms: 4, storeys: 2 }
    const facets = await owner.call(countIdeaFacets, { query })
    expect(facets.total).toBe((await everyIdea(query)).length)
    expect(facets.bedrooms[2]).toBe((await everyIdea({ ...query, bedrooms: 2 })).length)
    expect(facets.features.thai_kitchen).toBe(
      (await everyIdea({ ...query, features: 'thai_kitchen' })).length,
    )
  })

  it.each([
    [{ minAreaM2: 200, maxAreaM2: 100 }, 'minAreaM2'],
    [{ plotWidthM: 0 }, 'plotWidthM'],
    [{ q: 'x'.repeat(201) }, 'q'],
    [{ cursor: 'nonsense' }, 'cursor'],
  ])('refuses %j by its field', async (query, field) => {
    const { status, body } = await owner.get('/ideas', query)
    expect([status, Object.keys(body.fields)]).toEqual([422, [field]])
  })

  it("refuses one filter's cursor under another", async () => {
    const { nextCursor: cursor } = await owner.call(listIdeas, { query: { category: 'house' } })
    expect((await owner.get('/ideas', { category: 'bathroom', cursor })).body.code).toBe(
      'stale_cursor',
    )
  })
})

describe('an idea', () => {
  it('is costed on its indoor area plus half of its covered outdoor area', () => {
    for (const { areaM2, coveredOutdoorM2, cost, costMinTHB, costMaxTHB } of houses) {
      expect(cost.areaM2).toBeCloseTo(areaM2 + coveredOutdoorM2 / 2, 1)
      expect([costMinTHB, costMaxTHB]).toEqual(
        [10_000, 18_000].map((rate) => (cost.areaM2 * rate).toFixed(2)),
      )
    }
  })

  it('has similar ideas and a PDF', async () => {
    const [params] = houses
    const { items } = await owner.call(listSimilarIdeas, { params })
    expect(
      items.filter(({ id, category }) => id !== params.id && category === 'house'),
    ).toHaveLength(8)
    const { body } = await owner.in('th').get(`/ideas/${params.id}/pdf`)
    expect(body.subarray(0, 5).toString()).toBe('%PDF-')
  })
})

describe('saved ideas', () => {
  it('counts only those still published, on every board', async () => {
    const saver = await server.signIn()
    const { body: board } = await saver.post('/idea-boards', { name: 'Shortlist' })
    const ids = idsOf(houses.slice(-3))
    for (const id of ids)
      await saver.put(`/saved-ideas/${id}`, { boardId: board.id, note: 'Ask about the porch' })
    await saver.put(`/saved-ideas/${ids[1]}`, {})
    await ops.patch(`/ops/ideas/${ids[0]}`, { published: false })

    const { body: saved } = await saver.get('/saved-ideas', { boardId: board.id })
    expect([saved.total, idsOf(saved.items), saved.items[1].note]).toEqual([
      2,
      [ids[2], ids[1]],
      'Ask about the porch',
    ])
    expect((await saver.get('/idea-boards')).body.items[0].count).toBe(2)
    expect((await saver.get(`/ideas/${ids[0]}`)).status).toBe(404)
    expect((await owner.put(`/saved-ideas/${ids[1]}`, { boardId: board.id })).status).toBe(404)

    await saver.delete(`/idea-boards/${board.id}`)
    expect((await saver.get('/saved-idea-ids')).body.ids).toHaveLength(2)
  })
})

describe('ops', () => {
  it('adds an idea with photos alone, which leads the list', async () => {
    const form = {
      category: 'garden',
      style: 'tropical',
      titleEn: 'Fern wall',
      titleTh: 'กำแพงเฟิน',
      descriptionEn: '',
      descriptionTh: '',
      published: true,
      areaM2: '12,5',
      bedrooms: '',
      bathrooms: null,
      costMinTHB: '20,000',
      costMaxTHB: '45000',
    }
    const pictureIds = [await uploadPhoto(ops, 'public')]
    expect((await ops.post('/ops/ideas', { ...form, pictureIds: [] })).body.code).toBe(
      'idea_needs_photo',
    )
    expect((await ops.post('/ops/ideas', { ...form, pictureIds, costMaxTHB: '1' })).body.code).toBe(
      'cost_range_reversed',
    )
    await ops.post('/ops/ideas', { ...form, pictureIds })

    const [first] = (await owner.call(listIdeas)).items
    expect(await owner.call(getIdea, { params: first })).toMatchObject({
      title: 'Fern wall',
      areaM2: 12.5,
      costMinTHB: '20000.00',
    })
    expect((await owner.get(`/ideas/${first.id}/pdf`)).status).toBe(200)
  })

  it('keeps their edits through an upgrade, which still brings the rest', async () => {
    const [shipped] = await readLibrary()
    const id = idOfSlug(shipped.slug)
    await ops.patch(`/ops/ideas/${id}`, { titleEn: 'Our show house', titleTh: shipped.title.th })
    await syncLibrary(server.db, [{ ...shipped, title: { en: 'Renamed', th: 'ชื่อใหม่' } }])
    expect((await ops.get(`/ops/ideas/${id}`)).body).toMatchObject({
      titleEn: 'Our show house',
      titleTh: 'ชื่อใหม่',
    })
  })

  it('shows a change at once in lists that were often asked for, in each language', async () => {
    const { id, style } = houses[2]
    const query = { category: 'house', style }
    const seen = async (person) => [
      (await person.call(listIdeas, { query })).items.find((idea) => idea.id === id)?.title,
      (await person.call(countIdeaFacets, { query })).total,
      (await person.call(listIdeaShelves)).items.find((shelf) => shelf.id === style).total,
    ]
    const { titleEn, titleTh } = (await ops.get(`/ops/ideas/${id}`)).body
    const { total } = await owner.call(listIdeas, { query })
    for (let visit = 0; visit < 3; visit++) {
      expect(await seen(owner)).toEqual([titleEn, total, total])
      expect(await seen(owner.in('th'))).toEqual([titleTh, total, total])
    }

    await ops.patch(`/ops/ideas/${id}`, { published: false })
    expect(await seen(owner)).toEqual([undefined, total - 1, total - 1])
    expect(await seen(owner.in('th'))).toEqual([undefined, total - 1, total - 1])
  })

  it('costs the library again when a rate changes', async () => {
    const { body: rates } = await ops.get('/rates')
    await ops.put('/ops/rates', { ...rates, new_build: { ...rates.new_build, basic: '20,000' } })
    const after = (await everyIdea({ category: 'house' })).find(({ id }) => id === houses[1].id)
    expect(Number(after.costMinTHB)).toBe(2 * houses[1].costMinTHB)
  })
})
