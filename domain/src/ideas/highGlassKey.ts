import { formatQuantity } from '../common'
import { highGlassOf, type DesignModel } from '../design'
import type { DesignWords } from './i18n'

/** What the blue dashes on a storey's plan stand for, if it has any. */
export function highGlassKey(
  model: DesignModel,
  level: number,
  words: Pick<DesignWords, 'highGlass' | 'highGlassKey'>,
): string | undefined {
  const panes = highGlassOf(model, level)
  if (panes.length === 0) return undefined
  const kinds = new Set(panes.map(({ kind }) => words.highGlass[kind]))
  const areaM2 = panes.reduce((sum, pane) => sum + pane.areaM2, 0)
  return words.highGlassKey([...kinds].join(', '), formatQuantity(areaM2, 1))
}
