import { hasDesign, ideaFactLines, type Idea, type IdeaFactLine } from '@saoek/domain'
import { memo, type ReactNode } from 'react'
import { isRefusal } from '../../api/failure'
import { AfterFirstPaint } from '../../components/AfterFirstPaint'
import { Banner } from '../../components/Banner'
import { Button } from '../../components/Button'
import { Fetched } from '../../components/Fetched'
import { Figures } from '../../components/Figures'
import { Gallery } from '../../components/Gallery'
import type { IconName } from '../../components/Icon'
import { Column, Row } from '../../components/Layout'
import { Page } from '../../components/Page'
import { RoundButton } from '../../components/RoundButton'
import { Section } from '../../components/Section'
import { Tag } from '../../components/Tag'
import { Text } from '../../components/Text'
import { useIdea, useSimilarIdeas } from '../../hooks/ideas'
import { itemsOf } from '../../hooks/pages'
import { useLanguage, useWords } from '../../i18n'
import { shareLink } from '../../lib/shareLink'
import type { RouteProps } from '../../navigation/routes'
import { CostSection } from './CostSection'
import { IdeaRail } from './IdeaRail'
import { IdeaSkeleton } from './IdeaSkeleton'
import { NextSteps } from './NextSteps'
import { PlanSection } from './PlanSection'
import { PlotSection } from './PlotSection'
import { SaveHeart } from './SaveHeart'

const FACT_ICONS: Partial<Record<IdeaFactLine['fact'], IconName>> = {
  bedrooms: 'bed-outline',
  bathrooms: 'water-outline',
  storeys: 'layers-outline',
  areaM2: 'home-outline',
  coveredOutdoorM2: 'umbrella-outline',
  gardenM2: 'leaf-outline',
  parking: 'car-outline',
}

const SPACE_ICONS: typeof FACT_ICONS = {
  ...FACT_ICONS,
  bathrooms: undefined,
  size: 'resize-outline',
}

function Cover({ idea }: { idea: Idea }): ReactNode {
  const words = useWords('ideas')
  return (
    <>
      <Gallery pictures={idea.pictures} />
      <Column gap="none">
        <Text
          variant="caption"
          color="second"
        >{`${words.styles[idea.style]} · ${words.categories[idea.category]}`}</Text>
        <Text variant="subtitle">{idea.title}</Text>
        <Text variant="heading" color="green">
          {words.costRange(idea.costMinTHB, idea.costMaxTHB)}
        </Text>
      </Column>
    </>
  )
}

const Particulars = memo(function Particulars({ idea }: { idea: Idea }): ReactNode {
  const words = useWords('ideas')
  // That a bathroom has one bathroom goes without saying, so its size stands there.
  const icons = idea.category === 'house' ? FACT_ICONS : SPACE_ICONS
  const figures = ideaFactLines(idea, useLanguage()).flatMap(({ fact, ...line }) =>
    icons[fact] ? { ...line, icon: icons[fact] } : [],
  )
  return (
    <>
      <Figures figures={figures} />
      {!!idea.description && <Text selectable>{idea.description}</Text>}
      {hasDesign(idea) && (
        <>
          {idea.category === 'house' && (
            <Row wrap>
              {idea.features.map((feature) => (
                <Tag key={feature} tone="green" icon="checkmark" label={words.features[feature]} />
              ))}
            </Row>
          )}
          <PlanSection idea={idea} />
          <CostSection idea={idea} />
          {idea.smallestPlot && <PlotSection model={idea.model} plot={idea.smallestPlot} />}
        </>
      )}
      <NextSteps idea={idea} />
      {hasDesign(idea) && <Banner tone="grey" message={words.concept} />}
    </>
  )
})

function Similar({ id }: { id: string }): ReactNode {
  const words = useWords('ideas')
  const ideas = itemsOf(useSimilarIdeas(id).data)
  if (ideas.length === 0) return null
  return (
    <AfterFirstPaint>
      <Section title={words.detail.similar}>
        <IdeaRail ideas={ideas} />
      </Section>
    </AfterFirstPaint>
  )
}

export function IdeaScreen({ route, navigation }: RouteProps<'Idea'>): ReactNode {
  const { id } = route.params
  const words = useWords('ideas')
  const { share } = useWords('common')
  const { data, error, refetch, isPlaceholderData } = useIdea(id)
  // At first, as much as the list that opened it knew.
  const known = isRefusal(error) ? undefined : data
  const whole = isPlaceholderData ? undefined : known
  return (
    <Page
      compact
      title={known?.title ?? words.title}
      actions={
        known && (
          <>
            <RoundButton
              icon="share-outline"
              label={share}
              onPress={() => shareLink(`/ideas/${id}`, known.title)}
            />
            <SaveHeart idea={known} />
          </>
        )
      }
      footer={
        whole?.model && (
          <Button
            icon="list-outline"
            label={words.detail.materials}
            onPress={() => navigation.navigate('IdeaMaterials', { id })}
          />
        )
      }
    >
      {known && <Cover idea={known} />}
      <Fetched
        query={{ data: whole, error, refetch }}
        skeleton={<IdeaSkeleton withCover={!known} />}
      >
        {(idea) => (
          <AfterFirstPaint>
            <Particulars idea={idea} />
            <Similar id={id} />
          </AfterFirstPaint>
        )}
      </Fetched>
    </Page>
  )
}
