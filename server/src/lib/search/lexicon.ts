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
const FILLER = new Set(['a', 'an', 'the', 'for', 'of', 'with', 'and', 'to', 'my', 'i', 'want', 'need', 'buy', 'cheap', 'best', 'good', 'price', 'อยาก', 'ได้', 'อยากได้', 'ซื้อ', 'ขาย', 'ถูก', 'สวย', 'สำหรับ', 'แบบ', 'มี', 'และ', 'กับ', 'ที่', 'ใช้', 'ขนาด', 'ราคา', 'ยี่ห้อ', 'พร้อม'])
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

const plainTerm = (word: string): string => (isFigure(word) ? figureTerms(word)[0] : word)

const wordsIn = remembering((spelling) =>
  spelling
    .split(' ')
    .filter(Boolean)
    .flatMap((run) => (isThai(run) ? thaiWordsOf(run) : run)),
)

function isEdge(spelling: string, at: number): boolean {
  if (at === 0 || at === spelling.length || spelling[at] === ' ' || spelling[at - 1] === ' ')
    return true
  return isThai(spelling[at]) && canBreakAt(spelling, at)
}

/** Turns text into search terms. Words of one group share a concept term, such as `#tile`. */
export class Lexicon {
  /** Every spelling in the groups, to correct towards. */
  readonly words: string[]
  private readonly byFirstLetters = new Map<string, Phrase[]>()
  private readonly runTerms = remembering((run): string[] => {
    if (!isThai(run)) return isFigure(run) ? figureTerms(run) : [singularOf(run)]
    const between = this.pieces(run).filter((piece) => typeof piece === 'string')
    return [...new Set([...thaiWordsOf(run), ...between, ...trigramsOf(run)])]
  })

  constructor(groups: string[][] = []) {
    const phrases = groups.flatMap((group) =>
      group.map((words) => ({
        spelling: spellingOf(runsOf(words)),
        concept: `#${runsOf(group[0]).join('_')}`,
      })),
    )
    for (const phrase of phrases.sort((a, b) => b.spelling.length - a.spelling.length)) {
      const start = phrase.spelling.slice(0, 2).trimEnd()
      this.byFirstLetters.set(start, [...(this.byFirstLetters.get(start) ?? []), phrase])
    }
    this.words = [...new Set(groups.flat().flatMap(runsOf))]
  }

  /** The terms to store for a text, with `array_to_tsvector`. None holds a space or a quote. */
  termsOf(text: string): string[] {
    return this.read(text).terms
  }

  /** `keywords` is the text as a person reads it: known phrases as concepts, and the words between. */
  read(text: string): { runs: string[]; terms: string[]; keywords: string[] } {
    const runs = runsOf(text)
    const [terms, keywords]: string[][] = [[], []]
    for (const run of runs) terms.push(...this.runTerms(run))
    for (const piece of this.pieces(spellingOf(runs))) {
      if (typeof piece !== 'string') terms.push(piece.concept)
      keywords.push(typeof piece === 'string' ? plainTerm(piece) : piece.concept)
    }
    return { runs, terms, keywords }
  }

  /** With `isUnfinished`, the last word also matches any that starts with it. */
  clausesOf(typed: string, isUnfinished = false): Clause[] {
    const pieces = this.pieces(spellingOf(runsOf(typed)))
    const telling = pieces.filter((piece) => typeof piece !== 'string' || !FILLER.has(piece))
    const kept = (telling.length ? telling : pieces).slice(0, MOST_CLAUSES)
    return kept.map((piece, index): Clause => {
      const spelling = typeof piece === 'string' ? piece : piece.spelling
      const words = spelling.split(' ').map(plainTerm)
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

  /** Cuts text into its longest known phrases, from the left, and the words between them. */
  private pieces(spelling: string): (Phrase | string)[] {
    const pieces: (Phrase | string)[] = []
    let from = 0
    for (let at = 0; at < spelling.length; at = Math.max(at + 1, from)) {
      const phrase = this.byFirstLetters
        .get(spelling.slice(at, at + 2).trimEnd())
        ?.find(
          (known) =>
            spelling.startsWith(known.spelling, at) && isEdge(spelling, at + known.spelling.length),
        )
      if (!phrase || !isEdge(spelling, at)) continue
      pieces.push(...wordsIn(spelling.slice(from, at)), phrase)
      from = at + phrase.spelling.length
    }
    return pieces.concat(wordsIn(spelling.slice(from)))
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
