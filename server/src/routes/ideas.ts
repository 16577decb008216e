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
import { createAnswerCache } from '../lib/answerCache'
import type { Backend } from '../lib/backend'
import { writeIdeaPdf } from '../lib/ideaPdf'
import { attachment, jsonText } from '../lib/replies'
import { serve } from '../lib/serve'
import { countFacets, listShelves, listSimilar, pageOfIdeaCards } from '../models/ideaLists'
import { readIdeaEdition } from '../models/ideas'
import { addIdea, asEditable, editIdea, requireSource } from '../services/ideaEditing'
import { describeIdea, requireIdea } from '../services/ideas'

/** The cards are stored as JSON, so a page is sent without parsing them. */
function cardsAsJson({ items, nextCursor, total }: PageOf<{ card: string }>): string {
  return `{"items":[${items.map(({ card }) => card)}],"nextCursor":${JSON.stringify(nextCursor)},"total":${total}}`
}

function onePage<T>(items: T[]): PageOf<T> {
  return { items, nextCursor: null, total: items.length }
}

export function ideaRoutes(router: Router, backend: Backend): void {
  const { db, files } = backend
  // Everyone browses the same library, and it seldom changes.
  const answer = createAnswerCache(() => readIdeaEdition(db))
  serve(router, listIdeas, ({ query, language }) =>
    answer(['page', query, language], () =>
      pageOfIdeaCards(db, 'published', query, language).then(cardsAsJson),
    ).then(jsonText),
  )
  serve(router, countIdeaFacets, ({ query }) =>
    answer(['facets', query], () => countFacets(db, query).then(JSON.stringify)).then(jsonText),
  )
  serve(router, listIdeaShelves, ({ language }) =>
    answer(['shelves', language], () =>
      listShelves(db, language).then(onePage).then(JSON.stringify),
    ).then(jsonText),
  )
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
    pageOfIdeaCards(db, 'all', query, language).then(cardsAsJson).then(jsonText),
  )
  serve(router, getEditableIdea, ({ params }) => requireSource(db, params.id).then(asEditable))
  serve(router, createIdea, (call) => act(backend, call, (acting) => addIdea(acting, call.body)))
  serve(router, changeIdea, (call) =>
    act(backend, call, (acting) => editIdea(acting, call.params.id, call.body)),
  )
}
