import type { ReactNode } from 'react'
import { ScrollView } from 'react-native'
import { space, useContentBox, type Space } from '../theme'
import { useAtDesk } from './useRoom'

/** A row of chips or cards that scrolls sideways, out to the edges of a phone's page. */
export function Rail({ children, gap = 'sm' }: { children: ReactNode; gap?: Space }): ReactNode {
  const { margin } = useContentBox()
  // A mouse needs the scroll bar.
  const atDesk = useAtDesk()
  const bleed = atDesk ? 0 : Math.min(margin, space.lg)
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={atDesk}
      keyboardShouldPersistTaps="handled"
      style={{ marginHorizontal: -bleed, flexGrow: 0 }}
      contentContainerStyle={{ paddingHorizontal: bleed, gap: space[gap] }}
    >
      {children}
    </ScrollView>
  )
}
