import { distance } from 'fastest-levenshtein'
import { canBreakAt, isFigure, isThai, remembering, runsOf, singularOf } from './text'

const SAME_SOUND = [
  'คขฆ',
  'ชฉฌ',
  'สซศษ',
  'ทถธฐฑฒ',
  'ตฏ',
  'ดฎ',
  'นณ',
  'พผภ',
  'ฟฝ',
  'ยญ',
  'ลรฬ',
  'ไใ',
]
const SOUNDS = new Map(
  SAME_SOUND.flatMap((letters) => [...letters].map((letter) => [letter, letters[0]])),
)

/** Thai without the tones and silent letters that people most often get wrong. */
const soundOf = remembering((word) =>
  word
    .replace(/.\u0e4c|[\u0e47-\u0e4b]/g, '')
    .replace(/[ก-ไ]/g, (letter) => SOUNDS.get(letter) ?? letter),
)

const lettersOf = (word: string): string => [...word].sort().join('')

function slipsBetween(typed: string, word: string): number {
  const edits = distance(typed, word)
  return edits === 2 && lettersOf(typed) === lettersOf(word) ? 1 : edits
}

function nearestWord(typed: string, known: Set<string>): string | undefined {
  const sound = soundOf(typed)
  // One changed letter turns a short word into another word: ปูน is not ปืน.
  const allowed = sound.length >= 8 ? 2 : sound.length >= 4 ? 1 : 0
  let best: { word: string; cost: number } | undefined
  for (const word of known) {
    if (Math.abs(soundOf(word).length - sound.length) > allowed) continue
    const slips = slipsBetween(sound, soundOf(word))
    if (slips > allowed) continue
    const cost = slips + distance(typed, word) / 100
    if (!best || cost < best.cost) best = { word, cost }
  }
  return best?.word
}

/** Takes known words off both ends of a run, and corrects what is left between them. */
function respellThai(run: string, known: Set<string>): string {
  if (known.has(run)) return run
  const nearest = nearestWord(run, known)
  if (nearest) return nearest
  for (let length = run.length - 1; length > 1; length--) {
    const rest = run.length - length
    if (known.has(run.slice(0, length)) && canBreakAt(run, length))
      return run.slice(0, length) + respellThai(run.slice(length), known)
    if (known.has(run.slice(rest)) && canBreakAt(run, rest))
      return respellThai(run.slice(0, rest), known) + run.slice(rest)
  }
  return run
}

/** The text with each unknown word changed to the nearest known one, where there is one. */
export function respell(typed: string, known: Set<string>): string {
  return runsOf(typed)
    .map((run) => {
      if (isFigure(run) || known.has(run) || known.has(singularOf(run))) return run
      return isThai(run) ? respellThai(run, known) : (nearestWord(run, known) ?? run)
    })
    .join(' ')
}
