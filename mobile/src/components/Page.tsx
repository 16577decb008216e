import type { ReactNode, Ref } from 'react'
import { Animated, type ScrollView } from 'react-native'
import { space, useContentBox } from '../theme'
import { LargeTitle, PageFrame, useEndRoom, type FrameProps } from './PageFrame'
import { usePageScroll } from './usePageScroll'

interface PageProps extends FrameProps {
  children: ReactNode
  onRefresh?: () => Promise<unknown>
  scrollRef?: Ref<ScrollView>
}

/** A scrolling screen. Its children stand in a column, a card's gap apart. */
export function Page({ children, onRefresh, scrollRef, ...frame }: PageProps): ReactNode {
  const { scrolled, scrollProps, refreshButton } = usePageScroll(onRefresh)
  const { margin } = useContentBox(frame.wide)
  const paddingBottom = useEndRoom(!!frame.footer)
  const actions = (
    <>
      {refreshButton}
      {frame.actions}
    </>
  )
  return (
    <PageFrame {...frame} actions={actions} scrolled={scrolled}>
      <Animated.ScrollView
        {...scrollProps}
        ref={scrollRef}
        tabIndex={0}
        contentContainerStyle={{ paddingHorizontal: margin, paddingBottom, gap: space.md }}
      >
        <LargeTitle {...frame} actions={actions} />
        {children}
      </Animated.ScrollView>
    </PageFrame>
  )
}
