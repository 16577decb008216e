import { useScrollToTop } from '@react-navigation/native'
import type { FlashListRef, ListRenderItem } from '@shopify/flash-list'
import {
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react'
import { ActivityIndicator, Animated, View } from 'react-native'
import { itemsOf, type Pages } from '../hooks/pages'
import { useWords } from '../i18n'
import { useOnline } from '../lib/connection'
import { makeStyles, space, useContentBox, useTheme } from '../theme'
import { Fetched } from './Fetched'
import { Column } from './Layout'
import { LongList } from './LongList'
import { LargeTitle, PageFrame, useEndRoom, type FrameProps } from './PageFrame'
import { RowsSkeleton } from './Skeleton'
import { usePageScroll } from './usePageScroll'

interface ListPageProps<T> extends FrameProps {
  query: Pages<T>
  /** Keep it stable, or every row is drawn again with the page. */
  renderItem: (item: T) => ReactElement
  /** Usually a `Notice`. */
  empty: ReactNode
  skeleton?: ReactNode
  /** Scrolls with the rows, above them. */
  header?: ReactNode
  /** Stays in view when the title has scrolled away, as a search box does. */
  pinned?: ReactNode
  columns?: number
  /** The list returns to its top when this changes, as with another filter. */
  resetKey?: string
}

const HALF_GAP = space.md / 2

const keyOf = (item: { id: string }): string => item.id

/** A screen that is one endless list or grid, with all of its states. */
export function ListPage<T extends { id: string }>(props: ListPageProps<T>): ReactNode {
  const {
    query,
    renderItem,
    empty,
    skeleton = <RowsSkeleton />,
    header,
    pinned,
    columns = 1,
    resetKey,
    ...frame
  } = props
  const styles = useStyles()
  const words = useWords('common')
  const { colors } = useTheme()
  const online = useOnline()
  const { scrolled, scrollProps, refreshButton } = usePageScroll(query.refetch)
  const { margin } = useContentBox(frame.wide)
  const paddingBottom = useEndRoom(!!frame.footer)
  const list = useRef<FlashListRef<T>>(null)
  useScrollToTop(list)
  const [titleHeight, setTitleHeight] = useState(0)
  const [topHeight, setTopHeight] = useState(0)

  // Offline, the last filter's rows would pass for this one's for ever.
  const data = query.isPlaceholderData && !online ? undefined : query.data
  const items = useMemo(() => itemsOf(data), [data])
  const drawCell = useCallback<ListRenderItem<T>>(
    ({ item }) => <View style={styles.cell}>{renderItem(item)}</View>,
    [renderItem, styles],
  )
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false })
  }, [resetKey])

  const actions = (
    <>
      {refreshButton}
      {frame.actions}
    </>
  )
  const title = <LargeTitle {...frame} actions={actions} />
  const translateY = scrolled.interpolate({
    inputRange: [0, titleHeight + 1],
    outputRange: [0, -titleHeight],
    extrapolate: 'clamp',
  })
  return (
    <PageFrame {...frame} actions={actions} scrolled={scrolled}>
      {!!pinned && (
        <Animated.View
          onLayout={(event) => setTopHeight(event.nativeEvent.layout.height)}
          style={[styles.top, { paddingHorizontal: margin, transform: [{ translateY }] }]}
        >
          <View onLayout={(event) => setTitleHeight(event.nativeEvent.layout.height)}>{title}</View>
          <Column gap="xs" style={styles.pinned}>
            {pinned}
          </Column>
        </Animated.View>
      )}
      <View style={[styles.list, !!pinned && !topHeight && styles.unmeasured]}>
        <LongList
          {...scrollProps}
          ref={list}
          data={items}
          numColumns={columns}
          keyExtractor={keyOf}
          renderItem={drawCell}
          onEndReachedThreshold={1.5}
          onEndReached={() =>
            query.hasNextPage && !query.isFetchingNextPage && void query.fetchNextPage()
          }
          contentContainerStyle={{ paddingHorizontal: margin - HALF_GAP, paddingBottom }}
          ListHeaderComponent={
            <Column style={[styles.header, { paddingTop: pinned ? topHeight : 0 }]}>
              {!pinned && title}
              {header}
              <Fetched
                query={{ data, error: query.error, refetch: query.refetch }}
                skeleton={skeleton}
              >
                {() => items.length === 0 && empty}
              </Fetched>
            </Column>
          }
          ListFooterComponent={
            query.isFetchingNextPage ? (
              <ActivityIndicator
                aria-label={words.loading}
                color={colors.green}
                style={styles.more}
              />
            ) : null
          }
        />
      </View>
    </PageFrame>
  )
}

const useStyles = makeStyles(({ colors }) => ({
  top: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1, backgroundColor: colors.page },
  pinned: { paddingTop: space.sm, paddingBottom: space.xs },
  list: { flex: 1 },
  unmeasured: { opacity: 0 },
  header: { paddingHorizontal: HALF_GAP, paddingBottom: HALF_GAP },
  cell: { flexGrow: 1, padding: HALF_GAP },
  more: { padding: space.lg },
}))
