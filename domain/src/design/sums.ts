export const toHundredths = (value: number): number => Math.round(value * 100) / 100

/** A total of lengths or areas, to the nearest hundredth. */
export const totalOf = <Item>(items: Item[], measure: (item: Item) => number): number =>
  toHundredths(items.reduce((sum, item) => sum + measure(item), 0))
