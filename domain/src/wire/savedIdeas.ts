import { z } from 'zod'
import {
  Done,
  endpoint,
  Id,
  IdParams,
  Moment,
  optionalText,
  pageOf,
  PageQuery,
  requiredText,
} from '../common'
import { IdeaSummary } from './ideas'

export const SavedIdea = IdeaSummary.extend({
  boardId: z.uuid().nullable(),
  note: z.string(),
  savedAt: Moment,
})
export type SavedIdea = z.infer<typeof SavedIdea>

export const SavedIdeaForm = z
  .object({ boardId: Id.nullable(), note: optionalText(1000) })
  .partial()
export type SavedIdeaForm = z.infer<typeof SavedIdeaForm>

export const IdeaBoard = z.object({
  id: z.uuid(),
  name: z.string(),
  note: z.string(),
  count: z.int(),
})
export type IdeaBoard = z.infer<typeof IdeaBoard>

export const IdeaBoardForm = z.object({
  name: requiredText(60),
  note: optionalText(1000).default(''),
})
export type IdeaBoardForm = z.infer<typeof IdeaBoardForm>

export const listSavedIdeas = endpoint({
  method: 'get',
  path: '/saved-ideas',
  summary: 'My saved ideas that are still published, last saved first',
  access: 'signed_in',
  query: PageQuery.extend({ boardId: Id.optional() }),
  reply: pageOf(SavedIdea),
})

export const listSavedIdeaIds = endpoint({
  method: 'get',
  path: '/saved-idea-ids',
  summary: 'The ids of all those ideas, to mark their cards',
  access: 'signed_in',
  reply: z.object({ ids: z.array(z.uuid()) }),
})

export const saveIdea = endpoint({
  method: 'put',
  path: '/saved-ideas/:id',
  summary: 'Save an idea, or change its board or note',
  access: 'signed_in',
  params: IdParams,
  body: SavedIdeaForm,
  reply: Done,
})

export const unsaveIdea = endpoint({
  method: 'delete',
  path: '/saved-ideas/:id',
  summary: 'Stop saving an idea',
  access: 'signed_in',
  params: IdParams,
  reply: Done,
})

export const listIdeaBoards = endpoint({
  method: 'get',
  path: '/idea-boards',
  summary: 'My boards, oldest first',
  access: 'signed_in',
  query: PageQuery,
  reply: pageOf(IdeaBoard),
})

export const createIdeaBoard = endpoint({
  method: 'post',
  path: '/idea-boards',
  summary: 'Add a board',
  access: 'signed_in',
  body: IdeaBoardForm,
  reply: IdeaBoard,
})

export const changeIdeaBoard = endpoint({
  method: 'put',
  path: '/idea-boards/:id',
  summary: "Change a board's name and note",
  access: 'signed_in',
  params: IdParams,
  body: IdeaBoardForm,
  reply: IdeaBoard,
})

export const deleteIdeaBoard = endpoint({
  method: 'delete',
  path: '/idea-boards/:id',
  summary: 'Delete a board. Its ideas stay saved',
  access: 'signed_in',
  params: IdParams,
  reply: Done,
})
