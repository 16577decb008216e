import {
  canBreakAt,
  isFigure,
  isThai,
  remembering,
  runsOf,
  singularOf,
  thaiWordsOf,
  trigramsOf,
} from './text'

/** One word or phrase of a search. It matches a record that has every term of any one option. */
export type Clause = string[][]

interface Phrase {
  /** Latin words are singular and joined by a space. */
  spelling: string
  concept: string
}

// prettier-ignore
const FILLER = new Set(['a', 'an', 'the', 'for', 'of', 'with', 'and', 'to', 'my', 'สำหรับ', 'แบบ', 'มี', 'และ', 'กับ', 'ที่', 'ใช้', 'ขนาด', 'ราคา', 'ยี่ห้อ', 'พร้อม'])
const MOST_CLAUSES = 16
const PREFIX = '*'

const spellingOf = (runs: string[]): string =>
  runs.map((run) => (isThai(run) ? run : singularOf(run))).join(' ')

/** 60x30 is 30x60, and a block's 20x60x7.5 is found by 20x60 or by 7.5 too. */
function figureTerms(run: string): string[] {
  const sides = run.split('x')
  const inOrder = (some: string[]): string => some.sort((a, b) => Number(a) - Number(b)).join('x')
  return sides.length > 1 ? [inOrder([...sides]), inOrder(sides.slice(0, 2)), ...sides] : [run]
}

/** Turns text into search terms. Words of one group share a concept term, such as `#tile`. */
export class Lexicon {
  /** Every spelling in the groups, to correct towards. */
  readonly words: string[]
  private readonly byFirstLetter = new Map<string, Phrase[]>()
  private readonly thaiTerms = remembering((run) => [
    ...thaiWordsOf(run),
    ...this.pieces(run).flatMap((piece) => (typeof piece === 'string' ? thaiWordsOf(piece) : [])),
    ...trigramsOf(run),
  ])

  constructor(groups: string[][] = []) {
    const phrases = groups.flatMap((group) =>
      group.map((words) => ({
        spelling: spellingOf(runsOf(words)),
        concept: `#${runsOf(group[0]).join('_')}`,
      })),
    )
    for (const phrase of phrases.sort((a, b) => b.spelling.length - a.spelling.length))
      this.byFirstLetter.set(phrase.spelling[0], [
        ...(this.byFirstLetter.get(phrase.spelling[0]) ?? []),
        phrase,
      ])
    this.words = [...new Set(groups.flat().flatMap(runsOf))]
  }

  /** The terms to store for a text, with `array_to_tsvector`. None holds a space or a quote. */
  termsOf(text: string): string[] {
    const runs = runsOf(text)
    const plain = runs.flatMap((run) =>
      isThai(run) ? this.thaiTerms(run) : isFigure(run) ? figureTerms(run) : singularOf(run),
    )
    return [
      ...plain,
      ...this.pieces(spellingOf(runs)).flatMap((piece) =>
        typeof piece === 'string' ? [] : piece.concept,
      ),
    ]
  }

  /** The text as a person reads it: its longest phrases as concepts, and the words between. */
  keywordsOf(text: string): string[] {
    return this.clausesOf(text).map(([[term]]) => term)
  }

  /** With `isUnfinished`, the last word also matches any that starts with it. */
  clausesOf(typed: string, isUnfinished = false): Clause[] {
    const pieces = this.pieces(spellingOf(runsOf(typed))).flatMap((piece): (Phrase | string)[] =>
      typeof piece === 'string'
        ? piece
            .split(' ')
            .filter(Boolean)
            .flatMap((run) => (isThai(run) ? thaiWordsOf(run) : run))
        : [piece],
    )
    const telling = pieces.filter((piece) => typeof piece !== 'string' || !FILLER.has(piece))
    const kept = (telling.length ? telling : pieces).slice(0, MOST_CLAUSES)
    return kept.map((piece, index): Clause => {
      const spelling = typeof piece === 'string' ? piece : piece.spelling
      const words = spelling
        .split(' ')
        .map((word) => (isFigure(word) ? figureTerms(word)[0] : word))
      const letters = words.flatMap((word) =>
        isThai(word) && word.length > 3 ? trigramsOf(word) : word,
      )
      const options = typeof piece === 'string' ? [words] : [[piece.concept]]
      if (letters[0] !== options[0][0] && spelling.length > 2) options.push(letters)
      if (isUnfinished && index === kept.length - 1 && words.length === 1)
        options.push([spelling + PREFIX])
      return options
    })
  }

  private phrasesAt(spelling: string, at: number): Phrase[] {
    const isEdge = (edge: number): boolean =>
      edge === 0 ||
      edge === spelling.length ||
      spelling[edge] === ' ' ||
      spelling[edge - 1] === ' ' ||
      (isThai(spelling[edge]) && canBreakAt(spelling, edge))
    if (!isEdge(at)) return []
    return (this.byFirstLetter.get(spelling[at]) ?? []).filter(
      (phrase) => spelling.startsWith(phrase.spelling, at) && isEdge(at + phrase.spelling.length),
    )
  }

  /** Cuts text at its longest known phrases, from the left. */
  private pieces(spelling: string): (Phrase | string)[] {
    const pieces: (Phrase | string)[] = []
    let from = 0
    for (let at = 0; at < spelling.length;) {
      const [phrase] = this.phrasesAt(spelling, at)
      if (phrase) pieces.push(spelling.slice(from, at), phrase)
      at += phrase?.spelling.length ?? 1
      if (phrase) from = at
    }
    return [...pieces, spelling.slice(from)].filter(Boolean)
  }
}

const quoted = (term: string): string =>
  term.endsWith(PREFIX) ? `'${term.slice(0, -1)}':*` : `'${term}'`

/** Text for `$1::tsquery`. Empty when there are no clauses. */
export function tsqueryOf(clauses: Clause[], joiner: '&' | '|' = '&'): string {
  return clauses
    .map((options) => `(${options.map((terms) => terms.map(quoted).join('&')).join('|')})`)
    .join(joiner)
}
