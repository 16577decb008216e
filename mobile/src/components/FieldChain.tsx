import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactNode,
  type RefObject,
} from 'react'
import type { TextInput } from 'react-native'

type Link = RefObject<TextInput | null>

const ChainContext = createContext(new Set<Link>())

/** Lets the return key move through the fields inside it, in the order that they appeared. */
export function FieldChain({ children }: { children: ReactNode }): ReactNode {
  const [links] = useState(() => new Set<Link>())
  return <ChainContext value={links}>{children}</ChainContext>
}

/** Joins the nearest chain, and returns how to move on from this field. */
export function useNextField(link: Link): () => void {
  const links = useContext(ChainContext)
  useEffect(() => {
    links.add(link)
    return () => void links.delete(link)
  }, [links, link])
  return () => {
    const order = [...links]
    const next = order[order.indexOf(link) + 1]
    if (next) next.current?.focus()
    else link.current?.blur()
  }
}
