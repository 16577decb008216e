import { inBothLanguages, type Bilingual, type ErrorReply, type Language } from '@saoek/domain'

export type RefusalStatus = 401 | 403 | 404 | 409 | 413 | 422 | 429 | 500 | 503

/** A request that is turned down, with words fit to show in either language. */
export class Refusal extends Error {
  private readonly fields = new Map<string, Bilingual>()
  private details: object = {}

  constructor(
    readonly status: RefusalStatus,
    readonly code: string,
    readonly text: Bilingual,
  ) {
    super(`${code}: ${text.en}`)
  }

  /** Names the field at fault, so that a form can show the message beside it. */
  at(field: string, text = this.text): this {
    if (!this.fields.has(field)) this.fields.set(field, text)
    return this
  }

  /** Adds properties to the reply, for a client that acts on them. */
  with(details: object): this {
    this.details = details
    return this
  }

  reply(language: Language): ErrorReply {
    const fields = [...this.fields].map(([field, text]) => [field, text[language]])
    return {
      ...this.details,
      code: this.code,
      message: this.text[language],
      ...(fields.length > 0 && { fields: Object.fromEntries(fields) }),
    }
  }
}

type Phrases = Record<string, string | ((...values: never[]) => string)>
type ValuesOf<Phrase> = Phrase extends (...values: infer Values) => string ? Values : []

export type Refuse<P extends Phrases> = <Code extends keyof P & string>(
  status: RefusalStatus,
  code: Code,
  ...values: ValuesOf<P[Code]>
) => Refusal

/** Makes an area's `refuse` function from its two language files. */
export function refuser<P extends Phrases>(words: Record<Language, { refusals: P }>): Refuse<P> {
  return (status, code, ...values) => {
    const text = inBothLanguages((language) => {
      const phrase: Phrases[string] = words[language].refusals[code]
      return typeof phrase === 'string' ? phrase : phrase(...(values as never[]))
    })
    return new Refusal(status, code, text)
  }
}
