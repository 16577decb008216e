import { useEffect, useState } from 'react'

/** The value once it has stopped changing, such as a search that is being typed. */
export function useSettled<T>(value: T, waitMs = 200): T {
  const [settled, setSettled] = useState(value)
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), waitMs)
    return () => clearTimeout(timer)
  }, [value, waitMs])
  return settled
}
