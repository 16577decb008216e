export type IdeaParams = { Idea: { id: string } }
export const ideaScreens = {}
