import { seeded } from '@saoek/content/kit/random'
import { SAMPLE_RANGE } from './range'
import type { Sample } from './sample'

/** A larger catalogue for timing: the sample range again under more series, brands and prices. */
export function scaledRange(count: number): Sample[] {
  return Array.from({ length: count }, (_, index) => {
    const sample = SAMPLE_RANGE[index % SAMPLE_RANGE.length]
    const series = Math.floor(index / SAMPLE_RANGE.length)
    const { sku, family, name, brand, price } = sample
    return {
      ...sample,
      sku: `${sku}-S${series}`,
      family: family && `${family}-S${series}`,
      name: [`${name[0]} series ${series}`, `${name[1]} รุ่น ${series}`],
      brand: brand && { ...brand, en: `${brand.en} ${series % 8}` },
      price: Math.ceil(price * seeded(`${family ?? sku}${series}`)(0.7, 1.4)),
    }
  })
}
