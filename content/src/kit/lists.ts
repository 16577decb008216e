export const times = <Item>(count: number, make: (index: number) => Item): Item[] =>
  Array.from({ length: count }, (_, index) => make(index))

/** The item with the lowest cost, and the first of them on a tie. */
export function cheapest<Item>(
  items: readonly Item[],
  costOf: (item: Item) => number,
): Item | undefined {
  const costs = items.map(costOf)
  return items[costs.indexOf(Math.min(...costs))]
}

/** Makes the value when it is first asked for, and keeps it. */
export function once<Value>(make: () => Value): () => Value {
  let value: Value | undefined
  return () => (value ??= make())
}
