import {
  DESIGN_FEATURES,
  fitsLand,
  formatPrice,
  ideaFactLines,
  Tier,
  type ComparisonRow,
  type Idea,
} from '@saoek/domain'
import { useQueries } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { isRefusal } from '../../api/failure'
import { ComparisonGrid, ComparisonSkeleton } from '../../components/ComparisonGrid'
import { Fetched } from '../../components/Fetched'
import { Column, Row } from '../../components/Layout'
import { Notice } from '../../components/Notice'
import { PageFrame, useEndRoom } from '../../components/PageFrame'
import { Photo } from '../../components/Photo'
import { Bone } from '../../components/Skeleton'
import { Tap } from '../../components/Tap'
import { Text } from '../../components/Text'
import { ideaQuery } from '../../hooks/ideas'
import { useLanguage, useWords } from '../../i18n'
import { useStack } from '../../navigation/hooks'
import type { RouteProps } from '../../navigation/routes'
import { useIdeaSearch } from '../../store/ideaSearch'
import { radius, space, useContentBox } from '../../theme'

export const MOST_COMPARED_HOUSES = 4

type Fact = [label: string, read: (idea: Idea) => string | false | null | undefined]

function useRows(ideas: Idea[]): ComparisonRow[] {
  const words = useWords('ideas')
  const { tiers } = useWords('common')
  const language = useLanguage()
  const land = useIdeaSearch((search) => search.land)
  const facts: Fact[] = [
    [
      words.land.section,
      ({ smallestPlot }) =>
        land && smallestPlot && words.land[fitsLand(smallestPlot, land) ? 'fits' : 'tooSmall'],
    ],
    ...Tier.options.map((tier): Fact => [
      `${words.detail.cost} · ${tiers[tier]}`,
      ({ cost }) => cost && formatPrice(cost.byTier[tier]),
    ]),
    ...Object.values(words.facts).map((label): Fact => [
      label,
      (idea) => ideaFactLines(idea, language).find((line) => line.label === label)?.value,
    ]),
    ...DESIGN_FEATURES.map((feature): Fact => [
      words.features[feature],
      ({ features }) => features?.includes(feature) && words.saved.has,
    ]),
  ]
  return facts
    .filter(([, read]) => ideas.some(read))
    .map(([label, read]) => ({
      key: label,
      label,
      help: null,
      differs: true,
      cells: ideas.map((idea) => ({ text: read(idea) || null, isBest: false })),
    }))
}

function Table({ ideas }: { ideas: Idea[] }): ReactNode {
  const stack = useStack()
  const columns = ideas.map(({ id, title, pictures }) => ({ id, name: title, pictures }))
  return (
    <>
      <Row top>
        {columns.map(({ id, name, pictures }) => (
          <Tap key={id} onPress={() => stack.push('Idea', { id })} style={styles.head}>
            <Photo picture={pictures[0]} width={240} style={styles.cover} />
            <Text variant="tag" align="center" numberOfLines={2} maxFontSizeMultiplier={1.3}>
              {name}
            </Text>
          </Tap>
        ))}
      </Row>
      <ScrollView tabIndex={0} contentContainerStyle={{ paddingBottom: useEndRoom(false) }}>
        <ComparisonGrid columns={columns} rows={useRows(ideas)} />
      </ScrollView>
    </>
  )
}

export function CompareIdeasScreen({ route, navigation }: RouteProps<'CompareIdeas'>): ReactNode {
  const { saved: words } = useWords('ideas')
  const ids = [...new Set(route.params.ids.split(','))].slice(0, MOST_COMPARED_HOUSES)
  // One that has been unpublished drops out, and the others still compare.
  const queries = useQueries({ queries: ids.map(ideaQuery) }).filter(
    ({ error }) => !isRefusal(error),
  )
  const loaded = queries.flatMap(({ data }) => data ?? [])
  const query = {
    data: loaded.length === queries.length ? loaded : undefined,
    error: queries.find(({ error }) => error)?.error ?? null,
    refetch: () => Promise.all(queries.map(({ refetch }) => refetch())),
  }
  const openSaved = { label: words.title, onPress: () => navigation.popTo('SavedIdeas') }
  return (
    <PageFrame compact title={words.sideBySide}>
      <Column grow gap="sm" style={{ paddingHorizontal: useContentBox().margin }}>
        <Fetched
          query={query}
          skeleton={<ComparisonSkeleton count={ids.length} head={<Bone aspectRatio={4 / 3} />} />}
        >
          {(ideas) =>
            ideas.length < 2 ? (
              <Notice icon="git-compare-outline" title={words.tickSome} action={openSaved} />
            ) : (
              <Table ideas={ideas} />
            )
          }
        </Fetched>
      </Column>
    </PageFrame>
  )
}

const styles = StyleSheet.create({
  head: { flex: 1, gap: space.xs },
  cover: { aspectRatio: 4 / 3, borderRadius: radius.tile },
})
