import { z } from 'zod'

export const Language = z.enum(['en', 'th'])
export type Language = z.infer<typeof Language>

export const Bilingual = z.object({ en: z.string(), th: z.string() })
export type Bilingual = z.infer<typeof Bilingual>

/** Staff may fill in one language only, so a blank gives way to the other. */
export function inLanguage(text: Record<Language, string | null>, language: Language): string {
  return text[language] || text.en || text.th || ''
}

export function inBothLanguages(write: (language: Language) => string): Bilingual {
  return { en: write('en'), th: write('th') }
}
