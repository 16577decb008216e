import { formatQuantity, squareWahOf, type Land } from '@saoek/domain'
import type { Words } from '../../i18n'

export function describeLand(land: Land, words: Words<'ideas'>): string {
  if ('plotAreaM2' in land)
    return words.land.about(words.squareWah(formatQuantity(squareWahOf(land.plotAreaM2))))
  return words.sides(formatQuantity(land.plotWidthM), formatQuantity(land.plotDepthM))
}
