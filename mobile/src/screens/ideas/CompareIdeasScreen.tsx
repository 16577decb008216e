import { DESIGN_FEATURES, formatPrice, ideaFactLines, Tier, type Idea } from '@saoek/domain'
import { useQueries } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { isRefusal } from '../../api/failure'
import { Fetched } from '../../components/Fetched'
import { Column, Row } from '../../components/Layout'
import { Menu } from '../../components/Menu'
import { Notice } from '../../components/Notice'
import { PageFrame, useEndRoom } from '../../components/PageFrame'
import { Photo } from '../../components/Photo'
import { Tap } from '../../components/Tap'
import { Text } from '../../components/Text'
import { ideaQuery } from '../../hooks/ideas'
import { useLanguage, useWords } from '../../i18n'
import { useStack } from '../../navigation/hooks'
import type { RouteProps } from '../../navigation/routes'
import { radius, space, useContentBox } from '../../theme'

export const MOST_COMPARED_HOUSES = 4

type Fact = [label: string, read: (idea: Idea) => string | false | undefined]

function useFacts(): Fact[] {
  const words = useWords('ideas')
  const { tiers } = useWords('common')
  const language = useLanguage()
  return [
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
}

function Table({ ideas }: { ideas: Idea[] }): ReactNode {
  const stack = useStack()
  const facts = useFacts().filter(([, read]) => ideas.some(read))
  return (
    <>
      <Row top>
        {ideas.map(({ id, title, pictures }) => (
          <Tap key={id} onPress={() => stack.push('Idea', { id })} style={styles.head}>
            <Photo picture={pictures[0]} width={240} style={styles.cover} />
            <Text variant="tag" align="center" numberOfLines={2}>
              {title}
            </Text>
          </Tap>
        ))}
      </Row>
      <ScrollView tabIndex={0} contentContainerStyle={{ paddingBottom: useEndRoom(false) }}>
        <Menu>
          {facts.map(([label, read]) => (
            <View key={label} accessible style={styles.fact}>
              <Text variant="caption" color="second" align="center">
                {label}
              </Text>
              <Row top>
                {ideas.map((idea) => (
                  <Text
                    key={idea.id}
                    variant={ideas.length > 2 ? 'caption' : 'body'}
                    strong
                    align="center"
                    grow
                  >
                    {read(idea) || '–'}
                  </Text>
                ))}
              </Row>
            </View>
          ))}
        </Menu>
      </ScrollView>
    </>
  )
}

export function CompareIdeasScreen({ route }: RouteProps<'CompareIdeas'>): ReactNode {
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
  return (
    <PageFrame compact title={words.sideBySide}>
      <Column grow gap="sm" style={{ paddingHorizontal: useContentBox().margin }}>
        <Fetched query={query}>
          {(ideas) =>
            ideas.length < 2 ? (
              <Notice icon="git-compare-outline" title={words.tickSome} />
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
  fact: { paddingVertical: space.sm },
})
