import type { LibraryIdea } from '@saoek/domain'

export type Phrase = [en: string, th: string]

/** Sentences, one after another. Thai parts them with a space alone. */
export const paragraph = (...sentences: Phrase[]): LibraryIdea['description'] => ({
  en: sentences.map(([en]) => en).join(' '),
  th: sentences.map(([, th]) => th).join(' '),
})

export const listOf = (items: Phrase[]): Phrase => [
  new Intl.ListFormat('en-GB').format(items.map(([en]) => en)),
  new Intl.ListFormat('th').format(items.map(([, th]) => th)),
]

const NUMBER_WORDS = ['no', 'one', 'two', 'three', 'four', 'five', 'six', 'seven', 'eight']

export const counted = (count: number, noun: string): string =>
  `${NUMBER_WORDS[count]} ${noun}${count === 1 ? '' : 's'}`
