import type { z } from 'zod'
import { COMMON_WORDS } from './i18n'
import type { Bilingual, Language } from './language'
import { groupDigits } from './money'

/** The options of a `refine`, or the rest of a custom issue, that carry its message. */
export function saying(message: Bilingual): { params: { message: Bilingual } } {
  return { params: { message } }
}

/** What is wrong with one field, naming the bound that it broke. */
export function describeIssue(
  issue: z.core.$ZodIssue | z.core.$ZodRawIssue,
  language: Language,
): string {
  const words = COMMON_WORDS[language]
  switch (issue.code) {
    case 'custom':
      return (issue.params?.message as Bilingual | undefined)?.[language] ?? words.invalid
    case 'too_small': {
      const bound = groupDigits(String(issue.minimum))
      if (issue.origin === 'string') return bound === '1' ? words.required : words.shortest(bound)
      if (issue.origin === 'array') return words.fewest(bound)
      return issue.inclusive ? words.atLeast(bound) : words.above(bound)
    }
    case 'too_big': {
      const bound = groupDigits(String(issue.maximum))
      if (issue.origin === 'string') return words.longest(bound)
      if (issue.origin === 'array') return words.most(bound)
      return issue.inclusive ? words.atMost(bound) : words.below(bound)
    }
    case 'invalid_value':
      return words.choose
    default:
      return 'input' in issue && issue.input == null ? words.required : words.invalid
  }
}

/** Parse options that write each issue's `message` in the reader's language. */
export function messagesIn(language: Language): { error: (issue: z.core.$ZodRawIssue) => string } {
  return { error: (issue) => describeIssue(issue, language) }
}
