import { formatMoment, formatPrice, type LoanStatus, type LoanSummary } from '@saoek/domain'
import type { ReactNode } from 'react'
import { IconSquare } from '../../components/Icon'
import { RecordCard } from '../../components/RecordCard'
import { useProfile } from '../../hooks/profile'
import { useLanguage, useWords } from '../../i18n'
import type { Tone } from '../../theme'

const TONES: Record<LoanStatus, Tone> = {
  submitted: 'blue',
  under_review: 'blue',
  more_info_needed: 'amber',
  approved: 'green',
  rejected: 'red',
  disbursed: 'green',
}

export function LoanCard({
  loan,
  onPress,
}: {
  loan: LoanSummary
  onPress?: () => void
}): ReactNode {
  const words = useWords('loans')
  return (
    <RecordCard
      leading={<IconSquare name="wallet-outline" tone="amber" size={44} />}
      title={formatPrice(loan.amountTHB)}
      lines={[
        loan.userId !== useProfile().id && loan.owner.displayName,
        `${words.purposes[loan.purpose]} · ${loan.termMonths} ${words.months}`,
        formatMoment(loan.updatedAt, useLanguage()),
      ]}
      tag={{ label: words.statuses[loan.status], tone: TONES[loan.status] }}
      onPress={onPress}
    />
  )
}
