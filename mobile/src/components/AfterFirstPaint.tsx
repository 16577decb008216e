import { useDeferredValue, type ReactNode } from 'react'

/** False for a component's first frame. The next is drawn in the background. */
export function usePainted(): boolean {
  return useDeferredValue(true, false)
}

/** Draws its children after the frame around them, so that a tap shows at once. */
export function AfterFirstPaint({ children }: { children: ReactNode }): ReactNode {
  return usePainted() && children
}
