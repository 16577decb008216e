import { useDeferredValue, type ReactNode } from 'react'

/** Draws its children in the background after the frame around them, so that a tap shows at once. */
export function AfterFirstPaint({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) && children
}
