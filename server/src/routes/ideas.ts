import {
  changeIdea,
  countIdeaFacets,
  createIdea,
  getEditableIdea,
  getIdea,
  getIdeaPdf,
  listAllIdeas,
  listIdeas,
  listIdeaShelves,
  listSimilarIdeas,
  type PageOf,
} from '@saoek/domain'
import type { Router } from 'express'
import { act } from '../lib/acting'
import type { Backend } from '../lib/backend'
import { writeIdeaPdf } from '../lib/ideaPdf'
import { attachment, jsonText, type RawReply } from '../lib/replies'
import { serve } from '../lib/serve'
import { countFacets, listShelves, listSimilar, pageOfIdeaCards } from '../models/ideaLists'
import { addIdea, asEditable, editIdea, requireSource } from '../services/ideaEditing'
import { describeIdea, requireIdea } from '../services/ideas'

/** The cards are stored as JSON, so a page is sent without parsing them. */
function sendCards({ items, nextCursor, total }: PageOf<{ card: string }>): RawReply {
  return jsonText(
    `{"items":[${items.map(({ card }) => card)}],"nextCursor":${JSON.stringify(nextCursor)},"total":${total}}`,
  )
}

function onePage<T>(items: T[]): PageOf<T> {
  return { items, nextCursor: null, total: items.length }
}

export function ideaRoutes(router: Router, backend: Backend): void {
  const { db, files } = backend
  serve(router, listIdeas, ({ query, language }) =>
    pageOfIdeaCards(db, 'published', query, language).then(sendCards),
  )
  serve(router, countIdeaFacets, ({ query }) => countFacets(db, query))
  serve(router, listIdeaShelves, ({ language }) => listShelves(db, language).then(onePage))
  serve(router, getIdea, (call) => describeIdea(db, call))
  serve(router, listSimilarIdeas, async (call) => {
    await requireIdea(db, call)
    return onePage(await listSimilar(db, call.params.id, call.language))
  })
  serve(router, getIdeaPdf, async (call) => {
    const idea = await describeIdea(db, call)
    return attachment(`${idea.title}.pdf`, await writeIdeaPdf(idea, files.publicDir, call.language))
  })

  serve(router, listAllIdeas, ({ query, language }) =>
    pageOfIdeaCards(db, 'all', query, language).then(sendCards),
  )
  serve(router, getEditableIdea, ({ params }) => requireSource(db, params.id).then(asEditable))
  serve(router, createIdea, (call) => act(backend, call, (acting) => addIdea(acting, call.body)))
  serve(router, changeIdea, (call) =>
    act(backend, call, (acting) => editIdea(acting, call.params.id, call.body)),
  )
}
