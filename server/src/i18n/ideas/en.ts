export const en = {
  refusals: {
    idea_not_found: 'This idea is no longer in the library.',
    board_not_found: 'This board could not be found.',
    too_many_boards: (most: number): string => `You can have at most ${most} boards.`,
    idea_needs_photo: 'Add at least one photo.',
    idea_needs_cost: 'Give the lowest and the highest cost.',
    cost_range_reversed: 'The lowest cost is above the highest.',
  },
  pdf: {
    facts: 'Key facts',
    cost: 'Indicative cost',
    range: 'Range',
    street: 'Street',
    tiers: { basic: 'Basic', standard: 'Standard', premium: 'Premium' },
  },
}
