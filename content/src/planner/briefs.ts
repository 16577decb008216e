import type { IdeaStyle } from '@saoek/domain'

export type Family =
  'compact' | 'hall' | 'narrow' | 'bar' | 'ell' | 'court' | 'pavilions' | 'bridge'

/** What a house must be. The planner draws until it has a plan that meets it. */
export interface Brief {
  style: IdeaStyle
  family: Family
  storeys: number
  bedrooms: number
  cars: number
  onStilts: boolean
}

// Each entry is a family, then three digits: storeys, bedrooms and cars. `s` in place of the cars
// stands the house on stilts. A `bridge` carries its upper floor over the carport.
const BRIEFS: Record<IdeaStyle, string> = {
  modern: `bridge242 ell131 bridge231 narrow331 ell232 compact121 hall241 bridge372 court141 narrow231
    compact131 hall230 bar120 bridge232 narrow341 compact110 pavilions131 bridge362 ell241 hall131 narrow221 bridge241`,
  minimal: `compact121 hall230 compact110 bar120 narrow231 compact131 bridge231 ell130 narrow120 hall131
    compact120 narrow220 pavilions120 hall241 bar131 compact111 ell231 narrow331 compact130 bridge242 court130 narrow110`,
  contemporary: `bridge242 hall131 bridge231 ell131 hall241 compact131 bridge252 compact121 ell232 court141
    narrow231 hall132 bridge232 compact120 hall252 ell142 bar131 bridge362 hall230 compact141 narrow221 bridge241`,
  tropical: `ell231 court130 bridge242 ell131 hall230 pavilions120 bar130 bridge231 compact121 court141
    hall241 compact12s ell242 pavilions131 narrow231 compact131 bridge252 ell120 hall131 bar12s court151 compact110`,
  thai_contemporary: `hall131 pavilions13s hall230 ell130 compact12s bridge242 court140 compact131 ell231 bar12s
    hall241 pavilions121 ell13s compact120 bridge231 hall13s court131 compact11s hall252 bar130 compact121 pavilions141`,
  lanna: `pavilions12s compact12s hall13s ell13s pavilions13s compact11s court13s hall230 compact13s pavilions130
    ell12s compact121 hall12s pavilions14s bar12s court14s hall131 compact120 hall240 ell130 compact14s pavilions11s`,
  nordic: `pavilions131 compact121 hall230 ell131 narrow231 pavilions120 bridge231 compact131 court130 compact111
    ell231 compact110 hall131 bridge242 pavilions141 narrow220 bar120 hall241 compact120 court141 narrow331 ell120`,
  japanese: `bar120 hall230 ell131 compact121 court130 bridge231 bar131 compact110 hall131 narrow231
    ell120 ell231 compact131 pavilions120 court141 hall241 compact120 hall120 bar110 pavilions131 narrow221 compact130`,
  loft: `bridge231 compact121 narrow331 hall230 ell131 bridge242 compact110 narrow231 hall131 ell231
    bar120 narrow341 compact131 pavilions121 bridge361 court131 narrow220 hall241 compact120 bridge232 narrow221 bar131`,
  colonial: `hall240 hall130 hall231 court130 hall241 compact120 hall252 narrow230 hall131 hall230
    court140 bar120 hall250 hall120 narrow330 compact131 hall242 ell130 hall370 hall141 narrow220 bar130`,
  farmhouse: `hall231 ell131 bar130 hall241 compact121 ell231 hall131 court141 compact131 bridge242
    bar120 pavilions131 hall230 compact110 ell142 narrow220 bridge231 compact120 ell241 hall252 ell120 compact141`,
}

export function briefsOf(style: IdeaStyle): Brief[] {
  return [...BRIEFS[style].matchAll(/([a-z]+)(\d)(\d)([\ds])/g)].map(
    ([, family, storeys, bedrooms, cars]) => ({
      style,
      family: family as Family,
      storeys: Number(storeys),
      bedrooms: Number(bedrooms),
      cars: cars === 's' ? 0 : Number(cars),
      onStilts: cars === 's',
    }),
  )
}
