import { toArabicDigits } from '@saoek/domain'

/** A run of Thai, a Latin word, or a number, size or fraction. Everything else separates them. */
const RUNS = /[ก-ฮะ-ฺเ-ๅ็-์]+|[^\P{L}\p{Script=Thai}]+|\d+(?:[./x]\d+)*/gu
const LONGEST_RUN = 120
const MOST_REMEMBERED = 20_000
const segmenter = new Intl.Segmenter('th', { granularity: 'word' })

export const isThai = (run: string): boolean => run >= 'ก' && run < '๏'
export const isFigure = (run: string): boolean => run < ':'

/** Remembers the answers of a pure function. Catalogues repeat the same few thousand runs. */
export function remembering<T>(work: (text: string) => T): (text: string) => T {
  const answers = new Map<string, T>()
  return (text) => {
    let answer = answers.get(text)
    if (answer === undefined) {
      if (answers.size >= MOST_REMEMBERED) answers.clear()
      answers.set(text, (answer = work(text)))
    }
    return answer
  }
}

/** One spelling for all text that looks the same, and for each way of typing a size. */
export function foldText(text: string): string {
  return toArabicDigits(text.normalize('NFKD').toLowerCase())
    .replace(/[\u00ad\u0300-\u036f\u200b-\u200f\u202a-\u202e\u2060\ufeff]/g, '')
    .replaceAll('เเ', 'แ')
    .replace(/\u0e4d([\u0e48-\u0e4b]?)า/g, '$1ำ')
    .replace(/ำ([\u0e48-\u0e4b])/g, '$1ำ')
    .replace(/([\u0e48-\u0e4c])([\u0e31\u0e34-\u0e39])/g, '$2$1')
    .replace(/([\u0e31\u0e34-\u0e3a\u0e47-\u0e4c])\1+/g, '$1')
    .replaceAll('\u2044', '/')
    .replace(/(\d),(?=\d{3})/g, '$1')
    .replace(/(\d)\s*[x×*]\s*(?=\d)/g, '$1x')
    .replace(/(\d)\.0+(?!\d)|(\d\.\d*[1-9])0+(?!\d)/g, '$1$2')
}

export function runsOf(text: string): string[] {
  return (foldText(text).match(RUNS) ?? []).map((run) => run.slice(0, LONGEST_RUN).toWellFormed())
}

export const thaiWordsOf = remembering((run) =>
  Array.from(segmenter.segment(run), ({ segment }) => segment),
)

/** The segmenter cuts loanwords differently in each context. Trigrams match however it cut. */
export function trigramsOf(run: string): string[] {
  return Array.from({ length: Math.max(0, run.length - 2) }, (_, at) => run.slice(at, at + 3))
}

export function singularOf(word: string): string {
  return word.length > 3 && word.endsWith('s')
    ? word.replace(/ies$/, 'y').replace(/(?<=ch|sh|x|ss)es$|(?<![su])s$/, '')
    : word
}

/** False inside a syllable: after a leading vowel, or before a mark or a trailing vowel. */
export function canBreakAt(run: string, at: number): boolean {
  return (
    at === 0 ||
    at === run.length ||
    !(/[เ-ไ\u0e31]/.test(run[at - 1]) || /[\u0e30-\u0e3a\u0e47-\u0e4c]/.test(run[at]))
  )
}
