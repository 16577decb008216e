import { createRequire } from 'node:module'

const locate = createRequire(import.meta.url).resolve

export const SARABUN = {
  regular: locate('@expo-google-fonts/sarabun/400Regular/Sarabun_400Regular.ttf'),
  bold: locate('@expo-google-fonts/sarabun/600SemiBold/Sarabun_600SemiBold.ttf'),
}

const WORDS = new Intl.Segmenter('th', { granularity: 'word' })
const LETTERS = new Intl.Segmenter('th', { granularity: 'grapheme' })

function split(text: string, segmenter: Intl.Segmenter): string[] {
  return Array.from(segmenter.segment(text), ({ segment }) => segment)
}

/** Words, each with the brackets and stops that must share its line, as in "(ตร.ม.)". */
function unbreakables(paragraph: string): string[] {
  const pieces: string[] = []
  for (const word of split(paragraph, WORDS)) {
    const last = pieces.at(-1)
    if (last && (/^[.,:;)%]/.test(word) || /[(.]$/.test(last))) pieces[pieces.length - 1] += word
    else pieces.push(word)
  }
  return pieces
}

/** Thai has no spaces to break at, so lines are broken here and not by pdfkit. */
export function breakLines(text: string, fits: (line: string) => boolean): string[] {
  return text.split(/\r?\n/).flatMap((paragraph) => {
    if (fits(paragraph)) return [paragraph]
    const pieces = unbreakables(paragraph).flatMap((word) =>
      fits(word) ? [word] : split(word, LETTERS),
    )
    const lines = ['']
    for (const piece of pieces) {
      const longer = lines.at(-1) + piece
      if (fits(longer.trimEnd())) lines[lines.length - 1] = longer
      else lines.push(piece)
    }
    return lines.map((line) => line.trim())
  })
}

/**
 * Spells ำ as ring, tone mark and า. The font engine does so only in a word that starts in Thai,
 * so in "PVCน้ำ" the two marks would collide.
 */
export function stackMarks(text: string): string {
  return text.replace(/([\u0E48-\u0E4B]?)\u0E33/g, '\u0E4D$1\u0E32')
}
