import {
  formatMoment,
  formatPrice,
  formatQuantity,
  type DesignRequestStatus,
  type DesignRequestSummary,
} from '@saoek/domain'
import type { ReactNode } from 'react'
import { IconSquare } from '../../components/Icon'
import { RecordCard } from '../../components/RecordCard'
import { useProfile } from '../../hooks/profile'
import { useLanguage, useWords } from '../../i18n'
import type { Tone } from '../../theme'

const TONES: Record<DesignRequestStatus, Tone> = {
  submitted: 'blue',
  quoted: 'amber',
  accepted: 'amber',
  in_progress: 'blue',
  delivered: 'green',
  cancelled: 'grey',
}

export function RequestCard({
  request,
  onPress,
}: {
  request: DesignRequestSummary
  onPress?: () => void
}): ReactNode {
  const words = useWords('design')
  const { squareMetres } = useWords('common')
  const { status, quoteTHB } = request
  const facts = [
    request.userId !== useProfile().id && request.owner.displayName,
    `${formatQuantity(request.sizeM2)} ${squareMetres}`,
    quoteTHB && formatPrice(quoteTHB),
  ]
  return (
    <RecordCard
      leading={<IconSquare name="color-palette-outline" size={44} />}
      title={words.scopes[request.scope]}
      lines={[facts.filter(Boolean).join(' · '), formatMoment(request.createdAt, useLanguage())]}
      tag={{ label: words.statuses[status], tone: TONES[status] }}
      onPress={onPress}
    />
  )
}
