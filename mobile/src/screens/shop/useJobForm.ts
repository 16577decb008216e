import {
  JOB_FIGURES,
  JOB_SURFACES,
  KeptRoom,
  meetsNeed,
  messagesIn,
  type Calculator,
  type JobFigure,
  type JobFigures,
  type JobInput,
  type JobSurface,
  type Product,
} from '@saoek/domain'
import { useState } from 'react'
import { useLanguage } from '../../i18n'
import { useShop } from '../../store/shop'
import { ROOM_SURFACES, UNMEASURED_ROOM } from './RoomRow'

type Draft = Record<JobFigure, string | number> & { surface: JobSurface; isWet: boolean }

interface JobForm {
  draft: Draft
  fields: { name: JobFigure; error?: string }[]
  /** Undefined until every figure is good. */
  input: JobInput | undefined
  change: (part: Partial<Draft>) => void
}

/** A calculator's figures. They start from the kept room, and a room typed here is kept too. */
export function useJobForm(product: Product, { surfaces, usual }: Calculator): JobForm {
  const messages = messagesIn(useLanguage())
  const [draft, setDraft] = useState<Draft>(() => ({
    ...UNMEASURED_ROOM,
    ...usual,
    surface: surfaces[0],
    isWet: meetsNeed(product, 'wet_floor_tile'),
    ...useShop.getState().room,
  }))
  const asked: JobFigure[] = [
    ...JOB_SURFACES[draft.surface].asks,
    'wastePct',
    ...(product.category === 'paint' ? (['coats'] as const) : []),
  ]
  const read = asked.map((name) => ({
    name,
    ...JOB_FIGURES[name].safeParse(draft[name], messages),
  }))
  const figures = {
    ...usual,
    ...Object.fromEntries(read.map(({ name, data }) => [name, data])),
  } as JobFigures

  function change(part: Partial<Draft>): void {
    const next = { ...draft, ...part }
    setDraft(next)
    const room = KeptRoom.safeParse(next).data
    if (room && !part.surface && ROOM_SURFACES.includes(next.surface)) useShop.setState({ room })
  }

  return {
    draft,
    change,
    fields: read.map(({ name, error }) => ({
      name,
      error: draft[name] === '' ? undefined : error?.issues[0].message,
    })),
    input: read.every(({ success }) => success)
      ? { figures, surface: draft.surface, isWet: draft.isWet }
      : undefined,
  }
}
