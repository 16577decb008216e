import { randomUUID } from 'node:crypto'
import { made, newProduct, on, photoOf, type Examples, type Scene } from './scene'

const product = ({ productIds }: Scene): string => productIds[0]
const idea = ({ ideaId }: Scene): string => ideaId
const board = ({ owner }: Scene): Promise<string> =>
  made(owner.post('/idea-boards', { name: 'Roofs' }))

function listOf({ ideaId, productIds }: Scene): object {
  const chosen = { cement: { productId: productIds[0], qty: 2 } }
  return { name: 'Our house', ideaId, selection: { tier: 'standard', chosen } }
}

async function savedList(scene: Scene): Promise<string> {
  const id = randomUUID()
  await made(scene.owner.put(`/material-lists/${id}`, listOf(scene)))
  return id
}

async function newIdea({ ops }: Scene): Promise<object> {
  const words = { titleTh: 'บ้านสวน', titleEn: 'Garden house', descriptionTh: '', descriptionEn: '' }
  const figures = {
    areaM2: 90,
    bedrooms: 2,
    bathrooms: 1,
    costMinTHB: 900_000,
    costMaxTHB: 1_600_000,
  }
  return {
    category: 'house',
    style: 'modern',
    published: true,
    pictureIds: [await photoOf(ops, 'public')],
    ...words,
    ...figures,
  }
}

export const BROWSING_EXAMPLES: Examples = {
  'GET /products/suggestions': () => ({ query: { q: 'กระเบื้' } }),
  'GET /products/compare': ({ productIds }) => ({ query: { ids: productIds.join() } }),
  'GET /products/:id': on(product),
  'GET /products/:id/related': on(product),
  'GET /products/:id/ideas': on(product),
  'GET /ops/products/:id': on(product),
  'POST /ops/products': () => ({ body: newProduct() }),
  'PATCH /ops/products/:id': on(({ ops }) => made(ops.post('/ops/products', newProduct())), {
    priceTHB: '120',
    specs: { colour: 'white' },
  }),
  'POST /ops/products/import': () => ({
    file: {
      name: 'prices.csv',
      content: `sku,kind,category,name_en,unit,price,stock\n${randomUUID()},material,cement,Cement,bag,100,5`,
    },
  }),
  'GET /ideas/:id': on(idea),
  'GET /ideas/:id/similar': on(idea),
  'GET /ideas/:id/pdf': on(idea),
  'GET /ideas/:id/materials': on(idea),
  'GET /ideas/:id/materials/sheet': on(idea),
  'GET /ideas/:id/materials/file': on(idea, undefined, { format: 'csv' }),
  'GET /material-needs/:need/products': on(() => 'toilet'),
  'GET /material-lists/:id': on(savedList),
  'GET /material-lists/:id/file': on(savedList, undefined, { format: 'pdf' }),
  'PUT /material-lists/:id': (scene) => ({ id: randomUUID(), body: listOf(scene) }),
  'DELETE /material-lists/:id': on(savedList),
  'GET /ops/ideas/:id': on(idea),
  'POST /ops/ideas': async (scene) => ({ body: await newIdea(scene) }),
  'PATCH /ops/ideas/:id': on(
    async (scene) => made(scene.ops.post('/ops/ideas', await newIdea(scene))),
    { published: false },
  ),
  'PUT /saved-ideas/:id': on(idea, { note: 'Ask about the roof' }),
  'DELETE /saved-ideas/:id': on(idea),
  'POST /idea-boards': () => ({ body: { name: 'Roofs' } }),
  'PUT /idea-boards/:id': on(board, { name: 'Gables' }),
  'DELETE /idea-boards/:id': on(board),
}
