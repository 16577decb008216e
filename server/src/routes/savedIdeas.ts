import {
  changeIdeaBoard,
  createIdeaBoard,
  deleteIdeaBoard,
  DONE,
  listIdeaBoards,
  listSavedIdeaIds,
  listSavedIdeas,
  saveIdea,
  unsaveIdea,
} from '@saoek/domain'
import type { Router } from 'express'
import { refuseIdea } from '../i18n/ideas'
import type { Backend } from '../lib/backend'
import { serve } from '../lib/serve'
import {
  deleteBoard,
  deleteSavedIdea,
  insertBoard,
  listSavedIds,
  pageOfBoards,
  pageOfSavedIdeas,
  updateBoard,
  writeSavedIdea,
} from '../models/savedIdeas'
import { requireIdea } from '../services/ideas'

const MOST_BOARDS = 50

export function savedIdeaRoutes(router: Router, { db }: Backend): void {
  serve(router, listSavedIdeas, ({ account, query, language }) =>
    pageOfSavedIdeas(db, account.id, query, language),
  )
  serve(router, listSavedIdeaIds, async ({ account }) => ({
    ids: await listSavedIds(db, account.id),
  }))
  serve(router, saveIdea, async (call) => {
    await requireIdea(db, call)
    if (!(await writeSavedIdea(db, call.account.id, call.params.id, call.body)))
      throw refuseIdea(404, 'board_not_found').at('boardId')
    return DONE
  })
  serve(router, unsaveIdea, ({ account, params }) =>
    deleteSavedIdea(db, account.id, params.id).then(() => DONE),
  )

  serve(router, listIdeaBoards, ({ account, query }) => pageOfBoards(db, account.id, query))
  serve(router, createIdeaBoard, async ({ account, body }) => {
    const board = await insertBoard(db, account.id, body, MOST_BOARDS)
    if (!board) throw refuseIdea(422, 'too_many_boards', MOST_BOARDS)
    return board
  })
  serve(router, changeIdeaBoard, async ({ account, params, body }) => {
    const board = await updateBoard(db, account.id, params.id, body)
    if (!board) throw refuseIdea(404, 'board_not_found')
    return board
  })
  serve(router, deleteIdeaBoard, async ({ account, params }) => {
    if (!(await deleteBoard(db, account.id, params.id))) throw refuseIdea(404, 'board_not_found')
    return DONE
  })
}
