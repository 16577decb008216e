import type { MaterialSelection } from '@saoek/domain'
import { accountStore } from './stored'

const MOST_DRAFTS = 30

/** Edits that the server does not have, by the id of their idea or saved list. */
export const useMaterialDrafts = accountStore<{
  drafts: Partial<Record<string, MaterialSelection>>
}>('materialDrafts', () => ({ drafts: {} }))

export function setMaterialDraft(id: string, draft: MaterialSelection | undefined): void {
  const others = Object.entries(useMaterialDrafts.getState().drafts).filter(([key]) => key !== id)
  useMaterialDrafts.setState({
    drafts: { ...Object.fromEntries(others.slice(-MOST_DRAFTS)), ...(draft && { [id]: draft }) },
  })
}
