import {
  DESIGN_WORDS,
  designFacts,
  designFloors,
  ideaCost,
  smallestPlot,
  sumExact,
  toBaht,
  type DesignModel,
  type EditableIdea,
  type IdeaCategory,
  type IdeaDesign,
  type IdeaSummary,
  type Picture,
  type RateTable,
} from '@saoek/domain'
import { IDEA_LEXICON } from './ideaSearch'
import { foldText } from './search'

export type IdeaFields = Omit<EditableIdea, 'id' | 'fromLibrary'> & { pictures: Picture[] }

/** An idea as stored. All that lists show and filter by is worked out from this. */
export interface IdeaSource {
  id: string
  place: number
  shipped: Partial<IdeaFields>
  edits: Partial<IdeaFields>
  model: DesignModel | null
  /** Of what the library gave. Null for an idea that ops added. */
  fingerprint: string | null
}

/** Raise the number when `ideaColumns` changes. Servers store the library again as they start. */
export const IDEA_COLUMNS_VERSION = JSON.stringify([1, IDEA_LEXICON.words])

const ROOF_WORDS: Partial<Record<DesignModel['roofs'][number]['form'], string>> = {
  gable: 'gable roof หลังคาจั่ว',
  hip: 'hip roof หลังคาปั้นหยา',
  shed: 'shed roof หลังคาเพิงหมาแหงน',
  flat: 'flat roof หลังคาแบน',
  parapet: 'flat roof หลังคาแบน',
}

const UNSET = {
  published: true,
  photos: [],
  areaM2: null,
  bedrooms: null,
  bathrooms: null,
  costMinTHB: null,
  costMaxTHB: null,
}

export function fieldsOf({ shipped, edits }: IdeaSource): IdeaFields {
  return { ...UNSET, ...shipped, ...edits } as IdeaFields
}

export function designOf(category: IdeaCategory, model: DesignModel, rates: RateTable): IdeaDesign {
  const facts = designFacts(model)
  const { widthM, depthM, coveredOutdoorM2, gardenM2, parking, features } = facts
  return {
    ...{ model, widthM, depthM, coveredOutdoorM2, gardenM2, parking, features },
    indoorM2: facts.areaM2,
    floors: designFloors(model),
    cost: ideaCost(category, facts, rates),
    smallestPlot: category === 'house' ? smallestPlot(facts) : null,
  }
}

type Measures = Pick<IdeaSummary, 'areaM2' | 'bedrooms' | 'bathrooms' | 'storeys'> &
  Partial<Pick<IdeaDesign, 'parking' | 'features' | 'smallestPlot'>> & {
    costs: IdeaDesign['cost']['byTier']
  }

function measuresOf(fields: IdeaFields, model: DesignModel | null, rates: RateTable): Measures {
  if (!model) {
    const [basic, premium] = [fields.costMinTHB!, fields.costMaxTHB!]
    return {
      ...fields,
      storeys: null,
      costs: { basic, premium, standard: toBaht(sumExact([basic, premium]).dividedBy(2)) },
    }
  }
  const facts = designFacts(model)
  const costs = ideaCost(fields.category, facts, rates).byTier
  if (fields.category === 'house') return { ...facts, costs, smallestPlot: smallestPlot(facts) }
  const areaM2 = sumExact([facts.areaM2, facts.coveredOutdoorM2, facts.gardenM2]).toNumber()
  return {
    ...facts,
    costs,
    areaM2,
    bedrooms: null,
    bathrooms: facts.bathrooms || null,
    storeys: null,
  }
}

/** The columns of an idea's two rows. */
export function ideaColumns(source: IdeaSource, rates: RateTable): Record<string, unknown> {
  const fields = fieldsOf(source)
  const { id, model } = source
  const { category, style, published, pictures, titleEn, titleTh, descriptionEn, descriptionTh } =
    fields
  const {
    areaM2,
    bedrooms,
    bathrooms,
    storeys,
    parking,
    features = [],
    costs,
    smallestPlot: plot,
  } = measuresOf(fields, model, rates)
  const listed = { id, category, style, published, bedrooms, bathrooms, storeys }
  const shown = {
    pictures,
    imageUrls: pictures.map(({ url }) => url),
    areaM2,
    costMinTHB: costs.basic,
    costMaxTHB: costs.premium,
  }
  const card = (title: string, description: string): string =>
    JSON.stringify({ ...listed, title, description, ...shown } satisfies IdeaSummary)
  const parts = [
    ...(model?.roofs.map(({ form }) => ROOF_WORDS[form] ?? '') ?? []),
    ...Object.values(DESIGN_WORDS).flatMap(({ rooms, styles }) => [
      styles[style],
      ...(model?.storeys[0].rooms.map(({ kind }) => rooms[kind]) ?? []),
    ]),
  ]
  return {
    ...source,
    ...listed,
    parking,
    features,
    titles: foldText(`${titleEn} | ${titleTh}`),
    area_m2: areaM2 ?? 0,
    plot_width_m: plot?.widthM,
    plot_depth_m: plot?.depthM,
    plot_area_m2: plot?.areaM2,
    cost_basic: costs.basic,
    cost_standard: costs.standard,
    cost_premium: costs.premium,
    words: IDEA_LEXICON.termsOf(
      [titleEn, titleTh, descriptionEn, descriptionTh, ...new Set(parts)].join(' '),
    ),
    card_en: card(titleEn, descriptionEn),
    card_th: card(titleTh, descriptionTh),
  }
}
