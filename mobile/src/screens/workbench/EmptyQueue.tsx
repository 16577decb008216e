import type { ReactNode } from 'react'
import type { IconName } from '../../components/Icon'
import { Notice } from '../../components/Notice'
import { useWords } from '../../i18n'

interface EmptyQueueProps {
  icon: IconName
  title: string
  /** Given while a filter is on. */
  onShowAll?: () => void
}

export function EmptyQueue({ onShowAll, ...notice }: EmptyQueueProps): ReactNode {
  const words = useWords('workbench')
  if (onShowAll) return <Notice {...notice} action={{ label: words.showAll, onPress: onShowAll }} />
  return <Notice {...notice} body={words.emptyQueue} />
}
