import { useDeferredValue, type ReactNode } from 'react'

/** Holds back what is below the fold, so that a screen opens at once. */
export function AfterFirstPaint({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) && children
}
