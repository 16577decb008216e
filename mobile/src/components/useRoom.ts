import { useWindowDimensions } from 'react-native'
import { useContentBox } from '../theme'

const ROOM_FOR_A_ROW = 250

/** The width of a page's content, in points of text at its usual size. Large text leaves less. */
export function useTextRoom(): number {
  const { fontScale } = useWindowDimensions()
  return useContentBox().width / fontScale
}

/** Whether text is so large that what shares a row must stack. */
export function useLargeText(): boolean {
  return useTextRoom() < ROOM_FOR_A_ROW
}

export function useAtDesk(): boolean {
  return useWindowDimensions().width >= 760
}

/** The width that fills whole rows with six tiles: six, three or two across. */
export function useTileBasis(): `${number}%` {
  const room = useTextRoom()
  return room >= 640 ? '14%' : room >= ROOM_FOR_A_ROW ? '28%' : '40%'
}

/** A card's width in a rail. It grows with the text, but always lets the next card show. */
export function useRailSlot(usual: number): number {
  const { fontScale } = useWindowDimensions()
  return Math.min(usual * Math.max(1, fontScale), useContentBox().width - 24)
}
