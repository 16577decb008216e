import type { Idea, Language, Role } from '@saoek/domain'
import { refuseIdea } from '../i18n/ideas'
import type { Db } from '../lib/db'
import { designOf } from '../lib/ideaRecord'
import { findIdea, type ModelledIdea } from '../models/ideas'
import { readRates } from '../models/rates'

interface IdeaCall {
  account: { role: Role }
  params: { id: string }
  language: Language
}

/** Only ops can see an idea that is not published. */
export async function requireIdea(
  db: Db,
  { account, params, language }: IdeaCall,
): Promise<ModelledIdea> {
  const idea = await findIdea(db, params.id, language)
  if (!idea || !(idea.summary.published || account.role === 'ops'))
    throw refuseIdea(404, 'idea_not_found')
  return idea
}

export async function describeIdea(db: Db, call: IdeaCall): Promise<Idea> {
  const { summary, model } = await requireIdea(db, call)
  return model ? { ...summary, ...designOf(summary.category, model, await readRates(db)) } : summary
}
