import { entryOf } from './labels'

const USUAL_WASTE_PCT = 5

/** By category, or by a type within it. */
const WASTE_PCT: Record<string, number> = {
  tiles: 10,
  flooring: 7,
  'flooring underlay': 5,
  'flooring skirting': 5,
  paint: 10,
  'blocks brick': 0,
  'cement mortar': 0,
  adhesive: 0,
  'grout grout': 10,
  'waterproofing cementitious': 10,
  'garden decking': 7,
  'garden gravel': 0,
  'steel mesh': 10,
}

/** What calculators and material lists both allow for cutting and spills. */
export function usualWastePct(category: string, type: string): number {
  return (
    entryOf(WASTE_PCT, `${category} ${type}`) ?? entryOf(WASTE_PCT, category) ?? USUAL_WASTE_PCT
  )
}
