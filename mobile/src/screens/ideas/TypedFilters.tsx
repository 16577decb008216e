import { formatQuantity, IdeaFilters, messagesIn } from '@saoek/domain'
import { useState, type ReactNode } from 'react'
import type { z } from 'zod'
import { Choices } from '../../components/Choices'
import { FieldRow } from '../../components/FieldRow'
import { TextField, type TextFieldProps } from '../../components/TextField'
import { useLanguage, useWords } from '../../i18n'
import { narrowIdeas, useIdeaSearch } from '../../store/ideaSearch'

const NAMES = ['maxCostTHB', 'minAreaM2', 'maxAreaM2'] as const
type Typed = Partial<Record<(typeof NAMES)[number], string>>

function typedNow(): Typed {
  const { filters } = useIdeaSearch.getState()
  return Object.fromEntries(
    NAMES.map((name) => [
      name,
      filters[name] === undefined ? undefined : formatQuantity(filters[name]),
    ]),
  )
}

/** Budget and area, with `children` between them. Each applies as soon as it reads as a number. */
export function TypedFilters({ children }: { children: ReactNode }): ReactNode {
  const { filters: words } = useWords('ideas')
  const { tiers, squareMetres } = useWords('common')
  const language = useLanguage()
  const tier = useIdeaSearch(({ filters }) => filters.tier ?? 'standard')
  const [typed, setTyped] = useState(typedNow)
  const [issues, setIssues] = useState<z.core.$ZodIssue[]>([])

  function field(name: keyof Typed): Partial<TextFieldProps> {
    return {
      value: typed[name] ?? '',
      inputMode: 'decimal',
      error: issues.find(({ path }) => path[0] === name)?.message,
      onChangeText(text): void {
        const next = { ...typed, [name]: text || undefined }
        const read = IdeaFilters.safeParse(next, messagesIn(language))
        setTyped(next)
        setIssues(read.error?.issues ?? [])
        if (read.success) narrowIdeas(read.data)
      },
    }
  }

  return (
    <>
      <TextField
        {...field('maxCostTHB')}
        label={words.budget}
        suffix="฿"
        placeholder={words.budgetExample}
      />
      <Choices
        label={words.tier}
        options={tiers}
        value={tier}
        onChange={(chosen) => narrowIdeas({ tier: chosen })}
      />
      {children}
      <FieldRow>
        <TextField {...field('minAreaM2')} label={words.minArea} suffix={squareMetres} />
        <TextField {...field('maxAreaM2')} label={words.maxArea} suffix={squareMetres} />
      </FieldRow>
    </>
  )
}
