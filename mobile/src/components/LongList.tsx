import { useIsFocused } from '@react-navigation/native'
import {
  AnimatedFlashList,
  type FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list'
import { memo, useDeferredValue, type ReactNode, type Ref } from 'react'

const List = AnimatedFlashList as unknown as typeof FlashList

// A third of a screen.
const DRAWN_AHEAD = 250
const NEVER_PINNED = { disabled: true }

const Held = memo(
  function Held({ children }: { children: ReactNode; held: boolean }): ReactNode {
    return children
  },
  (before, now) => now.held || before.children === now.children,
)

/** A list that reuses its rows. Drawing it measures every row, so it rests while it is covered. */
export function LongList<T>(props: FlashListProps<T> & { ref?: Ref<FlashListRef<T>> }): ReactNode {
  const covered = useDeferredValue(!useIsFocused())
  return (
    <Held held={covered}>
      <List drawDistance={DRAWN_AHEAD} maintainVisibleContentPosition={NEVER_PINNED} {...props} />
    </Held>
  )
}
