import { CompareIdeasScreen } from '../../screens/ideas/CompareIdeasScreen'
import { EditIdeaScreen, IdeaEditor } from '../../screens/ideas/IdeaEditorScreen'
import { IdeaScreen } from '../../screens/ideas/IdeaScreen'
import { IdeaShelvesScreen } from '../../screens/ideas/IdeaShelvesScreen'
import { OpsIdeasScreen } from '../../screens/ideas/OpsIdeasScreen'
import { SavedIdeasScreen } from '../../screens/ideas/SavedIdeasScreen'
import type { ScreenTable } from '../screenTable'

export type IdeaParams = {
  Idea: { id: string }
  IdeaShelves: undefined
  SavedIdeas: undefined
  CompareIdeas: { ids: string }
  OpsIdeas: undefined
  NewIdea: undefined
  EditIdea: { id: string }
}

export const ideaScreens: ScreenTable<IdeaParams> = {
  Idea: { component: IdeaScreen, path: 'ideas/:id' },
  IdeaShelves: { component: IdeaShelvesScreen, path: 'ideas/styles' },
  SavedIdeas: { component: SavedIdeasScreen, path: 'ideas/saved' },
  CompareIdeas: { component: CompareIdeasScreen, path: 'ideas/compare/:ids' },
  OpsIdeas: { component: OpsIdeasScreen, path: 'workbench/ideas', roles: ['ops'] },
  NewIdea: { component: IdeaEditor, path: 'workbench/ideas/new', roles: ['ops'] },
  EditIdea: { component: EditIdeaScreen, path: 'workbench/ideas/:id', roles: ['ops'] },
}
